package sampledata

import (
	"context"
	"fmt"
	"time"

	"pentad/server/internal/model"
)

const (
	postgraduateInstitute = "Northern Institute of Postgraduate Medicine"
	medicalUniversity     = "Volga State Medical University"
	cardiologySociety     = "Society of Clinical Cardiology"
	accreditationCenter   = "Regional Accreditation Center"
)

// specialistCredits gives 52, 50 and 32 points in the first three years of the cycle.
var specialistCredits = []struct {
	cycleYear int
	dayOfYear int
	title     string
	kind      model.CourseKind
	points    int
	provider  string
}{
	{1, 70, "Preventive Cardiology Forum", model.CourseKindEvent, 10, cardiologySociety},
	{1, 205, "Chronic Heart Failure: Current Treatment", model.CourseKindProgram, 36, postgraduateInstitute},
	{1, 320, "Arrhythmia Day", model.CourseKindEvent, 6, cardiologySociety},
	{2, 40, "Cardio-Oncology Symposium", model.CourseKindEvent, 8, medicalUniversity},
	{2, 190, "Coronary Artery Disease in Outpatient Care", model.CourseKindProgram, 36, medicalUniversity},
	{2, 260, "Atrial Fibrillation Case Conference", model.CourseKindEvent, 6, cardiologySociety},
	{3, 65, "Hypertension Update", model.CourseKindEvent, 2, cardiologySociety},
	{3, 202, "Echocardiography in Practice", model.CourseKindProgram, 18, postgraduateInstitute},
	{3, 272, "National Cardiology Congress", model.CourseKindEvent, 12, cardiologySociety},
}

// seedSpecialist writes a cardiologist with 65 days left in the third year of her cycle.
func (s *seeder) seedSpecialist(ctx context.Context) error {
	cycleStart := s.now.AddDate(0, 0, 65).AddDate(-3, 0, 0)
	person := model.Person{
		Record:         newRecord(),
		DisplayLabel:   "Olga Lebedeva",
		SpecialtyID:    "cardiology",
		EducationLevel: model.EducationLevelHigher,
		CycleStart:     model.NewDate(cycleStart),
	}

	today := s.now.Format(time.DateOnly)
	content := accountRecords{
		people:    []model.Person{person},
		credits:   buildSpecialistCredits(person.ID, cycleStart),
		education: buildSpecialistEducation(person.ID, cycleStart),
		reminders: []model.Reminder{
			s.buildMonthlyPointsReminder(person.ID),
			buildReminder(person.ID, model.ReminderTypePeriodicStudy, today+"T19:00/P1W"),
		},
	}

	if course, found := s.findUpcomingCourse(person.SpecialtyID, model.CourseKindEvent); found {
		reminder := buildReminder(person.ID, model.ReminderTypeUpcomingCourse, today+"T00:00")
		reminder.CourseID = &course.ID

		content.plan = append(content.plan, buildPlanItem(person.ID, course.ID))
		content.reminders = append(content.reminders, reminder)
	}

	return s.saveRecords(ctx, model.RoleSpecialist, content)
}

func buildSpecialistCredits(personID string, cycleStart time.Time) []model.CreditEntry {
	entries := make([]model.CreditEntry, len(specialistCredits))

	for index, credit := range specialistCredits {
		completedOn := cycleStart.AddDate(credit.cycleYear-1, 0, credit.dayOfYear)
		entries[index] = model.CreditEntry{
			Record:         newRecord(),
			PersonID:       personID,
			Title:          credit.title,
			Kind:           credit.kind,
			Points:         credit.points,
			CompletedOn:    model.NewDate(completedOn),
			Provider:       credit.provider,
			DocumentNumber: fmt.Sprintf("%d-%05d", completedOn.Year(), 137*credit.dayOfYear),
		}
	}

	return entries
}

func buildSpecialistEducation(personID string, cycleStart time.Time) []model.EducationRecord {
	formatDate := func(yearsBeforeCycle int, monthAndDay string) model.Date {
		return model.Date(fmt.Sprintf("%d-%s", cycleStart.Year()-yearsBeforeCycle, monthAndDay))
	}

	education := []model.EducationRecord{
		{
			Kind:           model.EducationKindDiploma,
			Title:          "General Medicine",
			IssuedOn:       formatDate(13, "06-24"),
			Institution:    medicalUniversity,
			DocumentNumber: "KB 418205",
		},
		{
			Kind:           model.EducationKindDiploma,
			Title:          "Residency in Cardiology",
			IssuedOn:       formatDate(11, "08-30"),
			Institution:    medicalUniversity,
			DocumentNumber: "016304 002871",
		},
		{
			Kind:           model.EducationKindRetraining,
			Title:          "Functional Diagnostics",
			IssuedOn:       formatDate(6, "12-21"),
			Institution:    postgraduateInstitute,
			DocumentNumber: "PP 0073316",
		},
		{
			Kind:           model.EducationKindCertification,
			Title:          "Accreditation in Cardiology",
			IssuedOn:       model.NewDate(cycleStart),
			Institution:    accreditationCenter,
			DocumentNumber: "7724 031958412",
		},
	}

	for index := range education {
		education[index].Record = newRecord()
		education[index].PersonID = personID
	}

	return education
}
