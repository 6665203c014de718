package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/model"
)

func (h *handler) RequestCode(
	ctx context.Context, request api.RequestCodeRequestObject,
) (api.RequestCodeResponseObject, error) {
	language := model.Language(getValueOrZero(request.Body.Language))

	return api.RequestCode204Response{}, h.Accounts.RequestCode(ctx, request.Body.Email, language)
}

func (h *handler) VerifyCode(
	ctx context.Context, request api.VerifyCodeRequestObject,
) (api.VerifyCodeResponseObject, error) {
	language := model.Language(getValueOrZero(request.Body.Language))

	signIn, err := h.Accounts.VerifyCode(ctx, request.Body.Email, request.Body.Code, language)
	if err != nil {
		return nil, err
	}

	return api.VerifyCode200JSONResponse{Token: signIn.Token, IsNew: signIn.IsNew, UserID: signIn.UserID}, nil
}

func (h *handler) RefreshToken(
	ctx context.Context, _ api.RefreshTokenRequestObject,
) (api.RefreshTokenResponseObject, error) {
	token, err := h.Accounts.RefreshToken(ctx, getSession(ctx))
	if err != nil {
		return nil, err
	}

	return api.RefreshToken200JSONResponse{Token: token}, nil
}

func (h *handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Accounts.SignOut(ctx, getSession(ctx))
}
