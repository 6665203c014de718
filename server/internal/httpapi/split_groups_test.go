package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pentad/server/api"
	"pentad/server/internal/servertest"
)

// buildParts returns entry as a split group with the given points. The later parts have new ids.
func buildParts(entry api.CreditEntry, points ...int) []api.CreditEntry {
	parts := make([]api.CreditEntry, len(points))

	for index := range parts {
		parts[index] = entry
		parts[index].Points, parts[index].SplitGroupID = points[index], &entry.ID

		if index > 0 {
			parts[index].ID = uuid.NewString()
		}
	}

	return parts
}

func putParts(user servertest.User, parts []api.CreditEntry, updateMask ...string) servertest.Response {
	body := map[string]any{"items": parts}
	if len(updateMask) > 0 {
		body["updateMask"] = updateMask
	}

	return user.Put("/credits", body)
}

// createSplitCredit stores 50 + 22 points. It returns the entry as it was before the split.
func createSplitCredit(t *testing.T) (servertest.User, api.CreditEntry) {
	t.Helper()

	user := servertest.Start(t).CreateSpecialist()
	entry := servertest.BuildCreditEntry(user.PersonID)
	putParts(user, buildParts(entry, 50, 22)).RequireNoContent()

	return user, entry
}

func listCreditValues[T any](user servertest.User, getValue func(api.CreditEntry) T) []T {
	var values []T
	for _, entry := range listCredits(user) {
		values = append(values, getValue(entry))
	}

	return values
}

func listPoints(user servertest.User) []int {
	return listCreditValues(user, func(entry api.CreditEntry) int { return entry.Points })
}

func listProviders(user servertest.User) []string {
	return listCreditValues(user, func(entry api.CreditEntry) string { return entry.Provider })
}

func TestEditOfPointsReplacesParts(t *testing.T) {
	t.Parallel()

	user, entry := createSplitCredit(t)

	putParts(user, buildParts(entry, 50, 50, 44), "points").RequireNoContent()

	assert.ElementsMatch(t, []int{50, 50, 44}, listPoints(user))
}

func TestEditOfPointsWithoutGroupMergesParts(t *testing.T) {
	t.Parallel()

	user, entry := createSplitCredit(t)

	user.PutFields("/credits", entry, "points").RequireNoContent()

	groupIDs := listCreditValues(user, func(entry api.CreditEntry) *string { return entry.SplitGroupID })
	assert.Equal(t, []*string{nil}, groupIDs)
}

func TestEditOfSharedFieldChangesEveryStoredPart(t *testing.T) {
	t.Parallel()

	user, entry := createSplitCredit(t)
	entry.Provider = "Institute"

	user.PutFields("/credits", entry, "provider").RequireNoContent()

	assert.Equal(t, []string{"Institute", "Institute"}, listProviders(user))
}

func TestEditOfSharedFieldIgnoresStaleParts(t *testing.T) {
	t.Parallel()

	user, entry := createSplitCredit(t)

	putParts(user, buildParts(entry, 50, 50, 44), "provider").RequireNoContent()

	assert.ElementsMatch(t, []int{50, 22}, listPoints(user))
}

func TestNewPartsTakeStoredSharedFields(t *testing.T) {
	t.Parallel()

	user, entry := createSplitCredit(t)
	entry.Provider = "Stale"

	putParts(user, buildParts(entry, 50, 30), "points").RequireNoContent()

	assert.Equal(t, []string{"", ""}, listProviders(user))
}

func TestRepeatedPutKeepsParts(t *testing.T) {
	t.Parallel()

	user, entry := createSplitCredit(t)
	parts := buildParts(entry, 50, 30)
	putParts(user, parts).RequireNoContent()

	putParts(user, parts).RequireNoContent()

	assert.ElementsMatch(t, []int{50, 30}, listPoints(user))
}

func TestRejectedEditKeepsParts(t *testing.T) {
	t.Parallel()

	user, entry := createSplitCredit(t)
	entry.CompletedOn = "2099-01-01"

	user.WithIdempotencyKey(uuid.NewString()).PutFields("/credits", entry, "points", "completedOn").
		RequireStatus(http.StatusUnprocessableEntity)

	assert.ElementsMatch(t, []int{50, 22}, listPoints(user))
}

func TestLaterPartRequiresItsFirstPart(t *testing.T) {
	t.Parallel()

	user, entry := createSplitCredit(t)

	putParts(user, buildParts(entry, 50, 30)[1:]).RequireInvalidField("items.0.splitGroupId")
}

func TestEntryCannotJoinAnotherGroup(t *testing.T) {
	t.Parallel()

	user, entry := createSplitCredit(t)
	parts := buildParts(servertest.BuildCreditEntry(user.PersonID), 50, 30)
	parts[1].ID = entry.ID

	putParts(user, parts).RequireInvalidField("items.1.splitGroupId")
}

func TestDeletingFirstPartDeletesGroup(t *testing.T) {
	t.Parallel()

	user, entry := createSplitCredit(t)

	user.Delete("/credits/" + entry.ID).RequireNoContent()

	assert.Empty(t, listCredits(user))
}
