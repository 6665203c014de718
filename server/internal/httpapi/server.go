package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/klauspost/compress/gzhttp"
	"github.com/labstack/echo/v5"
)

const (
	readHeaderTimeout  = 10 * time.Second
	readTimeout        = 30 * time.Second
	writeTimeout       = uploadTimeout + time.Minute
	idleTimeout        = 2 * time.Minute
	shutdownTimeout    = 20 * time.Second
	maxHeaderBytes     = 16 << 10
	minCompressedBytes = 4 << 10
)

// Serve answers requests on listener until ctx ends, then gives the running ones shutdownTimeout to finish.
func Serve(ctx context.Context, listener net.Listener, router *echo.Echo) error {
	compress, err := gzhttp.NewWrapper(
		gzhttp.MinSize(minCompressedBytes),
		gzhttp.ContentTypes([]string{echo.MIMEApplicationJSON}),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return fmt.Errorf("configure compression: %w", err)
	}

	server := &http.Server{
		Handler:           compress(router),
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(router.Logger.Handler(), slog.LevelWarn),
	}

	serveErrors := make(chan error, 1)

	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	router.Logger.Info("shutting down")

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()

	if err := server.Shutdown(shutdownContext); err != nil {
		router.Logger.Warn("closing the requests that exceeded the shutdown timeout")

		return server.Close()
	}

	return nil
}
