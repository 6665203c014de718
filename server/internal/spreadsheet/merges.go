package spreadsheet

import (
	"archive/zip"
	"errors"
	"fmt"
	"strings"

	"github.com/xuri/excelize/v2"
)

// verticalMerges maps a row number to the merged cells that start in it and span later rows.
type verticalMerges map[int][]verticalMerge

type verticalMerge struct {
	columnIndex int
	lastRow     int
}

// readVerticalMerges streams the sheet's XML, because excelize's GetMergeCells loads every cell into memory.
// It also rejects malformed XML, at which excelize would end the rows without an error.
func readVerticalMerges(archive *zip.Reader, sheetName string) (verticalMerges, error) {
	sheetPath, err := findSheetPath(archive, sheetName)
	if err != nil {
		return nil, err
	}

	var sheet struct {
		Merges []struct {
			Range string `xml:"ref,attr"`
		} `xml:"mergeCells>mergeCell"`
	}
	if err := decodeEntry(archive, sheetPath, &sheet); err != nil {
		return nil, err
	}

	merges := verticalMerges{}

	for _, merge := range sheet.Merges {
		firstCell, lastCell, isRange := strings.Cut(merge.Range, ":")
		if !isRange {
			continue
		}

		columnNumber, firstRow, firstErr := excelize.CellNameToCoordinates(firstCell)
		_, lastRow, lastErr := excelize.CellNameToCoordinates(lastCell)

		if err := errors.Join(firstErr, lastErr); err != nil {
			return nil, fmt.Errorf("merged range %q: %w", merge.Range, err)
		}

		if lastRow > firstRow {
			merges[firstRow] = append(merges[firstRow], verticalMerge{columnIndex: columnNumber - 1, lastRow: lastRow})
		}
	}

	return merges, nil
}
