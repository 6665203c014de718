package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"pentad/server/internal/catalogimport"
	"pentad/server/internal/database"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

func newCatalogCommand() *cobra.Command {
	command := &cobra.Command{Use: "catalog", Short: "Import, archive and activate courses"}

	command.AddCommand(
		newCatalogImportCommand(),
		newCourseStatusCommand("archive CODE", "Archive a course; imports leave it archived", model.CourseStatusArchived),
		newCourseStatusCommand("activate CODE", "Make an archived course active again", model.CourseStatusActive),
	)

	return command
}

func newCatalogImportCommand() *cobra.Command {
	var (
		flags   importFlags
		options catalogimport.Options
	)

	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Make the catalog match a CSV, TSV or XLSX list of courses",
		Long: `Make the catalog match a CSV, TSV or XLSX list of courses, in one transaction.
Courses that the file omits are archived.

Required fields: code, title, specialties, kind, format, points, start_date.
Optional fields: end_date, description, education_level, provider, city, price, registration_url.`,
		Example: `  pentad catalog import courses.xlsx --dry-run
  pentad catalog import events.csv --keep-missing --column title="Activity Name" --default kind=event`,
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error {
			progress := newImportProgress(command.ErrOrStderr())

			importFile := func(db *gorm.DB, file spreadsheet.File) (catalogimport.Summary, error) {
				options.Spreadsheet = flags.spreadsheet
				options.DryRun = flags.isDryRun
				options.Today = model.NewDate(time.Now())
				options.UseCopy = true
				options.ReportProgress = progress.reportWritten

				return catalogimport.ImportCourses(command.Context(), db, file, options)
			}

			return runImport(command, args[0], &flags, progress, importFile)
		},
	}

	flags.register(command)
	command.Flags().BoolVar(&options.SkipInvalid, skipInvalidFlag, false, "import the valid rows and report the rest")
	command.Flags().BoolVar(&options.KeepMissing, "keep-missing", false,
		"treat the file as a partial list and archive nothing")
	command.Flags().BoolVar(&options.AllowBulkArchive, "allow-bulk-archive", false,
		"allow archiving over a fifth of the courses that have not ended")

	return command
}

func newCourseStatusCommand(use, description string, status model.CourseStatus) *cobra.Command {
	return &cobra.Command{
		Use:   use,
		Short: description,
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error {
			db, err := openDatabase(command.Context())
			if err != nil {
				return err
			}
			defer database.Close(db)

			changedCount, err := catalogimport.SetStatus(command.Context(), db, args[0], status)
			if err != nil {
				return err
			}

			fmt.Fprintf(command.OutOrStdout(), "%s is %s. Courses changed: %d.\n", args[0], status, changedCount)

			return nil
		},
	}
}
