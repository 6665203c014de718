package spreadsheet

import (
	"bufio"
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"io"
	"regexp"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	defaultEncoding = "utf-8"
	// separatorSampleBytes is how much of the file is searched for the header with each separator.
	separatorSampleBytes = 64 << 10
)

var (
	separators = []string{",", ";", "\t", "|"}
	// Excel obeys and hides a first line such as "sep=;".
	separatorLinePattern = regexp.MustCompile(`^(?i)"?sep=([^"\r\n])"?(?:\r\n|\r|\n)`)
)

func readDelimited(content io.Reader, matcher *headerMatcher) (*Table, error) {
	encodingName := cmp.Or(matcher.options.Encoding, defaultEncoding)

	textEncoding, err := htmlindex.Get(encodingName)
	if err != nil {
		return nil, fmt.Errorf("encoding %q: %w", encodingName, err)
	}

	// The UTF-8 decoder only validates. BOMOverride skips it after a UTF-8 mark, so delimitedReader validates instead.
	if textEncoding == unicode.UTF8 {
		textEncoding = encoding.Nop
	}

	decoded := transform.NewReader(content, unicode.BOMOverride(textEncoding.NewDecoder()))
	text := bufio.NewReaderSize(decoded, separatorSampleBytes)

	separator, err := readSeparator(text, matcher)
	if err != nil {
		return nil, fmt.Errorf("read file: %w", err)
	}

	records := newDelimitedReader(text, separator, encodingName)

	return readTable(records, matcher, rejectExtraCells)
}

// readSeparator consumes a "sep=" line, or else returns the separator that gives the best header.
// Counting characters would be misled by commas in titles and semicolons in lists.
func readSeparator(text *bufio.Reader, matcher *headerMatcher) (string, error) {
	sample, err := text.Peek(separatorSampleBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return "", err
	}

	if match := separatorLinePattern.FindSubmatch(sample); match != nil {
		separator := string(match[1])
		_, err := text.Discard(len(match[0]))

		return separator, err
	}

	bestSeparator := separators[0]
	bestHeader := matcher.matchHeader(nil)

	for _, separator := range separators {
		// The sample may end inside a cell. A real error recurs when the whole file is read.
		records, _ := readLeadingRecords(newDelimitedReader(bytes.NewReader(sample), separator, defaultEncoding))

		if candidate, _ := matcher.findHeader(records); candidate.isBetterThan(bestHeader) {
			bestSeparator, bestHeader = separator, candidate
		}
	}

	return bestSeparator, nil
}

// rejectExtraCells marks a row that an unquoted separator has shifted past the last header.
func rejectExtraCells(row *Row, record []string) error {
	columnCount := len(row.table.header.labels)

	if len(record) > columnCount && hasFilledCell(record[columnCount:]) {
		row.layoutError = &Error{
			Code: CodeExtraCells,
			Row:  row.Number,
			Message: fmt.Sprintf("has %d cells but the header has %d; put a value that contains the separator in quotes",
				len(record), columnCount),
		}
	}

	return nil
}
