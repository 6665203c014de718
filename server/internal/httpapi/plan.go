package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/model"
	"pentad/server/internal/records"
)

func (h *handler) ListPlanItems(
	ctx context.Context, request api.ListPlanItemsRequestObject,
) (api.ListPlanItemsResponseObject, error) {
	query := newFeedQuery(request.Params.UpdatedSince, request.Params.Limit)

	page, err := records.ReadPage[model.PlanItem](ctx, h.Records, getSession(ctx).UserID, query)
	if err != nil {
		return nil, err
	}

	return api.ListPlanItems200JSONResponse{
		Items:            convertItems(page.Items, encodePlanItem),
		DeletedIDs:       page.DeletedIDs,
		NextUpdatedSince: formatCursor(page.NextUpdatedSince),
		HasMore:          page.HasMore,
	}, nil
}

func (h *handler) PutPlanItems(
	ctx context.Context, request api.PutPlanItemsRequestObject,
) (api.PutPlanItemsResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)
	upsert := decodeUpsert(request.Body.Items, request.Body.UpdateMask, decodePlanItem)

	return api.PutPlanItems204Response{}, h.Records.PutPlanItems(ctx, write, upsert)
}

func (h *handler) DeletePlanItem(
	ctx context.Context, request api.DeletePlanItemRequestObject,
) (api.DeletePlanItemResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)

	return api.DeletePlanItem204Response{}, h.Records.DeletePlanItem(ctx, write, request.ID)
}

func encodePlanItem(item model.PlanItem) api.PlanItem {
	return api.PlanItem{
		ID:        item.ID,
		PersonID:  item.PersonID,
		CourseID:  item.CourseID,
		Position:  item.Position,
		Status:    api.PlanItemStatus(item.Status),
		UpdatedAt: new(item.UpdatedAt),
	}
}

func decodePlanItem(item api.PlanItem) model.PlanItem {
	return model.PlanItem{
		Record:   model.Record{ID: item.ID},
		PersonID: item.PersonID,
		CourseID: item.CourseID,
		Position: item.Position,
		Status:   model.PlanItemStatus(item.Status),
	}
}
