package files

import (
	"bytes"
	"fmt"
	"image/jpeg"
	"io"

	"pentad/server/internal/apperror"
)

// The content types of stored files.
const (
	ContentTypeJPEG = "image/jpeg"
	ContentTypePDF  = "application/pdf"
)

const (
	maxPDFBytes         = 10 << 20
	photoSizeLimitBytes = 1 << 20
	maxPhotoDimension   = 1600
	// PDF readers accept other bytes before the signature, within this range.
	headerBytes = 1024
)

var (
	jpegSignature = []byte{0xFF, 0xD8, 0xFF}
	pdfSignature  = []byte("%PDF-")
)

// checkContent returns the content type of an acceptable file. The name and type that a client declares are ignored.
func checkContent(content *io.SectionReader) (string, error) {
	header, err := io.ReadAll(io.NewSectionReader(content, 0, headerBytes))
	if err != nil {
		return "", fmt.Errorf("read file header: %w", err)
	}

	switch {
	case bytes.HasPrefix(header, jpegSignature):
		return ContentTypeJPEG, checkPhoto(content)
	case !bytes.Contains(header, pdfSignature):
		return "", apperror.New(apperror.InvalidFile, "the file must be a JPEG or a PDF")
	case content.Size() > maxPDFBytes:
		return "", apperror.New(apperror.PayloadTooLarge, "a PDF must be at most %d MB", maxPDFBytes>>20)
	default:
		return ContentTypePDF, nil
	}
}

func checkPhoto(content *io.SectionReader) error {
	if content.Size() >= photoSizeLimitBytes {
		return apperror.New(apperror.PayloadTooLarge, "a photo must be under %d MB", photoSizeLimitBytes>>20)
	}

	photo, err := io.ReadAll(content)
	if err != nil {
		return fmt.Errorf("read photo: %w", err)
	}

	// The dimensions come first, because decoding allocates memory for every pixel.
	size, err := jpeg.DecodeConfig(bytes.NewReader(photo))
	if err != nil {
		return apperror.New(apperror.InvalidFile, "the JPEG header is damaged")
	}

	if max(size.Width, size.Height) > maxPhotoDimension {
		return apperror.New(apperror.InvalidFile,
			"a photo must be at most %d px on each side, got %d x %d", maxPhotoDimension, size.Width, size.Height)
	}

	if _, err := jpeg.Decode(bytes.NewReader(photo)); err != nil {
		return apperror.New(apperror.InvalidFile, "the JPEG is damaged or incomplete")
	}

	return nil
}
