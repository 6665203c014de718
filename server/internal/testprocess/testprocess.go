// Package testprocess builds the pentad command and runs it as a child process, for tests and benchmarks.
package testprocess

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"syscall"
	"time"
)

const logPollInterval = 10 * time.Millisecond

var listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

// Binary is the path of a built pentad command.
type Binary string

// Build compiles the pentad command into outputDirectory, which also receives the logs of its processes.
func Build(ctx context.Context, outputDirectory string) (Binary, error) {
	// The caller may be in dev/server, but the command must be built with its own module's dependencies.
	moduleDirectory, err := exec.CommandContext(ctx, "go", "list", "-m", "-f", "{{.Dir}}", "pentad/server").Output()
	if err != nil {
		return "", fmt.Errorf("locate module pentad/server: %w", err)
	}

	path := filepath.Join(outputDirectory, "pentad")
	command := exec.CommandContext(ctx, "go", "build", "-o", path, "./cmd/pentad")
	command.Dir = strings.TrimSpace(string(moduleDirectory))

	if output, err := command.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build pentad: %w\n%s", err, output)
	}

	return Binary(path), nil
}

// Process is a started pentad command.
type Process struct {
	command   *exec.Cmd
	logPath   string
	exited    chan struct{}
	exitError error
}

// Start runs the command with variables as its whole environment.
func (b Binary) Start(variables map[string]string, args ...string) (*Process, error) {
	logFile, err := os.CreateTemp(filepath.Dir(string(b)), "*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()

	command := exec.Command(string(b), args...)
	command.Stdout = logFile
	command.Stderr = logFile
	command.Env = []string{}

	for name, value := range variables {
		command.Env = append(command.Env, name+"="+value)
	}

	if err := command.Start(); err != nil {
		return nil, err
	}

	process := &Process{command: command, logPath: logFile.Name(), exited: make(chan struct{})}

	go func() {
		process.exitError = command.Wait()
		close(process.exited)
	}()

	return process, nil
}

// WaitForURL waits until a serve process listens, and returns its base URL.
func (p *Process) WaitForURL(ctx context.Context) (string, error) {
	for {
		if match := listeningPattern.FindStringSubmatch(p.ReadLog()); match != nil {
			return "http://" + match[1], nil
		}

		select {
		case <-p.exited:
			return "", fmt.Errorf("pentad exited before it listened: %s", p.ReadLog())
		case <-ctx.Done():
			return "", ctx.Err()
		case <-time.After(logPollInterval):
		}
	}
}

// ReadLog returns what the process has written to stdout and stderr.
func (p *Process) ReadLog() string {
	content, err := os.ReadFile(p.logPath)
	if err != nil {
		return err.Error()
	}

	return string(content)
}

// Wait returns when the process has exited, with an error unless its status is 0.
func (p *Process) Wait() error {
	<-p.exited

	if p.exitError != nil {
		return fmt.Errorf("%w: %.2000s", p.exitError, p.ReadLog())
	}

	return nil
}

// Terminate sends SIGTERM, and does not wait.
func (p *Process) Terminate() error {
	return p.command.Process.Signal(syscall.SIGTERM)
}

// Kill sends SIGKILL and waits. It does nothing to a process that has exited.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()

	<-p.exited
}
