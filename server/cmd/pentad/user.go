package main

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/spf13/cobra"

	"pentad/server/internal/account"
	"pentad/server/internal/config"
	"pentad/server/internal/database"
	"pentad/server/internal/events"
	"pentad/server/internal/model"
)

func newUserCommand() *cobra.Command {
	command := &cobra.Command{Use: "user", Short: "Manage accounts"}

	command.AddCommand(&cobra.Command{
		Use:   "set-role EMAIL ROLE",
		Short: "Give an account the role specialist, hr or consultant, creating the account if there is none",
		Args:  cobra.ExactArgs(2),
		RunE: func(command *cobra.Command, args []string) error {
			user, err := setRole(command.Context(), args[0], model.Role(args[1]))
			if err != nil {
				return err
			}

			fmt.Fprintf(command.OutOrStdout(), "%s now has the role %s.\n", user.Email, user.Role)

			return nil
		},
	})

	return command
}

func setRole(ctx context.Context, email string, role model.Role) (model.User, error) {
	if !slices.Contains([]model.Role{model.RoleSpecialist, model.RoleHR, model.RoleConsultant}, role) {
		return model.User{}, fmt.Errorf("ROLE must be specialist, hr or consultant, got %q", role)
	}

	settings, err := config.LoadRedis()
	if err != nil {
		return model.User{}, err
	}

	redisClient, err := database.NewRedisClient(settings.RedisURL)
	if err != nil {
		return model.User{}, err
	}
	defer redisClient.Close()

	db, err := openDatabase(ctx)
	if err != nil {
		return model.User{}, err
	}
	defer database.Close(db)

	accounts := &account.Service{
		DB:     db,
		Events: events.NewBus(redisClient, settings.RedisNamespace, slog.Default()),
		Now:    func() time.Time { return time.Now().UTC() },
	}

	return accounts.SetRole(ctx, email, role)
}
