package httpapi_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/apperror"
	"pentad/server/internal/servertest"
)

var (
	personCollectionPaths = []string{"/credits", "/plan", "/reminders", "/education"}
	ownedCollectionPaths  = append([]string{"/people"}, personCollectionPaths...)
)

// jsonRecord is an item of any collection.
type jsonRecord map[string]any

func (r jsonRecord) getID() string {
	return r["id"].(string)
}

// collectionFixture is an HR user with one saved record in the collection at path.
type collectionFixture struct {
	t      *testing.T
	server *servertest.Server
	user   servertest.User
	path   string
	record jsonRecord
}

func runForCollections(t *testing.T, paths []string, test func(*testing.T, collectionFixture)) {
	for _, path := range paths {
		t.Run(path[1:], func(t *testing.T) {
			t.Parallel()

			server := servertest.Start(t)
			fixture := collectionFixture{t: t, server: server, user: server.CreateHR(), path: path}
			fixture.record = fixture.buildRecord(fixture.user.PersonID)
			fixture.user.PutItems(path, fixture.record).RequireNoContent()

			test(t, fixture)
		})
	}
}

func (f collectionFixture) buildRecord(personID string) jsonRecord {
	items := map[string]any{
		"/people":    servertest.BuildPerson(),
		"/credits":   servertest.BuildCreditEntry(personID),
		"/plan":      servertest.BuildPlanItem(personID, f.server.CreateCourse().ID),
		"/reminders": servertest.BuildReminder(personID),
		"/education": servertest.BuildEducationRecord(personID),
	}

	return convertToJSONRecord(f.t, items[f.path])
}

func (f collectionFixture) getRecordPath() string {
	return f.path + "/" + f.record.getID()
}

func (f collectionFixture) readPage(updatedSince string) servertest.Page[jsonRecord] {
	return servertest.ReadPage[jsonRecord](f.user.Client, f.path, updatedSince)
}

// findRecord returns the live record with id as the feed gives it, or nil.
func (f collectionFixture) findRecord(id string) jsonRecord {
	for _, record := range f.readPage("").Items {
		if record.getID() == id {
			return record
		}
	}

	return nil
}

func convertToJSONRecord(t *testing.T, item any) jsonRecord {
	content, err := json.Marshal(item)
	require.NoError(t, err)

	var record jsonRecord

	require.NoError(t, json.Unmarshal(content, &record))

	return record
}

func TestFeedReturnsSavedRecord(t *testing.T) {
	t.Parallel()

	runForCollections(t, ownedCollectionPaths, func(t *testing.T, f collectionFixture) {
		assert.Subset(t, f.findRecord(f.record.getID()), f.record)
	})
}

func TestUnchangedPutAddsNothingToFeed(t *testing.T) {
	t.Parallel()

	runForCollections(t, ownedCollectionPaths, func(t *testing.T, f collectionFixture) {
		cursor := f.readPage("").NextUpdatedSince

		f.user.PutItems(f.path, f.record).RequireNoContent()

		assert.Empty(t, f.readPage(cursor).Items)
	})
}

func TestFeedReportsDeletion(t *testing.T) {
	t.Parallel()

	runForCollections(t, ownedCollectionPaths, func(t *testing.T, f collectionFixture) {
		cursor := f.readPage("").NextUpdatedSince

		f.user.Delete(f.getRecordPath()).RequireNoContent()

		page := f.readPage(cursor)
		assert.Equal(t, []string{f.record.getID()}, page.DeletedIDs)
		assert.Empty(t, page.Items)
	})
}

func TestDeleteSucceedsForDeletedOrUnknownID(t *testing.T) {
	t.Parallel()

	runForCollections(t, ownedCollectionPaths, func(_ *testing.T, f collectionFixture) {
		f.user.Delete(f.getRecordPath()).RequireNoContent()

		f.user.Delete(f.getRecordPath()).RequireNoContent()
		f.user.Delete(f.path + "/" + uuid.NewString()).RequireNoContent()
	})
}

func TestPutRejectsDeletedID(t *testing.T) {
	t.Parallel()

	runForCollections(t, ownedCollectionPaths, func(_ *testing.T, f collectionFixture) {
		f.user.Delete(f.getRecordPath()).RequireNoContent()

		f.user.PutItems(f.path, f.record).RequireError(http.StatusGone, apperror.RecordDeleted)
	})
}

func TestPutRejectsRepeatedID(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	entry := servertest.BuildCreditEntry(user.PersonID)

	user.PutItems("/credits", entry, entry).RequireInvalidField("items.1.id")
}

func TestPutSavesAllItemsOrNone(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	invalid := servertest.BuildCreditEntry(user.PersonID)
	invalid.CompletedOn = "2099-01-01"

	user.PutItems("/credits", servertest.BuildCreditEntry(user.PersonID), invalid).
		RequireInvalidField("items.1.completedOn")

	assert.Empty(t, listCredits(user))
}

func TestDeletePersonDeletesOnlyTheirRecords(t *testing.T) {
	t.Parallel()

	runForCollections(t, personCollectionPaths, func(t *testing.T, f collectionFixture) {
		otherPersonRecord := f.buildRecord(f.user.CreatePerson())
		f.user.PutItems(f.path, otherPersonRecord).RequireNoContent()
		cursor := f.readPage("").NextUpdatedSince

		f.user.Delete("/people/" + f.user.PersonID).RequireNoContent()

		assert.Equal(t, []string{f.record.getID()}, f.readPage(cursor).DeletedIDs)
		assert.NotNil(t, f.findRecord(otherPersonRecord.getID()))
	})
}

func TestPutRejectsDeletedPerson(t *testing.T) {
	t.Parallel()

	runForCollections(t, personCollectionPaths, func(_ *testing.T, f collectionFixture) {
		f.user.Delete("/people/" + f.user.PersonID).RequireNoContent()

		f.user.PutItems(f.path, f.buildRecord(f.user.PersonID)).RequireError(http.StatusGone, apperror.RecordDeleted)
	})
}

func TestPutRejectsPersonOfAnotherUser(t *testing.T) {
	t.Parallel()

	runForCollections(t, personCollectionPaths, func(_ *testing.T, f collectionFixture) {
		f.server.CreateHR().PutItems(f.path, f.record).RequireError(http.StatusNotFound, apperror.NotFound)
	})
}
