package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/files"
)

func (h *handler) PutFile(ctx context.Context, request api.PutFileRequestObject) (api.PutFileResponseObject, error) {
	content, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}

	return api.PutFile204Response{}, h.Files.Upload(ctx, getSession(ctx).UserID, request.ID, content)
}

// GetFile passes the open content to the response, which closes it.
func (h *handler) GetFile(ctx context.Context, request api.GetFileRequestObject) (api.GetFileResponseObject, error) {
	file, content, err := h.Files.Open(ctx, getSession(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}

	if file.ContentType == files.ContentTypePDF {
		return api.GetFile200ApplicationPdfResponse{Body: content, ContentLength: file.SizeBytes}, nil
	}

	return api.GetFile200ImageJpegResponse{Body: content, ContentLength: file.SizeBytes}, nil
}
