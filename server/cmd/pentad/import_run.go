package main

import (
	"errors"
	"fmt"
	"os"
	"strings"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"pentad/server/internal/catalogimport"
	"pentad/server/internal/database"
	"pentad/server/internal/spreadsheet"
)

// hintsByCode names the flag that resolves an error.
var hintsByCode = map[spreadsheet.Code]string{
	spreadsheet.CodeWrongEncoding:   "pass the file's encoding, such as --encoding windows-1251, or save it as UTF-8",
	spreadsheet.CodeAmbiguousDate:   "pass --date-order dmy or --date-order mdy",
	spreadsheet.CodeAmbiguousSheet:  "choose one with --sheet NAME",
	spreadsheet.CodeMissingColumn:   `map a header with --column field="Header", or pass --default field=value`,
	spreadsheet.CodeDuplicateColumn: `remove one, or choose one with --column field="Header"`,
}

type importFunc func(db *gorm.DB, file spreadsheet.File) (catalogimport.Summary, error)

// runImport opens the file at path and the database, calls importFile, and prints its outcome.
func runImport(
	command *cobra.Command, path string, flags *importFlags, progress *importProgress, importFile importFunc,
) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()

	info, err := file.Stat()
	if err != nil {
		return err
	}

	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)

	content := progress.trackReading(command.Context(), file, info.Size())
	summary, err := importFile(db, spreadsheet.File{Content: content, Size: info.Size()})

	progress.clearBar()
	printProblems(command, summary)

	if err != nil {
		return fmt.Errorf("nothing was imported: %w", addHint(command, err))
	}

	printCounts(command, summary, flags.isDryRun)

	return nil
}

func printProblems(command *cobra.Command, summary catalogimport.Summary) {
	if len(summary.IgnoredColumns) > 0 {
		fmt.Fprintln(command.OutOrStdout(), "Ignored columns:", strings.Join(summary.IgnoredColumns, ", "))
	}

	for _, rowError := range summary.RowErrors {
		command.PrintErrln(addHint(command, rowError))
	}
}

func printCounts(command *cobra.Command, summary catalogimport.Summary, isDryRun bool) {
	output := command.OutOrStdout()

	fmt.Fprintf(output, "%d added, %d changed, %d unchanged, %d archived.\n",
		summary.AddedCount, summary.ChangedCount, summary.UnchangedCount, summary.ArchivedCount)

	if summary.SkippedRowCount > 0 {
		fmt.Fprintf(output, "Invalid rows skipped: %d.\n", summary.SkippedRowCount)
	}

	if isDryRun {
		fmt.Fprintln(output, "Dry run: nothing was written.")
	}
}

func addHint(command *cobra.Command, err error) error {
	var contentError *spreadsheet.Error

	switch {
	case errors.As(err, &contentError) && hintsByCode[contentError.Code] != "":
		return fmt.Errorf("%w; %s", err, hintsByCode[contentError.Code])
	case errors.Is(err, catalogimport.ErrBulkArchive):
		return fmt.Errorf("%w; pass --keep-missing for a partial list, or --allow-bulk-archive for a complete one", err)
	case errors.Is(err, catalogimport.ErrInvalidRows) && isFlagUnused(command, skipInvalidFlag):
		return fmt.Errorf("%w; correct them, or pass --%s to import the others", err, skipInvalidFlag)
	default:
		return err
	}
}

func isFlagUnused(command *cobra.Command, name string) bool {
	flag := command.Flags().Lookup(name)

	return flag != nil && !flag.Changed
}
