// Command fake is the development server on in-memory SQLite and miniredis. It keeps nothing after it exits.
package main

import (
	"context"
	"database/sql"
	"fmt"
	"os"

	"github.com/alicebob/miniredis/v2"
	"github.com/glebarez/sqlite"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"pentad/server/dev/devserver"
	"pentad/server/internal/database"
	"pentad/server/internal/model"
	"pentad/server/migrations"
)

const (
	dataSourceName = "file:pentad?mode=memory&cache=shared&_time_format=sqlite"
	// This migration holds only portable INSERT statements.
	catalogRowsMigration = "0003_catalog_rows.up.sql"
)

func main() {
	flags := devserver.ParseFlags()

	devserver.RunMain(func(ctx context.Context) error { return run(ctx, flags) })
}

func run(ctx context.Context, flags devserver.Flags) error {
	// SQLite drops an in-memory database with its last connection, and a canceled request can close the server's.
	keepAlivePool, err := sql.Open(sqlite.DriverName, dataSourceName)
	if err != nil {
		return fmt.Errorf("open SQLite: %w", err)
	}
	defer keepAlivePool.Close()

	if err := keepAlivePool.PingContext(ctx); err != nil {
		return fmt.Errorf("connect to SQLite: %w", err)
	}

	db, err := openDatabase()
	if err != nil {
		return fmt.Errorf("prepare SQLite: %w", err)
	}
	defer database.Close(db)

	redisServer, err := miniredis.Run()
	if err != nil {
		return fmt.Errorf("start miniredis: %w", err)
	}
	defer redisServer.Close()

	redisClient := redis.NewClient(&redis.Options{Addr: redisServer.Addr()})
	defer redisClient.Close()

	fileDirectory, err := os.MkdirTemp("", "pentad-fake-")
	if err != nil {
		return fmt.Errorf("create file directory: %w", err)
	}
	defer os.RemoveAll(fileDirectory)

	return devserver.Run(ctx, flags, devserver.Storage{
		DB:             db,
		Redis:          redisClient,
		RedisNamespace: "pentad",
		FileDirectory:  fileDirectory,
	})
}

func openDatabase() (*gorm.DB, error) {
	db, err := gorm.Open(sqlite.Open(dataSourceName), database.NewGormConfig())
	if err != nil {
		return nil, err
	}

	pool, err := db.DB()
	if err != nil {
		return nil, err
	}

	// SQLite has no row locks. One connection serializes the transactions, as those locks do.
	pool.SetMaxOpenConns(1)

	if err := db.AutoMigrate(model.ListModels()...); err != nil {
		return nil, err
	}

	statements, err := migrations.Files.ReadFile(catalogRowsMigration)
	if err != nil {
		return nil, err
	}

	return db, db.Exec(string(statements)).Error
}
