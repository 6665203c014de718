package database

import (
	"context"
	"database/sql"
	"fmt"
	"reflect"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// CopyRows inserts GORM models with PostgreSQL's COPY, which stores one row while the next is encoded.
// connection must come from gorm.DB.Connection, and the rows join its open transaction.
func CopyRows[T any](ctx context.Context, connection *gorm.DB, rows []*T) error {
	statement := gorm.Statement{DB: connection}
	if err := statement.Parse(new(T)); err != nil {
		return err
	}

	columns := statement.Schema.DBNames

	source := pgx.CopyFromSlice(len(rows), func(index int) ([]any, error) {
		values := make([]any, len(columns))
		for columnIndex, column := range columns {
			values[columnIndex], _ = statement.Schema.FieldsByDBName[column].ValueOf(ctx, reflect.ValueOf(rows[index]))
		}

		return values, nil
	})

	sqlConnection, ok := connection.Statement.ConnPool.(*sql.Conn)
	if !ok {
		return fmt.Errorf("connection must be a *sql.Conn, got %T", connection.Statement.ConnPool)
	}

	return sqlConnection.Raw(func(driverConnection any) error {
		pgxConnection, ok := driverConnection.(*stdlib.Conn)
		if !ok {
			return fmt.Errorf("driver must be pgx, got %T", driverConnection)
		}

		_, err := pgxConnection.Conn().CopyFrom(ctx, pgx.Identifier{statement.Table}, columns, source)

		return err
	})
}
