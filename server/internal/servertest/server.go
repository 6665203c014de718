// Package servertest runs the real router on PostgreSQL and Redis, and calls it as the app does.
// Every response is validated against openapi.yaml.
package servertest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pentad/server/internal/app"
	"pentad/server/internal/config"
	"pentad/server/internal/testdb"
	"pentad/server/internal/testredis"
)

// JWTSecret signs the tokens of every test server.
const JWTSecret = "a-secret-of-at-least-32-bytes-for-tests"

const (
	waitTimeout      = 45 * time.Second
	waitPollInterval = 20 * time.Millisecond
)

// Variables holds settings by the name of their environment variable.
type Variables map[string]string

// Server is a running server whose clock and mail belong to the test.
type Server struct {
	URL      string
	App      *app.App
	DB       *gorm.DB
	Settings config.App
	// Variables holds the server's settings. StartWith(t, server.Variables) starts a second instance on the same storage.
	Variables Variables
	Clock     *Clock
	Mailbox   *Mailbox
	Log       *Log

	t testing.TB
}

// Start runs a server with its own database, Redis namespace and file directory until the test ends.
func Start(t testing.TB) *Server {
	t.Helper()

	return StartWith(t, nil)
}

// StartWith is Start with some settings replaced.
func StartWith(t testing.TB, overrides Variables) *Server {
	t.Helper()

	variables := buildVariables(t, overrides)
	settings, err := config.ParseApp(variables)
	require.NoError(t, err)

	server := &Server{
		DB:        testdb.Connect(t, variables["DATABASE_URL"]),
		Settings:  settings,
		Variables: variables,
		Clock:     &Clock{now: time.Now()},
		Mailbox:   &Mailbox{},
		Log:       &Log{},
		t:         t,
	}

	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("server log:\n%s", server.Log)
		}
	})

	server.App, err = app.New(app.Dependencies{
		Settings: settings,
		DB:       server.DB,
		Redis:    testredis.Connect(t, settings.RedisURL),
		Mailer:   server.Mailbox,
		Logger:   slog.New(slog.NewJSONHandler(server.Log, nil)),
		Now:      server.Clock.Now,
	})
	require.NoError(t, err)

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	server.URL = "http://" + listener.Addr().String()
	server.runUntilCleanup(func(ctx context.Context) error { return server.App.Serve(ctx, listener) })

	return server
}

// StartWorker runs the worker until the test ends. Its maintenance tasks run every second.
func (s *Server) StartWorker() {
	s.runUntilCleanup(s.App.RunWorker)
}

// WaitUntil polls condition, and fails the test with description if it stays false.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()

	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(waitPollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

func (s *Server) runUntilCleanup(run func(context.Context) error) {
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)

	go func() { result <- run(ctx) }()

	s.t.Cleanup(func() {
		cancel()
		assert.NoError(s.t, <-result)
	})
}

func buildVariables(t testing.TB, overrides Variables) Variables {
	t.Helper()

	variables := Variables{
		"JWT_SECRET":           JWTSecret,
		"FILE_DIRECTORY":       t.TempDir(),
		"REDIS_URL":            testredis.GetURL(),
		"REDIS_NAMESPACE":      testredis.CreateNamespace(t),
		"MAINTENANCE_INTERVAL": "1s",
	}
	maps.Copy(variables, overrides)

	if variables["DATABASE_URL"] == "" {
		variables["DATABASE_URL"] = testdb.Create(t)
	}

	return variables
}
