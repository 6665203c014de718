package support_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

const articlesPath = "/support/articles"

func listArticles(user servertest.User) []api.Article {
	return servertest.ListItems[api.Article](user.Client, articlesPath)
}

func startWithArticle(t *testing.T, isDraft bool) (user, consultant servertest.User, article api.Article) {
	t.Helper()

	server := servertest.Start(t)
	consultant = server.CreateUser(model.RoleConsultant)
	article = servertest.BuildArticle()
	article.IsDraft = isDraft
	consultant.PutItems(articlesPath, article).RequireNoContent()

	return server.CreateUser(model.RoleSpecialist), consultant, listArticles(consultant)[0]
}

func TestPublishedArticleReachesUsers(t *testing.T) {
	t.Parallel()

	user, _, article := startWithArticle(t, false)

	assert.Equal(t, []api.Article{article}, listArticles(user))
	assert.Equal(t, article.UpdatedAt, article.PublishedAt)
}

func TestDraftReachesUsersOnlyAsDeletedID(t *testing.T) {
	t.Parallel()

	user, _, draft := startWithArticle(t, true)

	page := servertest.ReadPage[api.Article](user.Client, articlesPath, "")

	assert.Empty(t, page.Items)
	assert.Equal(t, []string{draft.ID}, page.DeletedIDs)
}

func TestPublishingDraftSetsPublicationTime(t *testing.T) {
	t.Parallel()

	user, consultant, draft := startWithArticle(t, true)
	require.Nil(t, draft.PublishedAt)

	draft.IsDraft = false
	consultant.PutFields(articlesPath, draft, "isDraft").RequireNoContent()

	assert.NotNil(t, listArticles(user)[0].PublishedAt)
}

func TestUnpublishingRemovesArticleFromSyncedDevice(t *testing.T) {
	t.Parallel()

	user, consultant, article := startWithArticle(t, false)
	cursor := servertest.ReadPage[api.Article](user.Client, articlesPath, "").NextUpdatedSince

	article.IsDraft = true
	consultant.PutFields(articlesPath, article, "isDraft").RequireNoContent()

	assert.Equal(t, []string{article.ID}, servertest.ReadPage[api.Article](user.Client, articlesPath, cursor).DeletedIDs)
}

func TestArticleEditChangesOnlyMaskedFields(t *testing.T) {
	t.Parallel()

	user, consultant, article := startWithArticle(t, false)
	edit := api.Article{ID: article.ID, Topic: "orders", Title: "New title", Body: "A stale text"}

	consultant.PutFields(articlesPath, edit, "title").RequireNoContent()

	actual := listArticles(user)[0]
	assert.True(t, actual.UpdatedAt.After(*article.UpdatedAt))

	expected := article
	expected.Title, expected.UpdatedAt = "New title", actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestUnchangedArticleKeepsUpdateTime(t *testing.T) {
	t.Parallel()

	user, consultant, article := startWithArticle(t, false)

	consultant.PutItems(articlesPath, article).RequireNoContent()

	assert.Equal(t, []api.Article{article}, listArticles(user))
}

func TestBlankArticleRejectsWholeUpsert(t *testing.T) {
	t.Parallel()

	user, consultant, _ := startWithArticle(t, false)
	blankArticle := servertest.BuildArticle()
	blankArticle.Body = " \n"

	consultant.PutItems(articlesPath, servertest.BuildArticle(), blankArticle).RequireInvalidField("items.1.body")

	assert.Len(t, listArticles(user), 1)
}

func TestArticleBodyHasAtMost20000CodePoints(t *testing.T) {
	t.Parallel()

	_, consultant, article := startWithArticle(t, false)

	article.Body = strings.Repeat("я", 20_000)
	consultant.PutItems(articlesPath, article).RequireNoContent()

	article.Body += "я"
	consultant.PutItems(articlesPath, article).RequireInvalidField("items.0.body")
}

func TestDeletedArticleCannotBeWrittenAgain(t *testing.T) {
	t.Parallel()

	user, consultant, article := startWithArticle(t, false)

	consultant.Delete(articlesPath + "/" + article.ID).RequireNoContent()

	consultant.PutItems(articlesPath, article).RequireError(http.StatusGone, apperror.RecordDeleted)
	assert.Empty(t, listArticles(user))
}

func TestDeletingUnknownArticleSucceeds(t *testing.T) {
	t.Parallel()

	_, consultant, _ := startWithArticle(t, false)

	consultant.Delete(articlesPath + "/" + uuid.NewString()).RequireNoContent()
}

func TestUserCannotWriteArticles(t *testing.T) {
	t.Parallel()

	user, _, article := startWithArticle(t, false)

	user.PutItems(articlesPath, servertest.BuildArticle()).RequireError(http.StatusForbidden, apperror.Forbidden)
	user.Delete(articlesPath+"/"+article.ID).RequireError(http.StatusForbidden, apperror.Forbidden)
}
