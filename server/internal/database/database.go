// Package database connects to PostgreSQL and Redis, and runs the migrations.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnections = 16
	connectTimeout = 5 * time.Second
)

// Open connects to the PostgreSQL database at url. The caller releases it with Close.
func Open(ctx context.Context, url string) (*gorm.DB, error) {
	pool, err := openPool(ctx, url)
	if err != nil {
		return nil, err
	}

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), NewGormConfig())
	if err != nil {
		_ = pool.Close()

		return nil, fmt.Errorf("initialize GORM: %w", err)
	}

	return db, nil
}

// NewGormConfig returns the GORM settings that the server's queries rely on.
func NewGormConfig() *gorm.Config {
	return &gorm.Config{
		// Callers log the errors that they get. GORM's own log would add the values of each query.
		Logger:                 logger.Discard,
		NowFunc:                func() time.Time { return time.Now().UTC() },
		SkipDefaultTransaction: true,
		TranslateError:         true,
	}
}

// Ping reports whether the database answers.
func Ping(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT 1").Error
}

// Close closes the connections of db, and logs a failure.
func Close(db *gorm.DB) {
	pool, err := db.DB()
	if err == nil {
		err = pool.Close()
	}

	if err != nil {
		slog.Warn("close database", "error", err)
	}
}

func openPool(ctx context.Context, url string) (*sql.DB, error) {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}

	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(configureConnection))

	// With fewer idle connections than open ones, a busy server reconnects on most requests.
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)

	if err := pool.PingContext(ctx); err != nil {
		_ = pool.Close()

		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}

	return pool, nil
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})

	// If this host fails during a transaction, PostgreSQL would keep its locks for hours, until the TCP timeout.
	_, err := connection.Exec(ctx, "SET idle_in_transaction_session_timeout = '2min'")

	return err
}
