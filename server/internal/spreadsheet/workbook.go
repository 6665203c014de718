package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/errgroup"
)

const (
	// maxSheets bounds the search for the table, which opens every visible sheet.
	maxSheets = 255
	// maxInMemoryPartBytes is the size above which excelize streams a part from a temporary file.
	maxInMemoryPartBytes = 16 << 20
)

// workbook is an open XLSX file.
type workbook struct {
	file    *excelize.File
	archive *zip.Reader
	matcher *headerMatcher
	// openRows are the iterators to close with the workbook.
	openRows []*excelize.Rows
}

func readWorkbook(content io.Reader, matcher *headerMatcher) (table *Table, err error) {
	book, err := openWorkbook(content, matcher)
	if err != nil {
		return nil, err
	}

	defer func() { err = errors.Join(err, book.close()) }()

	sheetName, err := book.selectSheet()
	if err != nil {
		return nil, err
	}

	return book.readSheet(sheetName)
}

func openWorkbook(content io.Reader, matcher *headerMatcher) (*workbook, error) {
	data, err := io.ReadAll(content)
	if err != nil {
		return nil, fmt.Errorf("read file: %w", err)
	}

	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return nil, newUnreadableError(err)
	}

	if err := checkArchive(archive, matcher.schema); err != nil {
		return nil, err
	}

	options := excelize.Options{
		UnzipSizeLimit:    matcher.schema.MaxUnzippedBytes,
		UnzipXMLSizeLimit: min(maxInMemoryPartBytes, matcher.schema.MaxUnzippedBytes),
	}

	file, err := excelize.OpenReader(bytes.NewReader(data), options)
	if err != nil {
		// For a damaged part, excelize also returns a file, whose large sheets it has unpacked to temporary files.
		if file != nil {
			err = errors.Join(err, file.Close())
		}

		return nil, newUnreadableError(err)
	}

	return &workbook{file: file, archive: archive, matcher: matcher}, nil
}

func (w *workbook) close() error {
	var err error
	for _, rows := range w.openRows {
		err = errors.Join(err, rows.Close())
	}

	return errors.Join(err, w.file.Close())
}

// selectSheet returns the visible sheet that holds the table. Reading one of several would silently drop rows.
func (w *workbook) selectSheet() (string, error) {
	sheetNames := w.file.GetSheetList()
	if len(sheetNames) == 0 {
		return "", newUnreadableError(errors.New("the archive has no worksheet"))
	}

	if name := w.matcher.options.Sheet; name != "" {
		if !slices.Contains(sheetNames, name) {
			return "", fmt.Errorf("workbook has no sheet %q; its sheets are %q", name, sheetNames)
		}

		return name, nil
	}

	if len(sheetNames) == 1 {
		return sheetNames[0], nil
	}

	if len(sheetNames) > maxSheets {
		return "", newUnreadableError(fmt.Errorf("it has more than %d sheets", maxSheets))
	}

	var tableSheets []string

	closestSheet, closestFieldCount := sheetNames[0], 0

	for _, name := range sheetNames {
		records, err := w.previewSheet(name)
		if err != nil {
			return "", err
		}

		sheetHeader, dataIndex := w.matcher.findHeader(records)
		hasData := slices.ContainsFunc(records[dataIndex:], hasFilledCell)

		if hasData && sheetHeader.checkMissingColumns(w.matcher.schema, w.matcher.options) == nil {
			tableSheets = append(tableSheets, name)
		}

		if sheetHeader.fieldCount > closestFieldCount {
			closestSheet, closestFieldCount = name, sheetHeader.fieldCount
		}
	}

	switch len(tableSheets) {
	case 0:
		// Reading this sheet reports what it lacks.
		return closestSheet, nil
	case 1:
		return tableSheets[0], nil
	default:
		return "", &Error{
			Code:    CodeAmbiguousSheet,
			Value:   truncateValue(strings.Join(tableSheets, ", ")),
			Message: fmt.Sprintf("sheets %q each hold a table", tableSheets),
		}
	}
}

// previewSheet returns the records that may hold the header, or none for a hidden sheet.
func (w *workbook) previewSheet(name string) ([][]string, error) {
	isVisible, err := w.file.GetSheetVisible(name)
	if err != nil {
		return nil, newUnreadableError(err)
	}

	if !isVisible {
		return nil, nil
	}

	records, err := w.openSheet(name, nil, storedValues)
	if err != nil {
		return nil, err
	}

	return readLeadingRecords(records)
}

func (w *workbook) readSheet(name string) (*Table, error) {
	properties, err := w.file.GetWorkbookProps()
	if err != nil {
		return nil, newUnreadableError(err)
	}

	merges, err := w.prepareSheet(name)
	if err != nil {
		return nil, err
	}

	stored, err := w.openSheet(name, merges, storedValues)
	if err != nil {
		return nil, err
	}

	displayed, err := w.openSheet(name, merges, displayedValues)
	if err != nil {
		return nil, err
	}

	table, err := readTable(stored, w.matcher, func(row *Row, _ []string) error {
		return restoreLeadingZeros(row, displayed)
	})
	if err != nil {
		return nil, err
	}

	table.uses1904 = properties.Date1904 != nil && *properties.Date1904

	return table, nil
}

// prepareSheet runs the three XML passes that precede the first row. They are independent and each takes
// seconds on a large catalog, so they run concurrently.
func (w *workbook) prepareSheet(name string) (verticalMerges, error) {
	var (
		group  errgroup.Group
		merges verticalMerges
	)

	sharedStrings := findStreamedSharedStrings(w.archive)
	if sharedStrings != nil {
		group.Go(func() error { return decodeEntry(w.archive, sharedStrings.Name, &struct{}{}) })
	}

	group.Go(func() (err error) {
		merges, err = readVerticalMerges(w.archive, name)

		return err
	})

	// excelize loads the shared strings when it reads a first row.
	_, previewErr := w.previewSheet(name)

	if err := group.Wait(); err != nil {
		return nil, newUnreadableError(err)
	}

	if sharedStrings != nil {
		if err := checkTemporarySpace(); err != nil {
			return nil, fmt.Errorf("unpack shared strings: %w", err)
		}
	}

	return merges, previewErr
}
