package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/internal/changefeed"
	"pentad/server/internal/database"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

// SQLite stores a time as text without trailing zeros, and compares that text.
func TestFeedOrdersTimesOfDifferentTextLength(t *testing.T) {
	db, err := openDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })

	var expected []string

	for _, microseconds := range []time.Duration{0, 1, 10, 100_000, 100_001, 110_000, 1_000_000} {
		course := servertest.BuildCourse()
		course.UpdatedAt = time.Date(2027, 1, 1, 0, 0, 0, 0, time.UTC).Add(microseconds * time.Microsecond)
		require.NoError(t, db.Create(&course).Error)

		expected = append(expected, course.ID)
	}

	var actual []string

	for page := (changefeed.Page[model.Course]{HasMore: true}); page.HasMore; {
		page, err = changefeed.ReadPage[model.Course](db, changefeed.Query{UpdatedSince: page.NextUpdatedSince, Limit: 1})
		require.NoError(t, err)

		actual = append(actual, page.Items[0].ID)
	}

	assert.Equal(t, expected, actual)
}
