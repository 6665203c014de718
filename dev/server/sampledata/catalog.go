package sampledata

import (
	"bytes"
	"context"
	"embed"
	"encoding/csv"
	"errors"
	"fmt"
	"strconv"
	"time"

	"gorm.io/gorm"

	"pentad/server/internal/catalogimport"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

// archivedCourseCode is an upcoming cardiology course that an editor has archived.
const archivedCourseCode = "CRD-1016"

//go:embed catalog/*.tsv
var catalogFiles embed.FS

var courseColumns = []string{
	"code", "title", "description", "specialties", "education_level", "kind", "format", "points",
	"start_date", "end_date", "provider", "city", "price", "registration_url",
}

// catalogRow maps a column's name to its cell.
type catalogRow map[string]string

// ImportCatalog loads invented courses for every specialty, dated relative to today, through the real importer.
func ImportCatalog(ctx context.Context, db *gorm.DB, today time.Time) error {
	var specialties []model.Specialty
	if err := db.WithContext(ctx).Find(&specialties).Error; err != nil {
		return fmt.Errorf("load specialties: %w", err)
	}

	featured, err := listFeaturedCourses(today)
	if err != nil {
		return err
	}

	generated, err := generateCourses(specialties, today)
	if err != nil {
		return err
	}

	file, err := encodeCourses(append(featured, generated...))
	if err != nil {
		return err
	}

	options := catalogimport.Options{Today: model.NewDate(today), KeepMissing: true}

	summary, err := catalogimport.ImportCourses(ctx, db, file, options)
	if err != nil {
		return fmt.Errorf("import sample catalog: %w: %v", err, summary.RowErrors)
	}

	_, err = catalogimport.SetStatus(ctx, db, archivedCourseCode, model.CourseStatusArchived)

	return err
}

// listFeaturedCourses returns the courses that are written out in full, whose start_day counts from today.
func listFeaturedCourses(today time.Time) ([]catalogRow, error) {
	courses, err := readCatalogFile("featured_courses.tsv")
	if err != nil {
		return nil, err
	}

	for _, course := range courses {
		startDay, startErr := strconv.Atoi(course["start_day"])
		dayCount, countErr := strconv.Atoi(course["days"])

		if err := errors.Join(startErr, countErr); err != nil {
			return nil, fmt.Errorf("featured course %s: %w", course["code"], err)
		}

		course.setDates(today.AddDate(0, 0, startDay), dayCount)
	}

	return courses, nil
}

func (r catalogRow) setDates(start time.Time, dayCount int) {
	r["start_date"] = start.Format(time.DateOnly)
	r["end_date"] = start.AddDate(0, 0, dayCount-1).Format(time.DateOnly)
}

func readCatalogFile(name string) ([]catalogRow, error) {
	content, err := catalogFiles.ReadFile("catalog/" + name)
	if err != nil {
		return nil, err
	}

	reader := csv.NewReader(bytes.NewReader(content))
	reader.Comma = '\t'

	records, err := reader.ReadAll()
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", name, err)
	}

	var rows []catalogRow

	for _, record := range records[1:] {
		row := catalogRow{}
		for index, column := range records[0] {
			row[column] = record[index]
		}

		rows = append(rows, row)
	}

	return rows, nil
}

func encodeCourses(courses []catalogRow) (spreadsheet.File, error) {
	records := [][]string{courseColumns}

	for _, course := range courses {
		course["registration_url"] = "https://example.org/courses/" + course["code"]

		record := make([]string, len(courseColumns))
		for index, column := range courseColumns {
			record[index] = course[column]
		}

		records = append(records, record)
	}

	var content bytes.Buffer
	if err := csv.NewWriter(&content).WriteAll(records); err != nil {
		return spreadsheet.File{}, fmt.Errorf("encode sample catalog: %w", err)
	}

	return spreadsheet.File{Content: &content, Size: int64(content.Len())}, nil
}
