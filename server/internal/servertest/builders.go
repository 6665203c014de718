package servertest

import (
	"bytes"

	"github.com/google/uuid"

	"pentad/server/api"
	"pentad/server/internal/model"
	"pentad/server/internal/records"
)

// BuildPerson returns a valid person with a new id.
func BuildPerson() api.Person {
	return api.Person{
		ID:             uuid.NewString(),
		DisplayLabel:   "Ольга Лебедева",
		SpecialtyID:    "cardiology",
		EducationLevel: api.EducationLevelHigher,
		CycleStart:     "2024-02-29",
	}
}

// BuildCreditEntry returns a valid entry with a new id and no course.
func BuildCreditEntry(personID string) api.CreditEntry {
	return api.CreditEntry{
		ID:          uuid.NewString(),
		PersonID:    personID,
		Title:       "National Cardiology Congress",
		Kind:        api.CourseKindEvent,
		Points:      12,
		CompletedOn: "2025-03-01",
	}
}

// BuildPlanItem returns the planned item of a person and a course.
func BuildPlanItem(personID, courseID string) api.PlanItem {
	return api.PlanItem{
		ID:       records.DerivePlanItemID(personID, courseID),
		PersonID: personID,
		CourseID: courseID,
		Status:   api.PlanItemStatusPlanned,
	}
}

// BuildReminder returns a valid weekly reminder with a new id.
func BuildReminder(personID string) api.Reminder {
	return api.Reminder{
		ID:       uuid.NewString(),
		PersonID: personID,
		Type:     api.ReminderTypePeriodicStudy,
		Rule:     "2027-01-11T19:00/P1W",
		Enabled:  true,
	}
}

// BuildEducationRecord returns a valid diploma with a new id.
func BuildEducationRecord(personID string) api.EducationRecord {
	return api.EducationRecord{
		ID:       uuid.NewString(),
		PersonID: personID,
		Kind:     api.EducationKindDiploma,
		Title:    "General Medicine",
		IssuedOn: "2011-06-24",
	}
}

// BuildCourse returns an active course with a new id and code.
func BuildCourse() model.Course {
	id := uuid.NewString()

	return model.Course{
		ID:           id,
		Code:         "CRD-" + id,
		Title:        "Clinical Electrocardiography",
		Description:  "Five days of guided ECG reading.",
		SpecialtyIDs: []string{"cardiology"},
		Kind:         model.CourseKindProgram,
		Format:       model.CourseFormatOnline,
		Points:       18,
		StartDate:    "2025-02-10",
		EndDate:      "2025-02-14",
		Provider:     "Northern Institute of Postgraduate Medicine",
		Status:       model.CourseStatusActive,
	}
}

// BuildPDF returns sizeBytes of content that the server accepts as a PDF.
func BuildPDF(sizeBytes int) []byte {
	const header, trailer = "%PDF-1.7\n", "\n%%EOF\n"

	padding := bytes.Repeat([]byte{' '}, sizeBytes-len(header)-len(trailer))

	return bytes.Join([][]byte{[]byte(header), padding, []byte(trailer)}, nil)
}

// BuildItems returns itemCount results of build, as arguments for Client.PutItems.
func BuildItems[T any](itemCount int, build func() T) []any {
	items := make([]any, itemCount)
	for index := range items {
		items[index] = build()
	}

	return items
}
