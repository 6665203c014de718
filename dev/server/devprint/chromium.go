package devprint

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"time"
)

const printTimeout = 2 * time.Minute

// documentPolicy forbids scripts, navigation, and every resource that the document does not embed.
const documentPolicy = "sandbox; default-src 'none'; img-src data:; style-src 'unsafe-inline'"

func printDocument(ctx context.Context, document []byte) ([]byte, error) {
	executablePath, err := findChromium()
	if err != nil {
		return nil, err
	}

	directory, err := os.MkdirTemp("", "pentad-print-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)

	// A file: URL could not carry documentPolicy.
	documentServer := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "text/html; charset=utf-8")
		w.Header().Set("Content-Security-Policy", documentPolicy)
		_, _ = w.Write(document)
	}))
	defer documentServer.Close()

	ctx, cancel := context.WithTimeout(ctx, printTimeout)
	defer cancel()

	outputPath := filepath.Join(directory, "document.pdf")
	arguments := append(listChromiumFlags(directory), "--print-to-pdf="+outputPath, documentServer.URL)

	if output, err := exec.CommandContext(ctx, executablePath, arguments...).CombinedOutput(); err != nil {
		return nil, fmt.Errorf("run %s: %w: %s", executablePath, err, output)
	}

	return os.ReadFile(outputPath)
}

func listChromiumFlags(profileDirectory string) []string {
	flags := []string{
		"--headless",
		"--disable-gpu",
		"--disable-quic",
		"--disable-sync",
		"--disable-background-networking",
		"--disable-component-update",
		"--no-first-run",
		"--no-pdf-header-footer",
		"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
		"--user-data-dir=" + profileDirectory,
	}

	// Chromium refuses to start as root with its sandbox enabled.
	if os.Geteuid() == 0 {
		flags = append(flags, "--no-sandbox")
	}

	return flags
}

func findChromium() (string, error) {
	if path := os.Getenv("CHROMIUM_PATH"); path != "" {
		return path, nil
	}

	for _, name := range []string{"chromium", "chromium-browser", "google-chrome"} {
		if path, err := exec.LookPath(name); err == nil {
			return path, nil
		}
	}

	return "", errors.New("chromium is not on PATH; install it or set CHROMIUM_PATH")
}
