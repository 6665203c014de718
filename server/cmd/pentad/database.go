package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"pentad/server/internal/config"
	"pentad/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Bring the database at DATABASE_URL up to date",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadDatabase()
			if err != nil {
				return err
			}

			if err := database.Migrate(command.Context(), settings.DatabaseURL); err != nil {
				return err
			}

			fmt.Fprintln(command.OutOrStdout(), "The database is up to date.")

			return nil
		},
	}
}

// openDatabase connects to DATABASE_URL. The caller releases the result with database.Close.
func openDatabase(ctx context.Context) (*gorm.DB, error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}

	return database.Open(ctx, settings.DatabaseURL)
}
