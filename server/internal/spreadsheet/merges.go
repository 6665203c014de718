package spreadsheet

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"fmt"
	"path"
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

func findSheetPath(archive *zip.Reader, sheetName string) (string, error) {
	var index struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
		Relationships []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}

	for _, entryName := range []string{"xl/workbook.xml", "xl/_rels/workbook.xml.rels"} {
		if err := decodeEntry(archive, entryName, &index); err != nil {
			return "", err
		}
	}

	pathsByID := map[string]string{}

	for _, relationship := range index.Relationships {
		target, isAbsolute := strings.CutPrefix(relationship.Target, "/")
		if !isAbsolute {
			target = path.Join("xl", target)
		}

		pathsByID[relationship.ID] = target
	}

	for _, sheet := range index.Sheets {
		if sheet.Name == sheetName {
			return pathsByID[sheet.RelationshipID], nil
		}
	}

	return "", fmt.Errorf("workbook does not list sheet %q", sheetName)
}

func decodeEntry(archive *zip.Reader, entryName string, target any) error {
	entry, err := archive.Open(entryName)
	if err != nil {
		return err
	}

	return errors.Join(xml.NewDecoder(entry).Decode(target), entry.Close())
}
