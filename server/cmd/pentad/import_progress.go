package main

import (
	"context"
	"io"
	"time"

	"github.com/schollz/progressbar/v3"
)

const progressRedrawInterval = 100 * time.Millisecond

// importProgress draws one bar while the file is read and another while rows are written.
// It ignores drawing errors, which must not fail an import.
type importProgress struct {
	output    io.Writer
	bar       *progressbar.ProgressBar
	isWriting bool
}

func newImportProgress(output io.Writer) *importProgress {
	return &importProgress{output: output}
}

// trackReading returns content wrapped so that reading advances the bar and stops when ctx is canceled.
func (p *importProgress) trackReading(ctx context.Context, content io.Reader, byteCount int64) io.Reader {
	p.startBar("Reading", byteCount)

	return readerFunc(func(buffer []byte) (int, error) {
		if err := ctx.Err(); err != nil {
			return 0, err
		}

		readCount, err := content.Read(buffer)
		_ = p.bar.Add(readCount)

		return readCount, err
	})
}

func (p *importProgress) reportWritten(writtenCount, totalCount int) {
	if !p.isWriting {
		p.isWriting = true
		p.startBar("Writing", int64(totalCount))
	}

	_ = p.bar.Set(writtenCount)
}

func (p *importProgress) startBar(description string, total int64) {
	p.clearBar()
	p.bar = progressbar.NewOptions64(total,
		progressbar.OptionSetDescription(description),
		progressbar.OptionSetWriter(p.output),
		progressbar.OptionThrottle(progressRedrawInterval),
		progressbar.OptionSetRenderBlankState(true),
		progressbar.OptionClearOnFinish(),
	)
}

func (p *importProgress) clearBar() {
	if p.bar != nil {
		_ = p.bar.Clear()
	}
}

type readerFunc func(buffer []byte) (int, error)

func (read readerFunc) Read(buffer []byte) (int, error) {
	return read(buffer)
}
