package sampledata_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/dev/sampledata"
	"pentad/server/internal/model"
	"pentad/server/internal/testdb"
)

func TestImportCatalogCoversEverySpecialtysYearlyTarget(t *testing.T) {
	t.Parallel()

	db := testdb.Open(t)
	today := time.Date(2031, time.March, 1, 0, 0, 0, 0, time.UTC)
	require.NoError(t, sampledata.ImportCatalog(t.Context(), db, today))

	var upcoming []model.Course

	query := db.Where("status = 'active' AND points <= 50 AND start_date > ?", model.NewDate(today))
	require.NoError(t, query.Find(&upcoming).Error)

	pointsBySpecialty := map[string]int{}

	for _, course := range upcoming {
		for _, specialtyID := range course.SpecialtyIDs {
			pointsBySpecialty[specialtyID] += course.Points
		}
	}

	assert.Len(t, pointsBySpecialty, 154)

	for specialtyID, points := range pointsBySpecialty {
		assert.GreaterOrEqual(t, points, 50, specialtyID)
	}
}
