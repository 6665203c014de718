package spreadsheet

import (
	"archive/zip"
	"encoding/xml"
	"io"
	"strings"

	"golang.org/x/text/encoding/htmlindex"
)

// sharedStringUsage describes a workbook's shared strings, by their index.
type sharedStringUsage struct {
	byteCounts      map[int]int64
	referenceCounts map[int]int64
}

// measureSharedText returns the total size of the cells that refer to a shared string. excelize copies the string
// into each such cell and reads a row at once, so a file of a few kilobytes could otherwise exhaust memory.
func measureSharedText(archive *zip.Reader) (int64, error) {
	usage := sharedStringUsage{byteCounts: map[int]int64{}, referenceCounts: map[int]int64{}}

	for _, entry := range archive.File {
		content, err := entry.Open()
		if err != nil {
			return 0, err
		}

		// The error is the part's end, or content that is not XML, as in an image. excelize reads no further either.
		_ = usage.scanPart(content)

		if err := content.Close(); err != nil {
			return 0, err
		}
	}

	var totalBytes int64
	for index, referenceCount := range usage.referenceCounts {
		totalBytes += referenceCount * usage.byteCounts[index]
	}

	return totalBytes, nil
}

func (u sharedStringUsage) scanPart(content io.Reader) error {
	decoder := xml.NewDecoder(content)
	decoder.CharsetReader = newDecodingReader

	for stringIndex := 0; ; {
		token, err := decoder.Token()
		if err != nil {
			return err
		}

		switch element, _ := token.(xml.StartElement); element.Name.Local {
		case "si":
			err = u.addString(decoder, element, stringIndex)
			stringIndex++
		case "c":
			err = u.addCell(decoder, element)
		}

		if err != nil {
			return err
		}
	}
}

func (u sharedStringUsage) addString(decoder *xml.Decoder, element xml.StartElement, index int) error {
	var item struct {
		Text string   `xml:"t"`
		Runs []string `xml:"r>t"`
	}

	err := decoder.DecodeElement(&item, &element)
	u.byteCounts[index] += int64(len(item.Text) + len(strings.Join(item.Runs, "")))

	return err
}

func (u sharedStringUsage) addCell(decoder *xml.Decoder, element xml.StartElement) error {
	var cell struct {
		Type  string `xml:"t,attr"`
		Value string `xml:"v"`
	}

	err := decoder.DecodeElement(&cell, &element)
	if cell.Type == "s" {
		u.referenceCounts[parseDigits(strings.TrimSpace(cell.Value))]++
	}

	return err
}

func newDecodingReader(encodingName string, content io.Reader) (io.Reader, error) {
	textEncoding, err := htmlindex.Get(encodingName)
	if err != nil {
		return nil, err
	}

	return textEncoding.NewDecoder().Reader(content), nil
}
