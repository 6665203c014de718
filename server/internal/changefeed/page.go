package changefeed

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"pentad/server/internal/model"
)

// maxPageSize is the largest page, and the size of a page whose Query has no Limit.
const maxPageSize = 1000

// Row is a model that has a change feed.
type Row interface {
	FeedEntry() model.FeedEntry
}

// Query selects a page. The zero value is the first page.
type Query struct {
	UpdatedSince time.Time
	Limit        int
}

// Page holds consecutive changes in updatedAt order.
type Page[T Row] struct {
	Items            []T
	DeletedIDs       []string
	NextUpdatedSince time.Time
	HasMore          bool
}

// ReadPage reads one page of the rows that scope selects. Live and deleted rows come from one SELECT,
// so that they share a snapshot.
func ReadPage[T Row](scope *gorm.DB, query Query) (Page[T], error) {
	return ReadPageWith(scope, query, func(page *gorm.DB) (rows []T, err error) {
		err = page.Find(&rows).Error

		return rows, err
	})
}

// ReadPageWith is ReadPage with the caller's function for running the page's SELECT.
func ReadPageWith[T Row](scope *gorm.DB, query Query, findRows func(page *gorm.DB) ([]T, error)) (Page[T], error) {
	limit := cmp.Or(query.Limit, maxPageSize)
	updatedSince := query.UpdatedSince.UTC()

	rows, err := findRows(scope.Where("updated_at > ?", updatedSince).Order("updated_at").Limit(limit + 1))
	if err != nil {
		return Page[T]{}, fmt.Errorf("read feed page: %w", err)
	}

	page := Page[T]{Items: rows, DeletedIDs: []string{}, NextUpdatedSince: updatedSince}

	if len(page.Items) > limit {
		page.Items = page.Items[:limit]
		page.HasMore = true
	}

	if len(page.Items) > 0 {
		page.NextUpdatedSince = page.Items[len(page.Items)-1].FeedEntry().UpdatedAt.UTC()
	}

	page.MarkDeleted(func(row T) bool { return row.FeedEntry().IsDeleted })

	return page, nil
}

// MarkDeleted moves the items that match from Items to DeletedIDs.
func (p *Page[T]) MarkDeleted(matches func(row T) bool) {
	for _, row := range p.Items {
		if matches(row) {
			p.DeletedIDs = append(p.DeletedIDs, row.FeedEntry().ID)
		}
	}

	p.Items = slices.DeleteFunc(p.Items, matches)
}
