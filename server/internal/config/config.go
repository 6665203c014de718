// Package config reads the settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"reflect"
	"time"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Database holds the one setting that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Redis holds the settings of the task queue and the event channel.
type Redis struct {
	RedisURL string `env:"REDIS_URL" envDefault:"redis://localhost:6379"`
	// RedisNamespace names the queue and the channel, so that several deployments can share one Redis.
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"pentad"`
}

// SMTP holds the settings of outgoing mail.
type SMTP struct {
	SMTPHost     string `env:"SMTP_HOST,notEmpty"`
	SMTPPort     uint16 `env:"SMTP_PORT" envDefault:"587"`
	SMTPTLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	SMTPUsername string `env:"SMTP_USERNAME"`
	SMTPPassword string `env:"SMTP_PASSWORD"`
	MailFrom     string `env:"MAIL_FROM,notEmpty"`
}

// App holds the settings of the router, the rules and the worker.
type App struct {
	Redis
	JWTSecret     string `env:"JWT_SECRET,notEmpty"`
	FileDirectory string `env:"FILE_DIRECTORY,notEmpty"`
	// TrustedProxies are the only peers whose X-Forwarded-For header is read.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	// SignInRateLimit is the number of sign-in requests that one address may make in ten minutes.
	SignInRateLimit int `env:"SIGN_IN_RATE_LIMIT" envDefault:"600"`
	// MaintenanceInterval is the period of the erasure and pruning tasks.
	MaintenanceInterval time.Duration `env:"MAINTENANCE_INTERVAL" envDefault:"10m"`
}

// Server holds every setting of the serve and worker commands.
type Server struct {
	Database
	SMTP
	App
	HTTPAddress string     `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase reads the Database settings.
func LoadDatabase() (Database, error) {
	return parseEnvironment[Database]()
}

// LoadRedis reads the Redis settings.
func LoadRedis() (Redis, error) {
	return parseEnvironment[Redis]()
}

// LoadServer reads and validates the Server settings.
func LoadServer() (Server, error) {
	settings, err := parseEnvironment[Server]()
	if err != nil {
		return Server{}, err
	}

	return settings, settings.validate()
}

func (s Server) validate() error {
	if len(s.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretBytes, len(s.JWTSecret))
	}

	if _, _, err := net.SplitHostPort(s.HTTPAddress); err != nil {
		return fmt.Errorf("HTTP_ADDRESS must be HOST:PORT, got %q", s.HTTPAddress)
	}

	if s.SignInRateLimit < 1 {
		return fmt.Errorf("SIGN_IN_RATE_LIMIT must be at least 1, got %d", s.SignInRateLimit)
	}

	if s.MaintenanceInterval < time.Second || s.MaintenanceInterval > 24*time.Hour {
		return fmt.Errorf("MAINTENANCE_INTERVAL must be from 1s to 24h, got %s", s.MaintenanceInterval)
	}

	return nil
}

func parseEnvironment[T any]() (T, error) {
	settings, err := env.ParseAs[T]()

	// The library names the struct field in a parse error, but the operator knows only the variable.
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)

		return settings, fmt.Errorf("parse %s: %w", field.Tag.Get("env"), parseError.Err)
	}

	return settings, err
}
