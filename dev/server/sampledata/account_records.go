package sampledata

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
	"pentad/server/internal/records"
)

// accountRecords is the content of one account's five collections.
type accountRecords struct {
	people    []model.Person
	credits   []model.CreditEntry
	plan      []model.PlanItem
	reminders []model.Reminder
	education []model.EducationRecord
}

func (s *seeder) saveRecords(ctx context.Context, role model.Role, content accountRecords) error {
	service := s.app.Records
	request := idempotency.Request{UserID: s.userIDs[role]}

	return errors.Join(
		service.PutPeople(ctx, request, records.Upsert[model.Person]{Items: content.people}),
		service.PutCredits(ctx, request, records.Upsert[model.CreditEntry]{Items: content.credits}),
		service.PutPlanItems(ctx, request, records.Upsert[model.PlanItem]{Items: content.plan}),
		service.PutReminders(ctx, request, records.Upsert[model.Reminder]{Items: content.reminders}),
		service.PutEducationRecords(ctx, request, records.Upsert[model.EducationRecord]{Items: content.education}),
	)
}

func newRecord() model.Record {
	return model.Record{ID: uuid.NewString()}
}

func buildPlanItem(personID, courseID string) model.PlanItem {
	return model.PlanItem{
		Record:   model.Record{ID: records.DerivePlanItemID(personID, courseID)},
		PersonID: personID,
		CourseID: courseID,
		Status:   model.PlanItemStatusPlanned,
	}
}

func buildReminder(personID string, reminderType model.ReminderType, rule string) model.Reminder {
	return model.Reminder{Record: newRecord(), PersonID: personID, Type: reminderType, Rule: rule, Enabled: true}
}

func (s *seeder) buildMonthlyPointsReminder(personID string) model.Reminder {
	return buildReminder(personID, model.ReminderTypePoints, s.now.Format("2006-01")+"-01T10:00/P1M")
}
