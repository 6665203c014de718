package main

import (
	"errors"
	"strings"

	"github.com/spf13/cobra"

	"pentad/server/internal/spreadsheet"
)

const skipInvalidFlag = "skip-invalid"

// importFlags are the flags that the import commands share.
type importFlags struct {
	spreadsheet spreadsheet.Options
	isDryRun    bool
}

func (f *importFlags) register(command *cobra.Command) {
	f.spreadsheet.Columns = map[string]string{}
	f.spreadsheet.Defaults = map[string]string{}

	flags := command.Flags()
	flags.StringVar(&f.spreadsheet.Encoding, "encoding", "utf-8",
		"encoding of a text file without a byte order mark, such as windows-1251")
	flags.StringVar((*string)(&f.spreadsheet.DateOrder), "date-order", "",
		"`dmy|mdy`, for dates such as 03/04/2031 when their column does not show it")
	flags.StringVar(&f.spreadsheet.Sheet, "sheet", "", "worksheet to read when several hold a table")
	flags.Var(fieldValues(f.spreadsheet.Columns), "column",
		"read a field from the column with this header, as `field=header` (repeatable)")
	flags.Var(fieldValues(f.spreadsheet.Defaults), "default",
		"fill a missing column or a blank cell, as `field=value` (repeatable)")
	flags.BoolVar(&f.isDryRun, "dry-run", false, "report what would change and write nothing")
}

// fieldValues is a repeatable field=value flag.
// pflag's StringToString would split a value at commas and strip its quotes.
type fieldValues map[string]string

func (v fieldValues) Set(argument string) error {
	fieldName, value, _ := strings.Cut(argument, "=")
	if strings.TrimSpace(value) == "" {
		return errors.New("must have the form field=value")
	}

	v[strings.TrimSpace(fieldName)] = value

	return nil
}

func (fieldValues) String() string { return "" }

func (fieldValues) Type() string { return "field=value" }
