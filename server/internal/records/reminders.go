package records

import (
	"context"
	"strings"
	"time"

	"pentad/server/internal/apperror"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
	"pentad/server/internal/updatemask"
)

const ruleStartLayout = "2006-01-02T15:04"

var reminderFields = updatemask.Fields[model.Reminder]{
	"personId": func(row, item *model.Reminder) { row.PersonID = item.PersonID },
	"type":     func(row, item *model.Reminder) { row.Type = item.Type },
	"rule":     func(row, item *model.Reminder) { row.Rule = item.Rule },
	"courseId": func(row, item *model.Reminder) { row.CourseID = item.CourseID },
	"enabled":  func(row, item *model.Reminder) { row.Enabled = item.Enabled },
}

// PutReminders creates or updates reminders.
func (s *Service) PutReminders(ctx context.Context, request idempotency.Request, upsert Upsert[model.Reminder]) error {
	return s.runWrite(ctx, request, func(w *accountWrite) error {
		changes, err := mergeItems(w, upsert, reminderFields)
		if err != nil {
			return err
		}

		for index, change := range changes {
			if err := validateReminder(index, change.row); err != nil {
				return err
			}
		}

		getPersonID := func(reminder *model.Reminder) string { return reminder.PersonID }
		if err := checkPeople(w, "reminders", changes, getPersonID); err != nil {
			return err
		}

		if err := checkCourses(w, changes, func(reminder *model.Reminder) *string { return reminder.CourseID }); err != nil {
			return err
		}

		return saveChanges(w, changes)
	})
}

// DeleteReminder deletes a reminder. A deleted or unknown id succeeds.
func (s *Service) DeleteReminder(ctx context.Context, request idempotency.Request, id string) error {
	return s.runWrite(ctx, request, func(w *accountWrite) error {
		_, err := deleteRows[model.Reminder](w, "id", id)

		return err
	})
}

func validateReminder(index int, reminder *model.Reminder) error {
	start, _, _ := strings.Cut(reminder.Rule, "/")
	if _, err := time.Parse(ruleStartLayout, start); err != nil {
		return apperror.NewInvalidItem(index, "rule", "must start with a real date and time")
	}

	if reminder.Type == model.ReminderTypeUpcomingCourse && reminder.CourseID == nil {
		return apperror.NewInvalidItem(index, "courseId", "is required for type upcomingCourse")
	}

	return nil
}
