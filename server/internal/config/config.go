// Package config reads the settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"os"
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
	// SocketPingInterval is the period of the Socket.IO heartbeat. It must be shorter than a proxy's idle timeout.
	SocketPingInterval time.Duration `env:"SOCKET_PING_INTERVAL" envDefault:"25s"`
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
	return parseVariables[Database](env.ToMap(os.Environ()))
}

// LoadRedis reads the Redis settings.
func LoadRedis() (Redis, error) {
	return parseVariables[Redis](env.ToMap(os.Environ()))
}

// LoadServer reads and validates the Server settings.
func LoadServer() (Server, error) {
	settings, err := parseVariables[Server](env.ToMap(os.Environ()))
	if err != nil {
		return Server{}, err
	}

	return settings, settings.validate()
}

// ParseApp reads and validates the App settings from variables, for an entry point that supplies its own.
func ParseApp(variables map[string]string) (App, error) {
	settings, err := parseVariables[App](variables)
	if err != nil {
		return App{}, err
	}

	return settings, settings.validate()
}

func (s App) validate() error {
	if len(s.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretBytes, len(s.JWTSecret))
	}

	if s.SignInRateLimit < 1 {
		return fmt.Errorf("SIGN_IN_RATE_LIMIT must be at least 1, got %d", s.SignInRateLimit)
	}

	if s.MaintenanceInterval < time.Second || s.MaintenanceInterval > time.Hour {
		return fmt.Errorf("MAINTENANCE_INTERVAL must be from 1s to 1h, got %s", s.MaintenanceInterval)
	}

	if s.SocketPingInterval < 10*time.Millisecond || s.SocketPingInterval > 5*time.Minute {
		return fmt.Errorf("SOCKET_PING_INTERVAL must be from 10ms to 5m, got %s", s.SocketPingInterval)
	}

	return nil
}

func parseVariables[T any](variables map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: variables})

	// The library names the struct field in a parse error, but the operator knows only the variable.
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)

		return settings, fmt.Errorf("parse %s: %w", field.Tag.Get("env"), parseError.Err)
	}

	return settings, err
}
