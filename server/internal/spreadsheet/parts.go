package spreadsheet

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"fmt"
	"path"
	"strings"
)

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
