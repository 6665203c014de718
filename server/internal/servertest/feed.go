package servertest

import "net/url"

// Page is a page of any change feed.
type Page[T any] struct {
	Items            []T      `json:"items"`
	DeletedIDs       []string `json:"deletedIds"`
	NextUpdatedSince string   `json:"nextUpdatedSince"`
	HasMore          bool     `json:"hasMore"`
}

// ReadPage returns the page of the feed at path that follows updatedSince. An empty cursor gives the first page.
func ReadPage[T any](client Client, path, updatedSince string) Page[T] {
	client.t.Helper()

	if updatedSince != "" {
		path += "?updatedSince=" + url.QueryEscape(updatedSince)
	}

	return Decode[Page[T]](client.Get(path))
}

// ListItems returns every live item of the feed at path, in feed order.
func ListItems[T any](client Client, path string) []T {
	client.t.Helper()

	page := ReadPage[T](client, path, "")
	items := page.Items

	for page.HasMore {
		page = ReadPage[T](client, path, page.NextUpdatedSince)
		items = append(items, page.Items...)
	}

	return items
}
