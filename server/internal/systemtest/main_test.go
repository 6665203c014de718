// Package systemtest tests the built pentad command, and the server under outages of its dependencies.
package systemtest

import (
	"context"
	"fmt"
	"os"
	"testing"

	"pentad/server/internal/testprocess"
)

var binary testprocess.Binary

func TestMain(m *testing.M) {
	exitCode, err := buildAndRunTests(m)
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
	}

	os.Exit(exitCode)
}

func buildAndRunTests(m *testing.M) (int, error) {
	buildDirectory, err := os.MkdirTemp("", "pentad-test-")
	if err != nil {
		return 1, err
	}
	defer os.RemoveAll(buildDirectory)

	if binary, err = testprocess.Build(context.Background(), buildDirectory); err != nil {
		return 1, err
	}

	return m.Run(), nil
}
