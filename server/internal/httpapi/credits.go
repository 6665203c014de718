package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/model"
)

func (h *handler) ListCredits(
	ctx context.Context, request api.ListCreditsRequestObject,
) (api.ListCreditsResponseObject, error) {
	query := newFeedQuery(request.Params.UpdatedSince, request.Params.Limit)

	page, err := h.Records.ReadCreditPage(ctx, getSession(ctx).UserID, query)
	if err != nil {
		return nil, err
	}

	return api.ListCredits200JSONResponse{
		Items:            convertItems(page.Items, encodeCreditEntry),
		DeletedIDs:       page.DeletedIDs,
		NextUpdatedSince: formatCursor(page.NextUpdatedSince),
		HasMore:          page.HasMore,
	}, nil
}

func (h *handler) PutCredits(
	ctx context.Context, request api.PutCreditsRequestObject,
) (api.PutCreditsResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)
	upsert := decodeUpsert(request.Body.Items, request.Body.UpdateMask, decodeCreditEntry)

	return api.PutCredits204Response{}, h.Records.PutCredits(ctx, write, upsert)
}

func (h *handler) DeleteCreditEntry(
	ctx context.Context, request api.DeleteCreditEntryRequestObject,
) (api.DeleteCreditEntryResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)

	return api.DeleteCreditEntry204Response{}, h.Records.DeleteCreditEntry(ctx, write, request.ID)
}

func encodeCreditEntry(entry *model.CreditEntry) api.CreditEntry {
	return api.CreditEntry{
		ID:             entry.ID,
		PersonID:       entry.PersonID,
		CourseID:       entry.CourseID,
		Title:          entry.Title,
		Kind:           api.CourseKind(entry.Kind),
		Points:         entry.Points,
		CompletedOn:    string(entry.CompletedOn),
		CertificateURI: entry.CertificateURI,
		Provider:       entry.Provider,
		DocumentNumber: entry.DocumentNumber,
		SplitGroupID:   entry.SplitGroupID,
		CreatedAt:      &entry.CreatedAt,
		UpdatedAt:      &entry.UpdatedAt,
	}
}

func decodeCreditEntry(entry api.CreditEntry) model.CreditEntry {
	return model.CreditEntry{
		Record:         model.Record{ID: entry.ID},
		PersonID:       entry.PersonID,
		CourseID:       entry.CourseID,
		Title:          entry.Title,
		Kind:           model.CourseKind(entry.Kind),
		Points:         entry.Points,
		CompletedOn:    model.Date(entry.CompletedOn),
		CertificateURI: entry.CertificateURI,
		Provider:       entry.Provider,
		DocumentNumber: entry.DocumentNumber,
		SplitGroupID:   entry.SplitGroupID,
	}
}
