package httpapi_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/servertest"
)

// listMaskFields returns the updateMask values that openapi.yaml allows for the collection at path.
func listMaskFields(t *testing.T, path string) []string {
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	body := spec.Paths.Value(path).Put.RequestBody.Value.GetMediaType("application/json").Schema.Value

	var fields []string

	for _, field := range body.Properties["updateMask"].Value.Items.Value.Enum {
		fields = append(fields, field.(string))
	}

	return fields
}

// buildChangedFields returns a new valid value for every field that a mask can name.
func buildChangedFields(f collectionFixture) jsonRecord {
	courseID, fileURI := f.server.CreateCourse().ID, "/files/"+uuid.NewString()
	cycle := api.PreviousCycle{StartDate: "2019-01-01", EndDate: "2023-12-31", YearlyTarget: 50, CycleTarget: 250}

	return convertToJSONRecord(f.t, map[string]jsonRecord{
		"/people": {
			"displayLabel": "Anna", "specialtyId": "nursing-secondary", "educationLevel": "secondary",
			"cycleStart": "2025-01-01", "yearlyTarget": 30, "cycleTarget": 150, "programTarget": 0,
			"department": "Surgery", "employeeNumber": "7", "previousCycles": []any{cycle},
		},
		"/credits": {
			"courseId": courseID, "title": "ECG", "kind": "program", "points": 36, "completedOn": "2025-01-01",
			"certificateUri": fileURI, "provider": "Institute", "documentNumber": "7", "splitGroupId": f.record.getID(),
		},
		"/plan":      {"position": 3, "status": "inProgress"},
		"/reminders": {"type": "upcomingCourse", "rule": "2027-03-01T09:00", "courseId": courseID, "enabled": false},
		"/education": {
			"kind": "retraining", "title": "ECG", "issuedOn": "2020-01-01", "scanUri": fileURI,
			"institution": "Institute", "documentNumber": "7",
		},
	}[f.path])
}

func TestUpdateMaskChangesEveryFieldInContract(t *testing.T) {
	t.Parallel()

	runForCollections(t, ownedCollectionPaths, func(t *testing.T, f collectionFixture) {
		fields := listMaskFields(t, f.path)
		expected := buildChangedFields(f)
		require.Len(t, expected, len(fields))
		maps.Copy(f.record, expected)

		f.user.PutFields(f.path, f.record, fields...).RequireNoContent()

		assert.Subset(t, f.findRecord(f.record.getID()), expected)
	})
}

func TestUpdateMaskKeepsUnnamedFields(t *testing.T) {
	t.Parallel()

	runForCollections(t, ownedCollectionPaths, func(t *testing.T, f collectionFixture) {
		// splitGroupId never changes alone.
		fields := slices.DeleteFunc(listMaskFields(t, f.path), func(name string) bool { return name == "splitGroupId" })
		field := fields[len(fields)-1]
		expected := f.findRecord(f.record.getID())
		maps.Copy(f.record, buildChangedFields(f))

		f.user.PutFields(f.path, f.record, field).RequireNoContent()

		actual := f.findRecord(f.record.getID())
		expected[field], expected["updatedAt"] = f.record[field], actual["updatedAt"]
		assert.Equal(t, expected, actual)
	})
}

func TestStaleTitleEditKeepsCertificate(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	entry := user.CreateEntryWithFileURI()
	staleEntry := entry
	staleEntry.Title, staleEntry.CertificateURI = "Corrected title", nil

	user.PutFields("/credits", staleEntry, "title").RequireNoContent()

	actual := listCredits(user)[0]
	assert.Equal(t, "Corrected title", actual.Title)
	assert.Equal(t, entry.CertificateURI, actual.CertificateURI)
}

func TestUpdateMaskClearsAbsentField(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	entry := servertest.BuildCreditEntry(user.PersonID)
	entry.Provider = "Northern Institute"
	user.PutItems("/credits", entry).RequireNoContent()

	entry.Provider = ""
	user.PutFields("/credits", entry, "provider").RequireNoContent()

	assert.Empty(t, listCredits(user)[0].Provider)
}

func TestUpdateMaskDoesNotLimitNewRecord(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	entry := servertest.BuildCreditEntry(user.PersonID)

	user.PutFields("/credits", entry, "points").RequireNoContent()

	assert.Equal(t, entry.Title, listCredits(user)[0].Title)
}

func TestUpdateMaskRejectsUnknownField(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()

	user.PutFields("/credits", servertest.BuildCreditEntry(user.PersonID), "ownerUserId").
		RequireInvalidField("updateMask.0")
}
