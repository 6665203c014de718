package spreadsheet

import (
	"archive/zip"
	"errors"
	"os"
	"strings"
)

const sharedStringsPath = "xl/sharedStrings.xml"

// findStreamedSharedStrings returns the shared string table if it is over maxInMemoryPartBytes, or nil.
// excelize copies such a table to a temporary file. If the XML is malformed or the disk is full,
// it ignores the error and reads every later string as empty.
func findStreamedSharedStrings(archive *zip.Reader) *zip.File {
	for _, entry := range archive.File {
		if strings.EqualFold(entry.Name, sharedStringsPath) && entry.UncompressedSize64 > maxInMemoryPartBytes {
			return entry
		}
	}

	return nil
}

// checkTemporarySpace fails if the temporary directory is full.
func checkTemporarySpace() error {
	file, err := os.CreateTemp("", "pentad-")
	if err != nil {
		return err
	}

	_, err = file.Write(make([]byte, os.Getpagesize()))

	return errors.Join(err, file.Close(), os.Remove(file.Name()))
}
