package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/model"
	"pentad/server/internal/support"
)

func (h *handler) ListThreads(
	ctx context.Context, _ api.ListThreadsRequestObject,
) (api.ListThreadsResponseObject, error) {
	summaries, err := h.Support.ListThreads(ctx, getSupportCaller(ctx))
	if err != nil {
		return nil, err
	}

	return api.ListThreads200JSONResponse{Items: convertItems(summaries, encodeThread)}, nil
}

func (h *handler) ListMessages(
	ctx context.Context, request api.ListMessagesRequestObject,
) (api.ListMessagesResponseObject, error) {
	messages, err := h.Support.ListMessages(ctx, getSupportCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}

	return api.ListMessages200JSONResponse{Items: convertItems(messages, encodeMessage)}, nil
}

func (h *handler) PostMessage(
	ctx context.Context, request api.PostMessageRequestObject,
) (api.PostMessageResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)
	message := support.NewMessage{
		ThreadID: request.ID,
		ID:       request.Body.ID,
		Body:     request.Body.Body,
		Topic:    model.Topic(getValueOrZero(request.Body.Topic)),
	}

	return api.PostMessage204Response{}, h.Support.PostMessage(ctx, write, message)
}

func (h *handler) ResolveThread(
	ctx context.Context, request api.ResolveThreadRequestObject,
) (api.ResolveThreadResponseObject, error) {
	body := getValueOrZero(request.Body)
	err := h.Support.ResolveThread(ctx, getSupportCaller(ctx), request.ID, getValueOrZero(body.LastMessageID))

	return api.ResolveThread204Response{}, err
}

func getSupportCaller(ctx context.Context) support.Caller {
	session := getSession(ctx)

	return support.Caller{UserID: session.UserID, Role: session.Role}
}

func encodeThread(summary support.ThreadSummary) api.Thread {
	return api.Thread{
		ID:           summary.ID,
		UserID:       summary.UserID,
		Topic:        api.ThreadTopic(summary.Topic),
		Status:       api.ThreadStatus(summary.Status),
		Subject:      summary.Subject,
		LastMessage:  encodeMessage(summary.LastMessage),
		WaitingSince: summary.WaitingSince,
		UpdatedAt:    summary.UpdatedAt,
	}
}

func encodeMessage(message model.Message) api.Message {
	return api.Message{
		ID:         message.ID,
		ThreadID:   message.ThreadID,
		AuthorRole: api.AuthorRole(message.AuthorRole),
		Body:       message.Body,
		SentAt:     message.SentAt,
	}
}
