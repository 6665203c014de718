package spreadsheet

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"
)

// A label such as "Total", "Итого по отделению" or "Всего: 12 чел.", but not the title "Total hip replacement".
var totalLabelPattern = regexp.MustCompile(
	`^(?i)\s*(?:(?:grand |sub)?totals?\s*(?:$|[:\d])|(?:итого?|всего)(?:$|[\s:]))`)

// isLayoutRow reports whether record belongs to the table's layout rather than its data.
func isLayoutRow(record []string, tableHeader header) bool {
	return isRepeatedHeader(record, tableHeader) || isColumnNumbering(record) || isTotalsRow(record)
}

// isRepeatedHeader recognizes the header of each page of a report, or of files that were concatenated.
func isRepeatedHeader(record []string, tableHeader header) bool {
	for _, columns := range tableHeader.columnsByField {
		for _, index := range columns {
			if index >= len(record) || !strings.EqualFold(cleanCell(record[index]), cleanCell(tableHeader.labels[index])) {
				return false
			}
		}
	}

	return true
}

// isColumnNumbering recognizes the row "1, 2, 3, …" that official forms put under the header.
func isColumnNumbering(record []string) bool {
	filledCount := 0

	for _, cell := range record {
		if isBlank(cell) {
			continue
		}

		filledCount++
		if strings.TrimSpace(cell) != strconv.Itoa(filledCount) {
			return false
		}
	}

	return filledCount > 2
}

// isTotalsRow recognizes a row whose only text is a totals label.
func isTotalsRow(record []string) bool {
	hasLabel := false

	for _, cell := range record {
		if !strings.ContainsFunc(cell, unicode.IsLetter) {
			continue
		}

		if hasLabel || !totalLabelPattern.MatchString(cell) {
			return false
		}

		hasLabel = true
	}

	return hasLabel
}
