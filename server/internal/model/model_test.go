package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pentad/server/internal/model"
	"pentad/server/internal/testdb"
)

func TestModelsMatchMigratedColumns(t *testing.T) {
	db := testdb.Open(t)

	var expected []string

	require.NoError(t, db.Raw(`
		SELECT table_name || '.' || column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND table_name <> 'schema_migrations'`).Scan(&expected).Error)

	var actual []string

	for _, value := range model.ListModels() {
		statement := gorm.Statement{DB: db}
		require.NoError(t, statement.Parse(value))

		for _, column := range statement.Schema.DBNames {
			actual = append(actual, statement.Table+"."+column)
		}
	}

	assert.ElementsMatch(t, expected, actual)
}
