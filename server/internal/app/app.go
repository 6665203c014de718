// Package app connects the rule packages to the transports. Every entry point and the tests share this wiring.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"pentad/server/internal/account"
	"pentad/server/internal/catalog"
	"pentad/server/internal/config"
	"pentad/server/internal/events"
	"pentad/server/internal/files"
	"pentad/server/internal/httpapi"
	"pentad/server/internal/jobs"
	"pentad/server/internal/mail"
	"pentad/server/internal/realtime"
	"pentad/server/internal/records"
	"pentad/server/internal/support"
)

// Dependencies is what an entry point injects. The entry point also closes the connections.
type Dependencies struct {
	Settings config.App
	DB       *gorm.DB
	Redis    *redis.Client
	Mailer   mail.Sender
	Logger   *slog.Logger
	Now      func() time.Time
}

// App is the wired server.
type App struct {
	Accounts *account.Service
	Catalog  *catalog.Service
	Files    *files.Service
	Records  *records.Service
	Support  *support.Service
	Router   *echo.Echo

	settings config.App
	queue    *jobs.Queue
	sockets  *realtime.Server
}

// New wires the server. It starts nothing: see Serve and RunWorker.
func New(dependencies Dependencies) (*App, error) {
	settings, db, logger := dependencies.Settings, dependencies.DB, dependencies.Logger
	now := func() time.Time { return dependencies.Now().UTC() }

	if err := os.MkdirAll(settings.FileDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create FILE_DIRECTORY: %w", err)
	}

	bus := events.NewBus(dependencies.Redis, settings.RedisNamespace, logger)
	queue := &jobs.Queue{Redis: dependencies.Redis, Name: settings.RedisNamespace, Logger: logger}

	app := &App{settings: settings, queue: queue}
	app.Catalog = &catalog.Service{DB: db}
	app.Files = &files.Service{DB: db, Directory: settings.FileDirectory}
	app.Records = &records.Service{DB: db, Files: app.Files, Logger: logger, Now: now}
	app.Support = &support.Service{DB: db, Mailer: dependencies.Mailer, Events: bus, Now: now}
	app.Accounts = &account.Service{
		DB:     db,
		Mailer: dependencies.Mailer,
		Events: bus,
		Files:  app.Files,
		Logger: logger,
		Secret: []byte(settings.JWTSecret),
		Now:    now,
	}

	router, err := httpapi.NewRouter(httpapi.Dependencies{
		Settings: settings,
		DB:       db,
		Logger:   logger,
		Accounts: app.Accounts,
		Catalog:  app.Catalog,
		Files:    app.Files,
		Records:  app.Records,
		Support:  app.Support,
	})
	if err != nil {
		return nil, err
	}

	app.Router = router
	app.sockets = realtime.NewServer(app.Accounts, bus, logger, settings.SocketPingInterval)
	router.GET(realtime.Path, echo.WrapHandler(app.sockets))

	return app, nil
}

// Serve answers requests on listener until ctx ends, then shuts down gracefully.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	go a.sockets.Run(ctx)

	return httpapi.Serve(ctx, listener, a.Router)
}
