package spreadsheet

import (
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	// maxLineBytes bounds one line, and one quoted cell that spans lines.
	maxLineBytes = 4 << 20
	// maxColumns is the width of an Excel sheet.
	maxColumns = 16_384
	// searchChunkBytes is how much text findLineBreak tests at a time.
	searchChunkBytes = 128
)

// delimitedReader reads RFC 4180 records, and treats a quote that does not enclose a whole cell as text.
//
// encoding/csv has no such mode. It refuses a typed `Программа "Кардиология"`, and with
// LazyQuotes the cell `"Кардиология" цикл` silently absorbs the rows after it.
type delimitedReader struct {
	lines        *bufio.Scanner
	separator    string
	encodingName string
	rowNumber    int
	// cellCount is the length of the previous record, which sizes the next one.
	cellCount int
}

func newDelimitedReader(text io.Reader, separator, encodingName string) *delimitedReader {
	lines := bufio.NewScanner(text)
	lines.Buffer(nil, maxLineBytes)
	lines.Split(splitLines)

	return &delimitedReader{lines: lines, separator: separator, encodingName: encodingName}
}

func (r *delimitedReader) readRecord() ([]string, error) {
	r.rowNumber++

	rest, err := r.readLine()
	if err != nil {
		return nil, err
	}

	record := make([]string, 0, r.cellCount)

	for hasMore := true; hasMore; {
		if len(record) == maxColumns {
			return nil, newUnreadableError(fmt.Errorf("row %d has more than %d columns", r.rowNumber, maxColumns))
		}

		var cell string

		cell, rest, err = r.cutCell(rest)
		if err != nil {
			return nil, err
		}

		record = append(record, cell)
		rest, hasMore = strings.CutPrefix(rest, r.separator)
	}

	r.cellCount = len(record)

	return record, nil
}

// cutCell returns the first cell of line and the text after it, which is empty or starts with the separator.
func (r *delimitedReader) cutCell(line string) (cell, rest string, err error) {
	body, isQuoted := strings.CutPrefix(strings.TrimLeft(line, " "), `"`)
	if !isQuoted {
		cell, _, _ = strings.Cut(line, r.separator)

		return cell, line[len(cell):], nil
	}

	var earlierLines strings.Builder

	quoteIndex := findClosingQuote(body)
	for quoteIndex < 0 {
		earlierLines.WriteString(body + "\n")

		body, err = r.readLine()
		if errors.Is(err, io.EOF) || earlierLines.Len() > maxLineBytes {
			return "", "", r.newUnclosedQuoteError()
		}

		if err != nil {
			return "", "", err
		}

		quoteIndex = findClosingQuote(body)
	}

	suffix, _, _ := strings.Cut(body[quoteIndex+1:], r.separator)
	rest = body[quoteIndex+1+len(suffix):]

	switch {
	case strings.TrimSpace(suffix) == "":
		return strings.ReplaceAll(earlierLines.String()+body[:quoteIndex], `""`, `"`), rest, nil
	case earlierLines.Len() == 0:
		// The quotes were typed around the first words of the cell.
		return strings.TrimSuffix(line, rest), rest, nil
	default:
		// The quote that was found opens a cell of a later row.
		return "", "", r.newUnclosedQuoteError()
	}
}

func (r *delimitedReader) readLine() (string, error) {
	if !r.lines.Scan() {
		if errors.Is(r.lines.Err(), bufio.ErrTooLong) {
			return "", newUnreadableError(fmt.Errorf("row %d is longer than %d MB", r.rowNumber, maxLineBytes>>20))
		}

		if err := r.lines.Err(); err != nil {
			return "", fmt.Errorf("read row %d: %w", r.rowNumber, err)
		}

		return "", io.EOF
	}

	line := r.lines.Text()

	// Decoding reports no error: it replaces invalid bytes with U+FFFD, or passes them through as UTF-8.
	if !utf8.ValidString(line) || strings.Contains(line, "\uFFFD") {
		return "", &Error{
			Code:    CodeWrongEncoding,
			Value:   r.encodingName,
			Message: fmt.Sprintf("file is not valid %s text at row %d", r.encodingName, r.rowNumber),
		}
	}

	return line, nil
}

func (r *delimitedReader) newUnclosedQuoteError() *Error {
	return &Error{Code: CodeUnclosedQuote, Row: r.rowNumber, Message: "a cell opens a quote that never closes"}
}

// findClosingQuote returns the index of the first quote in text that is not doubled, or -1.
func findClosingQuote(text string) int {
	for offset := 0; ; offset += len(`""`) {
		index := strings.IndexByte(text[offset:], '"')
		if index < 0 {
			return -1
		}

		offset += index
		if !strings.HasPrefix(text[offset:], `""`) {
			return offset
		}
	}
}

// splitLines is bufio.ScanLines that also ends a line at a lone CR, as "CSV (Macintosh)" does.
func splitLines(data []byte, atEOF bool) (advance int, line []byte, err error) {
	index := findLineBreak(data)
	if index >= 0 && index+1 < len(data) && data[index] == '\r' && data[index+1] != '\n' {
		return index + 1, data[:index], nil
	}

	return bufio.ScanLines(data, atEOF)
}

// findLineBreak returns the index of the first CR or LF in data, or -1.
//
// bytes.IndexByte is vectorized and bytes.IndexAny is not. Without chunks, the search for
// the line break that a file does not use would rescan the whole buffer for each line.
func findLineBreak(data []byte) int {
	offset := 0

	for chunk := range slices.Chunk(data, searchChunkBytes) {
		if bytes.IndexByte(chunk, '\n') >= 0 || bytes.IndexByte(chunk, '\r') >= 0 {
			return offset + bytes.IndexAny(chunk, "\r\n")
		}

		offset += len(chunk)
	}

	return -1
}
