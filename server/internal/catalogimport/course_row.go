package catalogimport

import (
	"net/url"
	"strings"

	"pentad/server/internal/importfield"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

// parseCourseRow returns the row's course without its id, status and updatedAt. The row collects the errors.
func parseCourseRow(row *spreadsheet.Row, specialties *importfield.SpecialtyIndex) *model.Course {
	course := &model.Course{
		Code:         row.ReadText(fieldCode, maxCodeLength),
		Title:        row.ReadText(importfield.Title.Name, importfield.MaxTitleLength),
		Description:  row.ReadMultilineText(fieldDescription, maxDescriptionLength),
		SpecialtyIDs: specialties.ReadSpecialties(row, fieldSpecialties),
		Kind:         importfield.ReadKind(row),
		Format:       readFormat(row),
	}

	course.Points, _ = row.ReadInteger(importfield.Points.Name, importfield.PointsBounds)
	course.StartDate, course.EndDate = readDates(row)
	course.Provider = row.ReadText(importfield.Provider.Name, importfield.MaxProviderLength)
	course.City = row.ReadText(fieldCity, maxCityLength)
	course.PriceText = row.ReadText(fieldPrice, maxPriceLength)
	course.RegistrationURL = readRegistrationURL(row)

	return course
}

// readFormat treats several formats, as in "Очно-заочная" or "Очная с применением ДОТ", as mixed.
func readFormat(row *spreadsheet.Row) model.CourseFormat {
	formats := formatVocabulary.ReadValues(row, fieldFormat)

	switch {
	case len(formats) > 1:
		return model.CourseFormatMixed
	case len(formats) == 1:
		return formats[0]
	case row.HasValue(fieldFormat):
		row.AddError(fieldFormat, spreadsheet.CodeUnknownValue, "format must be online, inPerson or mixed")
	}

	return ""
}

func readDates(row *spreadsheet.Row) (startDate, endDate model.Date) {
	period, hasStart := row.ReadPeriod(fieldStartDate)

	if end, hasEnd := row.ReadDate(fieldEndDate); hasEnd {
		period.End = end
	}

	startDate, endDate = model.NewDate(period.Start), model.NewDate(period.End)
	if hasStart && endDate < startDate {
		message := "end_date must not be before start_date " + string(startDate)
		row.AddError(fieldEndDate, spreadsheet.CodeConflictingValues, message)
	}

	return startDate, endDate
}

func readRegistrationURL(row *spreadsheet.Row) string {
	address := row.ReadText(fieldRegistrationURL, maxURLLength)
	if address == "" {
		return ""
	}

	if strings.HasPrefix(address, "www.") {
		address = row.CheckText(fieldRegistrationURL, "https://"+address, maxURLLength)
	}

	parsed, err := url.Parse(address)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		row.AddError(fieldRegistrationURL, spreadsheet.CodeUnknownValue, "registration_url must be an http or https URL")

		return ""
	}

	// url.Parse lowercases the scheme, which Android requires.
	return parsed.Scheme + address[len(parsed.Scheme):]
}
