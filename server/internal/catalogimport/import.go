// Package catalogimport holds the catalog editor's operations:
// importing courses and specialties, and archiving by hand.
package catalogimport

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

var (
	// ErrInvalidRows means that nothing was written because of the errors in Summary.RowErrors.
	ErrInvalidRows = errors.New("file has invalid rows")
	// ErrBulkArchive means that nothing was written because the file omits too many courses.
	ErrBulkArchive = errors.New("file may be truncated")
)

// Options control an import of courses.
type Options struct {
	Spreadsheet spreadsheet.Options
	// Today decides which courses have started or ended.
	Today model.Date
	// DryRun computes the summary and writes nothing.
	DryRun bool
	// SkipInvalid imports the valid rows of a file that has invalid ones.
	SkipInvalid bool
	// KeepMissing treats the file as a partial list and archives nothing.
	KeepMissing bool
	// AllowBulkArchive disables ErrBulkArchive.
	AllowBulkArchive bool
	// UseCopy inserts the added courses with COPY, which is faster and needs PostgreSQL.
	UseCopy bool
	// ReportProgress, if set, is called as courses are written.
	ReportProgress func(writtenCount, totalCount int)
}

// Summary reports an import. The counts are of records, except for SkippedRowCount.
type Summary struct {
	AddedCount      int
	ChangedCount    int
	UnchangedCount  int
	ArchivedCount   int
	SkippedRowCount int
	IgnoredColumns  []string
	RowErrors       []*spreadsheet.Error
}

// ImportCourses makes the catalog match file, in one transaction.
// The summary's IgnoredColumns and RowErrors are valid even when it returns an error.
func ImportCourses(ctx context.Context, db *gorm.DB, file spreadsheet.File, options Options) (Summary, error) {
	specialties, err := loadSpecialties(db.WithContext(ctx))
	if err != nil {
		return Summary{}, err
	}

	list, err := parseCourseList(file, options.Spreadsheet, specialties)
	if err != nil {
		return Summary{}, err
	}

	summary := Summary{
		SkippedRowCount: list.invalidRowCount,
		IgnoredColumns:  list.ignoredColumns,
		RowErrors:       list.rowErrors,
	}
	if list.invalidRowCount > 0 && (!options.SkipInvalid || len(list.courses) == 0) {
		return summary, ErrInvalidRows
	}

	err = updateCatalog(ctx, db, func(w catalogWrite) error {
		var storedCourses []*model.Course
		if err := w.tx.Find(&storedCourses).Error; err != nil {
			return fmt.Errorf("load courses: %w", err)
		}

		changes := buildChangeSet(list, storedCourses, options)
		summary.AddedCount, summary.ChangedCount = len(changes.added), len(changes.changed)
		summary.UnchangedCount, summary.ArchivedCount = changes.unchangedCount, len(changes.archived)

		if err := checkBulkArchive(changes.archived, storedCourses, options); err != nil || options.DryRun {
			return err
		}

		return w.writeChanges(ctx, changes, options)
	})

	return summary, err
}
