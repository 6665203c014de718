package sampledata

import (
	"context"
	"fmt"
	"strings"
	"time"

	"pentad/server/internal/model"
)

// staffTrainings suit every specialty. Programs and events alternate, so any run of them has both.
var staffTrainings = []struct {
	title  string
	kind   model.CourseKind
	points int
}{
	{"Emergency Care and Resuscitation", model.CourseKindProgram, 36},
	{"Regional Healthcare Forum", model.CourseKindEvent, 12},
	{"Infection Prevention and Control", model.CourseKindProgram, 36},
	{"Patient Safety Conference", model.CourseKindEvent, 6},
	{"Rational Use of Antimicrobials", model.CourseKindProgram, 18},
	{"Clinical Guidelines Review", model.CourseKindEvent, 8},
	{"Pain Management and Palliative Care", model.CourseKindProgram, 36},
	{"Difficult Conversations with Patients", model.CourseKindEvent, 4},
	{"Early Detection of Cancer", model.CourseKindProgram, 36},
	{"Interdisciplinary Case Conference", model.CourseKindEvent, 10},
	{"Care of Older Patients", model.CourseKindProgram, 36},
	{"Digital Health Records Workshop", model.CourseKindEvent, 6},
	{"Medical Law and Documentation", model.CourseKindProgram, 18},
	{"Vaccination Update", model.CourseKindEvent, 2},
}

// seedStaff writes the HR login's clinic, which has people in every status.
func (s *seeder) seedStaff(ctx context.Context) error {
	var content accountRecords

	for index, member := range staffMembers {
		// The offset in days stays under a month, so that it changes no status.
		cycleStart := s.now.AddDate(0, -member.monthsIntoCycle, -(index * 7 % 24))
		person := buildStaffPerson(index, member, cycleStart)

		content.people = append(content.people, person)
		content.credits = append(content.credits, s.buildStaffCredits(index, person.ID, cycleStart)...)
		content.education = append(content.education, model.EducationRecord{
			Record:      newRecord(),
			PersonID:    person.ID,
			Kind:        model.EducationKindCertification,
			Title:       "Specialist accreditation",
			IssuedOn:    person.CycleStart,
			Institution: accreditationCenter,
		})

		if course, found := s.findUpcomingCourse(member.specialtyID, model.CourseKindProgram); found && index%3 != 2 {
			content.plan = append(content.plan, buildPlanItem(person.ID, course.ID))
		}
	}

	// These three people are at risk.
	for _, person := range content.people[1:4] {
		content.reminders = append(content.reminders, s.buildMonthlyPointsReminder(person.ID))
	}

	studyRule := s.now.Format(time.DateOnly) + "T16:00/P2W"
	studyReminder := buildReminder(content.people[0].ID, model.ReminderTypePeriodicStudy, studyRule)
	content.reminders = append(content.reminders, studyReminder)

	return s.saveRecords(ctx, model.RoleHR, content)
}

func buildStaffPerson(index int, member staffMember, cycleStart time.Time) model.Person {
	level := model.EducationLevelHigher
	if strings.HasSuffix(member.specialtyID, "-secondary") {
		level = model.EducationLevelSecondary
	}

	return model.Person{
		Record:         newRecord(),
		DisplayLabel:   member.name,
		SpecialtyID:    member.specialtyID,
		EducationLevel: level,
		CycleStart:     model.NewDate(cycleStart),
		Department:     member.department,
		EmployeeNumber: fmt.Sprintf("%04d", 112+index*17),
	}
}

// buildStaffCredits returns entries that add up to the member's points, spread evenly over the cycle so far.
func (s *seeder) buildStaffCredits(memberIndex int, personID string, cycleStart time.Time) []model.CreditEntry {
	var entries []model.CreditEntry

	for remainingPoints := staffMembers[memberIndex].earnedPoints; remainingPoints > 0; {
		training := staffTrainings[(memberIndex+len(entries))%len(staffTrainings)]
		points := min(training.points, remainingPoints)
		remainingPoints -= points

		entries = append(entries, model.CreditEntry{
			Record:   newRecord(),
			PersonID: personID,
			Title:    training.title,
			Kind:     training.kind,
			Points:   points,
			Provider: postgraduateInstitute,
		})
	}

	interval := s.now.Sub(cycleStart) / time.Duration(len(entries)+1)
	for index := range entries {
		entries[index].CompletedOn = model.NewDate(cycleStart.Add(time.Duration(index+1) * interval))
	}

	return entries
}
