package realtime

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParsedTokenSurvivesEncoding(f *testing.F) {
	for _, seed := range []string{`40{"token":"a.b.c"}`, `40{"token":"\ud800"}`, `40/admin,{"token":"a"}`, "40null"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, frame string) {
		expected := parseToken(frame)

		require.Equal(t, expected, parseToken(encodeFrame(connectPrefix, map[string]string{"token": expected})))
	})
}
