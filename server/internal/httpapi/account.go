package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/model"
)

func (h *handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := h.Accounts.GetAccount(ctx, getSession(ctx).UserID)
	if err != nil {
		return nil, err
	}

	return api.GetAccount200JSONResponse{
		ID:        account.ID,
		Email:     account.Email,
		Role:      api.Role(account.Role),
		IsNew:     account.IsNew,
		CreatedAt: account.CreatedAt,
	}, nil
}

func (h *handler) PutAccount(
	ctx context.Context, request api.PutAccountRequestObject,
) (api.PutAccountResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)

	return api.PutAccount204Response{}, h.Accounts.ChangeOwnRole(ctx, write, model.Role(request.Body.Role))
}

func (h *handler) DeleteAccount(
	ctx context.Context, _ api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount202Response{}, h.Accounts.DeleteAccount(ctx, getSession(ctx).UserID)
}
