package support

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pentad/server/internal/apperror"
	"pentad/server/internal/changefeed"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
	"pentad/server/internal/updatemask"
)

var articleFields = updatemask.Fields[model.Article]{
	"topic":   func(row, item *model.Article) { row.Topic = item.Topic },
	"title":   func(row, item *model.Article) { row.Title = item.Title },
	"body":    func(row, item *model.Article) { row.Body = item.Body },
	"isDraft": func(row, item *model.Article) { row.IsDraft = item.IsDraft },
}

// ReadArticlePage reads the article feed. Only a consultant gets drafts. Others get their ids as deleted,
// which removes an unpublished article from their devices.
func (s *Service) ReadArticlePage(
	ctx context.Context, caller Caller, query changefeed.Query,
) (changefeed.Page[model.Article], error) {
	page, err := changefeed.ReadPage[model.Article](s.DB.WithContext(ctx), query)
	if err != nil {
		return page, err
	}

	if !caller.isConsultant() {
		page.MarkDeleted(func(article model.Article) bool { return article.IsDraft })
	}

	return page, nil
}

// PutArticles creates or updates all of items, or none. With an updateMask, a stored article takes only those fields.
func (s *Service) PutArticles(
	ctx context.Context, request idempotency.Request, items []model.Article, updateMask []string,
) error {
	return s.writeArticles(ctx, request, func(tx *gorm.DB, clock *changefeed.Clock) error {
		storedArticles, err := changefeed.FindStoredRows(tx, items)
		if err != nil {
			return err
		}

		for index, article := range items {
			stored, exists := storedArticles[article.ID]
			if exists {
				article = articleFields.Apply(stored, article, updateMask)
			}

			// An unchanged article keeps the update time that readers see.
			if article == stored {
				continue
			}

			if err := checkArticle(index, article); err != nil {
				return err
			}

			if err := saveArticle(tx, clock, article); err != nil {
				return err
			}
		}

		return nil
	})
}

// DeleteArticle deletes an article. A deleted or unknown id succeeds.
func (s *Service) DeleteArticle(ctx context.Context, request idempotency.Request, id string) error {
	return s.writeArticles(ctx, request, func(tx *gorm.DB, clock *changefeed.Clock) error {
		return tx.Model(&model.Article{}).
			Where("id = ? AND NOT is_deleted", id).
			Updates(map[string]any{"is_deleted": true, "updated_at": clock.Next()}).Error
	})
}

func (s *Service) writeArticles(
	ctx context.Context, request idempotency.Request, write func(tx *gorm.DB, clock *changefeed.Clock) error,
) error {
	return idempotency.RunTransaction(ctx, s.DB, request, func(tx *gorm.DB) error {
		return changefeed.WithCatalogLock(tx, func(clock *changefeed.Clock) error { return write(tx, clock) })
	})
}

func checkArticle(index int, article model.Article) error {
	if err := apperror.CheckItemNotBlank(index, "title", article.Title); err != nil {
		return err
	}

	return apperror.CheckItemNotBlank(index, "body", article.Body)
}

func saveArticle(tx *gorm.DB, clock *changefeed.Clock, article model.Article) error {
	article.UpdatedAt = clock.Next()

	if !article.IsDraft && article.PublishedAt == nil {
		article.PublishedAt = new(article.UpdatedAt)
	}

	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&article).Error; err != nil {
		return fmt.Errorf("upsert article %s: %w", article.ID, err)
	}

	return nil
}
