package realtime

import (
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"pentad/server/internal/events"
)

// A frame starts with an Engine.IO 4 packet type. After type 4, a message, comes a Socket.IO 5 packet type.
const (
	openPrefix        = "0"
	pingFrame         = "2"
	pongFrame         = "3"
	connectPrefix     = "40"
	disconnectFrame   = "41"
	eventPrefix       = "42"
	unauthorizedFrame = `44{"message":"unauthorized"}`
)

const (
	maxFrameBytes = 4096
	pongTimeout   = 20 * time.Second
)

type eventPayload struct {
	ThreadID string `json:"threadId,omitempty"`
}

func encodeOpenFrame(socketID string, pingInterval time.Duration) string {
	return encodeFrame(openPrefix, map[string]any{
		"sid":          socketID,
		"upgrades":     []string{},
		"pingInterval": pingInterval.Milliseconds(),
		"pingTimeout":  pongTimeout.Milliseconds(),
		"maxPayload":   maxFrameBytes,
	})
}

func encodeAcceptFrame(socketID string) string {
	return encodeFrame(connectPrefix, map[string]string{"sid": socketID})
}

func encodeEventFrame(name events.Name, threadID string) string {
	return encodeFrame(eventPrefix, []any{name, eventPayload{ThreadID: threadID}})
}

func encodeFrame(prefix string, payload any) string {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		// The payloads above hold only strings and integers.
		panic(fmt.Errorf("encode frame %s: %w", prefix, err))
	}

	return prefix + string(encodedPayload)
}

// parseToken returns the token of a connect frame for the main namespace, and "" for any other frame.
func parseToken(frame string) string {
	var auth struct {
		Token string `json:"token"`
	}

	payload, isConnectFrame := strings.CutPrefix(frame, connectPrefix)
	if !isConnectFrame || json.Unmarshal([]byte(payload), &auth) != nil {
		return ""
	}

	return auth.Token
}
