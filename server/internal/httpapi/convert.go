package httpapi

import (
	"context"
	"time"

	"pentad/server/internal/changefeed"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/records"
)

// newWriteRequest identifies a write by its caller and its optional Idempotency-Key header.
func newWriteRequest(ctx context.Context, key *string) idempotency.Request {
	return idempotency.Request{UserID: getSession(ctx).UserID, Key: getValueOrZero(key)}
}

func decodeUpsert[Item, Row any](items []Item, updateMask []string, decodeItem func(Item) Row) records.Upsert[Row] {
	return records.Upsert[Row]{Items: convertItems(items, decodeItem), UpdateMask: updateMask}
}

func newFeedQuery(updatedSince *time.Time, limit *int) changefeed.Query {
	return changefeed.Query{UpdatedSince: getValueOrZero(updatedSince), Limit: getValueOrZero(limit)}
}

func formatCursor(updatedAt time.Time) string {
	return updatedAt.Format(time.RFC3339Nano)
}

func getValueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T

		return zero
	}

	return *pointer
}

// convertItems never returns nil, so that an empty result is [] in JSON.
func convertItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}

	return converted
}
