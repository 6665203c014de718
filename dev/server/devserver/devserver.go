// Package devserver runs the real router, rules and worker with development settings, a mailbox and the /dev routes.
package devserver

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"pentad/server/dev/devcatalog"
	"pentad/server/dev/devprint"
	"pentad/server/dev/sampledata"
	"pentad/server/internal/app"
	"pentad/server/internal/config"
)

const defaultAddress = "127.0.0.1:8080"

// Flags are the command-line flags that both entry points take.
type Flags struct {
	PreviewOrigin string
	SampleData    bool
}

// ParseFlags parses the command line, including any flag that the caller has defined.
func ParseFlags() Flags {
	var flags Flags

	flag.StringVar(&flags.PreviewOrigin, "preview-origin", "http://localhost:8082", "origin of the browser preview")
	flag.BoolVar(&flags.SampleData, "sample-data", true, "seed the sample data if the database has no user")
	flag.Parse()

	return flags
}

// Storage is where the server keeps its data.
type Storage struct {
	DB             *gorm.DB
	Redis          *redis.Client
	RedisNamespace string
	FileDirectory  string
}

// RunMain calls run with a context that SIGINT and SIGTERM end, and exits with status 1 if it fails.
func RunMain(run func(ctx context.Context) error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)

	stop()

	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// Run serves at HTTP_ADDRESS and runs the worker until ctx ends.
func Run(ctx context.Context, flags Flags, storage Storage) error {
	settings, err := config.ParseApp(map[string]string{
		"JWT_SECRET":      "pentad-development-secret-not-for-production",
		"FILE_DIRECTORY":  storage.FileDirectory,
		"REDIS_NAMESPACE": storage.RedisNamespace,
		// Every test signs in from the loopback address.
		"SIGN_IN_RATE_LIMIT": "1000000",
		// A short interval lets a developer watch an erasure finish.
		"MAINTENANCE_INTERVAL": "5s",
		"SOCKET_PING_INTERVAL": os.Getenv("SOCKET_PING_INTERVAL"),
	})
	if err != nil {
		return err
	}

	mailbox := &mailbox{output: os.Stdout}

	server, err := app.New(app.Dependencies{
		Settings: settings,
		DB:       storage.DB,
		Redis:    storage.Redis,
		Mailer:   mailbox,
		Logger:   slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:      time.Now,
	})
	if err != nil {
		return err
	}

	if flags.SampleData {
		if err := sampledata.SeedIfEmpty(ctx, server, storage.DB, time.Now()); err != nil {
			return fmt.Errorf("seed sample data: %w", err)
		}
	}

	if err := allowPreviewOrigin(server.Router, flags.PreviewOrigin); err != nil {
		return err
	}

	registerRoutes(server, mailbox)
	devcatalog.RegisterRoutes(server.Router, storage.DB)
	devprint.RegisterRoutes(server.Router)

	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("HTTP_ADDRESS"), defaultAddress))
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}

	fmt.Printf("listening on http://%s\n", listener.Addr())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Serve(ctx, listener) })
	group.Go(func() error { return server.RunWorker(ctx) })

	return group.Wait()
}
