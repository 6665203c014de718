package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/model"
	"pentad/server/internal/records"
)

func (h *handler) ListEducationRecords(
	ctx context.Context, request api.ListEducationRecordsRequestObject,
) (api.ListEducationRecordsResponseObject, error) {
	query := newFeedQuery(request.Params.UpdatedSince, request.Params.Limit)

	page, err := records.ReadPage[model.EducationRecord](ctx, h.Records, getSession(ctx).UserID, query)
	if err != nil {
		return nil, err
	}

	return api.ListEducationRecords200JSONResponse{
		Items:            convertItems(page.Items, encodeEducationRecord),
		DeletedIDs:       page.DeletedIDs,
		NextUpdatedSince: formatCursor(page.NextUpdatedSince),
		HasMore:          page.HasMore,
	}, nil
}

func (h *handler) PutEducationRecords(
	ctx context.Context, request api.PutEducationRecordsRequestObject,
) (api.PutEducationRecordsResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)
	upsert := decodeUpsert(request.Body.Items, request.Body.UpdateMask, decodeEducationRecord)

	return api.PutEducationRecords204Response{}, h.Records.PutEducationRecords(ctx, write, upsert)
}

func (h *handler) DeleteEducationRecord(
	ctx context.Context, request api.DeleteEducationRecordRequestObject,
) (api.DeleteEducationRecordResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)

	return api.DeleteEducationRecord204Response{}, h.Records.DeleteEducationRecord(ctx, write, request.ID)
}

func encodeEducationRecord(record model.EducationRecord) api.EducationRecord {
	return api.EducationRecord{
		ID:             record.ID,
		PersonID:       record.PersonID,
		Kind:           api.EducationKind(record.Kind),
		Title:          record.Title,
		IssuedOn:       string(record.IssuedOn),
		ScanURI:        record.ScanURI,
		Institution:    record.Institution,
		DocumentNumber: record.DocumentNumber,
		UpdatedAt:      new(record.UpdatedAt),
	}
}

func decodeEducationRecord(record api.EducationRecord) model.EducationRecord {
	return model.EducationRecord{
		Record:         model.Record{ID: record.ID},
		PersonID:       record.PersonID,
		Kind:           model.EducationKind(record.Kind),
		Title:          record.Title,
		IssuedOn:       model.Date(record.IssuedOn),
		ScanURI:        record.ScanURI,
		Institution:    record.Institution,
		DocumentNumber: record.DocumentNumber,
	}
}
