package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/model"
)

func (h *handler) ListArticles(
	ctx context.Context, request api.ListArticlesRequestObject,
) (api.ListArticlesResponseObject, error) {
	query := newFeedQuery(request.Params.UpdatedSince, request.Params.Limit)

	page, err := h.Support.ReadArticlePage(ctx, getSupportCaller(ctx), query)
	if err != nil {
		return nil, err
	}

	return api.ListArticles200JSONResponse{
		Items:            convertItems(page.Items, encodeArticle),
		DeletedIDs:       page.DeletedIDs,
		NextUpdatedSince: formatCursor(page.NextUpdatedSince),
		HasMore:          page.HasMore,
	}, nil
}

func (h *handler) PutArticles(
	ctx context.Context, request api.PutArticlesRequestObject,
) (api.PutArticlesResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)
	items := convertItems(request.Body.Items, decodeArticle)

	return api.PutArticles204Response{}, h.Support.PutArticles(ctx, write, items, request.Body.UpdateMask)
}

func (h *handler) DeleteArticle(
	ctx context.Context, request api.DeleteArticleRequestObject,
) (api.DeleteArticleResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)

	return api.DeleteArticle204Response{}, h.Support.DeleteArticle(ctx, write, request.ID)
}

func encodeArticle(article model.Article) api.Article {
	return api.Article{
		ID:          article.ID,
		Topic:       api.ArticleTopic(article.Topic),
		Title:       article.Title,
		Body:        article.Body,
		IsDraft:     article.IsDraft,
		PublishedAt: article.PublishedAt,
		UpdatedAt:   new(article.UpdatedAt),
	}
}

func decodeArticle(article api.Article) model.Article {
	return model.Article{
		ID:      article.ID,
		Topic:   model.Topic(article.Topic),
		Title:   article.Title,
		Body:    article.Body,
		IsDraft: article.IsDraft,
	}
}
