// Package config reads the settings from environment variables.
package config

import "github.com/caarlos0/env/v11"

// Database holds the one setting that every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// LoadDatabase reads DATABASE_URL.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}
