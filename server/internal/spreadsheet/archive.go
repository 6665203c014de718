package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"
)

// unzippedBytesPerElement derives the limit on XML elements from Schema.MaxUnzippedBytes.
// Bytes alone do not bound memory: excelize decodes the five bytes of "<xf/>" into a struct of over a hundred.
const unzippedBytesPerElement = 50

// checkArchive rejects an XLSX file that unpacks to too much, before excelize loads any of it.
func checkArchive(archive *zip.Reader, schema Schema) error {
	// excelize applies the same size limit, but its error cannot be told from that of a damaged file.
	remainingBytes := uint64(schema.MaxUnzippedBytes)

	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return newUnzipLimitError(schema)
		}

		remainingBytes -= entry.UncompressedSize64
	}

	if schema.IsTrusted {
		return nil
	}

	return checkDecodedSize(archive, schema)
}

// checkDecodedSize rejects XML that takes far more memory than its size suggests.
func checkDecodedSize(archive *zip.Reader, schema Schema) error {
	var counter elementCounter

	for _, entry := range archive.File {
		if err := copyEntry(&counter, entry); err != nil {
			return newUnreadableError(err)
		}
	}

	if maxElements := schema.MaxUnzippedBytes / unzippedBytesPerElement; counter.elementCount > maxElements {
		return fmt.Errorf("%w: it has more than the limit of %d XML elements", ErrFileTooLarge, maxElements)
	}

	sharedTextBytes, err := measureSharedText(archive)
	if err != nil {
		return newUnreadableError(err)
	}

	if sharedTextBytes > schema.MaxUnzippedBytes {
		return newUnzipLimitError(schema)
	}

	return nil
}

func copyEntry(destination io.Writer, entry *zip.File) error {
	content, err := entry.Open()
	if err != nil {
		return err
	}

	_, err = io.Copy(destination, content)

	return errors.Join(err, content.Close())
}

// elementCounter estimates the number of XML elements written to it, as the tags that are not end tags.
type elementCounter struct {
	elementCount int64
}

func (c *elementCounter) Write(data []byte) (int, error) {
	c.elementCount += int64(bytes.Count(data, []byte("<")) - bytes.Count(data, []byte("</")))

	return len(data), nil
}

func newUnzipLimitError(schema Schema) error {
	return fmt.Errorf("%w: it unpacks to more than the limit of %d MB", ErrFileTooLarge, schema.MaxUnzippedBytes>>20)
}
