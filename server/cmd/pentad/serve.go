package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/redis/go-redis/v9/logging"
	"github.com/spf13/cobra"

	"pentad/server/internal/app"
	"pentad/server/internal/config"
	"pentad/server/internal/database"
	"pentad/server/internal/mail"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the HTTP API at HTTP_ADDRESS",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withApp(command.Context(), func(server *app.App, settings config.Server) error {
				listener, err := net.Listen("tcp", settings.HTTPAddress)
				if err != nil {
					return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
				}

				slog.Info("listening", "address", listener.Addr().String())

				return server.Serve(command.Context(), listener)
			})
		},
	}
}

func newWorkerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Run background tasks: account erasure, pruning and notification mail",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withApp(command.Context(), func(server *app.App, settings config.Server) error {
				slog.Info("worker started", "queue", settings.RedisNamespace)

				return server.RunWorker(command.Context())
			})
		},
	}
}

// withApp wires the server to its production dependencies, and closes them when run returns.
func withApp(ctx context.Context, run func(*app.App, config.Server) error) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}

	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger)

	// go-redis would repeat, as plain text, the errors that its callers log.
	logging.Disable()

	mailer, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}

	redisClient, err := database.NewRedisClient(settings.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()

	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close(db)

	if err := database.CheckMigrated(ctx, db); err != nil {
		return err
	}

	server, err := app.New(app.Dependencies{
		Settings: settings.App,
		DB:       db,
		Redis:    redisClient,
		Mailer:   mailer,
		Logger:   logger,
		Now:      time.Now,
	})
	if err != nil {
		return err
	}

	return run(server, settings)
}
