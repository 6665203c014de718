package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"pentad/server/internal/catalogimport"
	"pentad/server/internal/spreadsheet"
)

func newSpecialtyCommand() *cobra.Command {
	command := &cobra.Command{Use: "specialty", Short: "Maintain the list of specialties"}
	command.AddCommand(newSpecialtyImportCommand())

	return command
}

func newSpecialtyImportCommand() *cobra.Command {
	var flags importFlags

	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Add and update specialties from a CSV, TSV or XLSX file",
		Long: `Add and update specialties from a CSV, TSV or XLSX file, in one transaction. None is removed.

Required fields: id, education_level, name, name_ru.
Optional fields: yearly_target, cycle_target.`,
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error {
			progress := newImportProgress(command.ErrOrStderr())

			importFile := func(db *gorm.DB, file spreadsheet.File) (catalogimport.Summary, error) {
				options := catalogimport.SpecialtyOptions{Spreadsheet: flags.spreadsheet, DryRun: flags.isDryRun}

				return catalogimport.ImportSpecialties(command.Context(), db, file, options)
			}

			return runImport(command, args[0], &flags, progress, importFile)
		},
	}

	flags.register(command)

	return command
}
