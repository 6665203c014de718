package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/database"
)

func (h *handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

// GetReadiness ignores Redis and SMTP: records sync without them, so their outage must not remove the instance.
func (h *handler) GetReadiness(
	ctx context.Context, _ api.GetReadinessRequestObject,
) (api.GetReadinessResponseObject, error) {
	return api.GetReadiness204Response{}, database.Ping(ctx, h.DB)
}
