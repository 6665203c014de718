package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/model"
	"pentad/server/internal/records"
)

func (h *handler) ListReminders(
	ctx context.Context, request api.ListRemindersRequestObject,
) (api.ListRemindersResponseObject, error) {
	query := newFeedQuery(request.Params.UpdatedSince, request.Params.Limit)

	page, err := records.ReadPage[model.Reminder](ctx, h.Records, getSession(ctx).UserID, query)
	if err != nil {
		return nil, err
	}

	return api.ListReminders200JSONResponse{
		Items:            convertItems(page.Items, encodeReminder),
		DeletedIDs:       page.DeletedIDs,
		NextUpdatedSince: formatCursor(page.NextUpdatedSince),
		HasMore:          page.HasMore,
	}, nil
}

func (h *handler) PutReminders(
	ctx context.Context, request api.PutRemindersRequestObject,
) (api.PutRemindersResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)
	upsert := decodeUpsert(request.Body.Items, request.Body.UpdateMask, decodeReminder)

	return api.PutReminders204Response{}, h.Records.PutReminders(ctx, write, upsert)
}

func (h *handler) DeleteReminder(
	ctx context.Context, request api.DeleteReminderRequestObject,
) (api.DeleteReminderResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)

	return api.DeleteReminder204Response{}, h.Records.DeleteReminder(ctx, write, request.ID)
}

func encodeReminder(reminder model.Reminder) api.Reminder {
	return api.Reminder{
		ID:        reminder.ID,
		PersonID:  reminder.PersonID,
		Type:      api.ReminderType(reminder.Type),
		Rule:      reminder.Rule,
		CourseID:  reminder.CourseID,
		Enabled:   reminder.Enabled,
		UpdatedAt: new(reminder.UpdatedAt),
	}
}

func decodeReminder(reminder api.Reminder) model.Reminder {
	return model.Reminder{
		Record:   model.Record{ID: reminder.ID},
		PersonID: reminder.PersonID,
		Type:     model.ReminderType(reminder.Type),
		Rule:     reminder.Rule,
		CourseID: reminder.CourseID,
		Enabled:  reminder.Enabled,
	}
}
