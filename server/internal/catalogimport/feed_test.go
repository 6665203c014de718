package catalogimport_test

import (
	"maps"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pentad/server/internal/catalogimport"
	"pentad/server/internal/changefeed"
	"pentad/server/internal/model"
	"pentad/server/internal/testdb"
)

// feedClient keeps a copy of the catalog as the app does: a later row replaces an earlier one.
type feedClient struct {
	updatedSince time.Time
	coursesByID  map[string]model.Course
}

func (c *feedClient) readPage(t *testing.T, db *gorm.DB) (hasMore bool) {
	t.Helper()

	page, err := changefeed.ReadPage[model.Course](db, changefeed.Query{UpdatedSince: c.updatedSince, Limit: 170})
	require.NoError(t, err)

	for _, course := range page.Items {
		c.coursesByID[course.ID] = course
	}

	c.updatedSince = page.NextUpdatedSince

	return page.HasMore
}

func buildNumberedList(firstCode, lastCode, pointsModulus int) string {
	var rows []string
	for code := firstCode; code <= lastCode; code++ {
		rows = append(rows, buildRowWithPoints(strconv.Itoa(code), futureDate, strconv.Itoa(1+code%pointsModulus)))
	}

	return buildList(rows...)
}

func TestClientPagingDuringImportEndsWithServersCatalog(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	replaceCatalog(t, db, buildNumberedList(1, 1200, 2))

	client := &feedClient{coursesByID: map[string]model.Course{}}
	client.readPage(t, db)

	// The client reads a page after each uncommitted batch, and is still mid-feed at the commit.
	requireImport(t, db, buildNumberedList(101, 1800, 3), catalogimport.Options{
		ReportProgress: func(int, int) { require.True(t, client.readPage(t, db)) },
	})

	for hasMore := true; hasMore; {
		hasMore = client.readPage(t, db)
	}

	compareIDs := func(first, second model.Course) int { return strings.Compare(first.ID, second.ID) }
	expected := slices.SortedFunc(slices.Values(listCourses(t, db)), compareIDs)

	require.Len(t, expected, 1800)
	assert.Equal(t, expected, slices.SortedFunc(maps.Values(client.coursesByID), compareIDs))
}
