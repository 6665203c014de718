package testprocess

import (
	"fmt"
	"os"
	"os/exec"
	"runtime"
	"strconv"
	"strings"
	"time"
)

const memoryPollInterval = 20 * time.Millisecond

// ReadMemory returns the resident memory of the running process, in bytes.
func (p *Process) ReadMemory() (int64, error) {
	return p.readMemoryField("VmRSS:")
}

// ReadPeakMemory returns the most resident memory that the running process has had, in bytes.
// Only Linux records a peak; other systems give the current size.
func (p *Process) ReadPeakMemory() (int64, error) {
	return p.readMemoryField("VmHWM:")
}

// WaitForPeakMemory is Wait that also returns the peak resident memory, as last read before the exit.
// The exit status holds a peak too, but on Linux it includes the memory of the parent.
func (p *Process) WaitForPeakMemory() (int64, error) {
	var peakBytes int64

	for {
		if byteCount, err := p.ReadPeakMemory(); err == nil {
			peakBytes = max(peakBytes, byteCount)
		}

		select {
		case <-p.exited:
			return peakBytes, p.Wait()
		case <-time.After(memoryPollInterval):
		}
	}
}

func (p *Process) readMemoryField(linuxField string) (int64, error) {
	processID := strconv.Itoa(p.command.Process.Pid)

	if runtime.GOOS != "linux" {
		output, err := exec.Command("ps", "-o", "rss=", "-p", processID).Output()
		if err != nil {
			return 0, err
		}

		return parseKilobytes(string(output))
	}

	status, err := os.ReadFile("/proc/" + processID + "/status")
	if err != nil {
		return 0, err
	}

	_, value, _ := strings.Cut(string(status), linuxField)

	return parseKilobytes(value)
}

func parseKilobytes(text string) (int64, error) {
	var kilobytes int64

	_, err := fmt.Sscan(text, &kilobytes)

	return kilobytes << 10, err
}
