package servertest

import (
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"
)

// CountRows returns the number of rows in the table of tableModel.
func (s *Server) CountRows(tableModel any) int {
	s.t.Helper()

	var rowCount int64

	require.NoError(s.t, s.DB.Model(tableModel).Count(&rowCount).Error)

	return int(rowCount)
}

// ReadTables returns the sorted text of every row of every table in the schema, by table name.
func (s *Server) ReadTables() map[string][]string {
	s.t.Helper()

	names, err := s.DB.Migrator().GetTables()
	require.NoError(s.t, err)

	tables := map[string][]string{}

	for _, name := range names {
		var rows []string

		query := s.DB.Raw("SELECT whole_row::text FROM ? AS whole_row ORDER BY 1", clause.Table{Name: name})
		require.NoError(s.t, query.Scan(&rows).Error)

		tables[name] = rows
	}

	return tables
}
