package spreadsheet

import (
	"bufio"
	"errors"
	"fmt"
	"io"
)

const readBufferBytes = 256 << 10

const (
	zipSignature          = "PK\x03\x04"
	compoundFileSignature = "\xd0\xcf\x11\xe0"
	pdfSignature          = "%PDF"
)

// File is an open file and its size in bytes.
type File struct {
	Content io.Reader
	Size    int64
}

// recordReader yields the rows of one sheet, blank ones included, and then io.EOF.
type recordReader interface {
	readRecord() ([]string, error)
}

// Read streams file and keeps the cells of the schema's fields. The format comes from the
// content, not the file name. A problem with the content as a whole is returned as an *Error.
func Read(file File, schema Schema, options Options) (*Table, error) {
	if err := schema.validateOptions(options); err != nil {
		return nil, err
	}

	if file.Size > schema.MaxBytes {
		return nil, fmt.Errorf("%w: %d bytes exceeds the limit of %d MB", ErrFileTooLarge, file.Size, schema.MaxBytes>>20)
	}

	content := bufio.NewReaderSize(file.Content, readBufferBytes)

	signature, err := content.Peek(len(zipSignature))
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, fmt.Errorf("read file: %w", err)
	}

	matcher := newHeaderMatcher(schema, options)

	switch string(signature) {
	case zipSignature:
		return readWorkbook(content, matcher)
	case compoundFileSignature:
		return nil, newUnreadableError(errors.New("it is an XLS or password-protected workbook; save it as plain XLSX"))
	case pdfSignature:
		return nil, newUnreadableError(errors.New("it is a PDF document"))
	default:
		return readDelimited(content, matcher)
	}
}
