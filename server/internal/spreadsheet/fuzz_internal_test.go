package spreadsheet

import (
	"encoding/csv"
	"math"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"
)

func FuzzDelimitedReaderReadsWhatEncodingCSVWrites(f *testing.F) {
	f.Add(`say "hi"`, "two\nlines", " a,b")
	f.Add("a\rb", "\xff", "\uFFFD")

	// The reader normalizes CR and rejects invalid text.
	unsupportedRemover := strings.NewReplacer("\r", "", "\uFFFD", "")

	f.Fuzz(func(t *testing.T, first, second, third string) {
		expected := []string{first, second, third}
		for index, cell := range expected {
			expected[index] = unsupportedRemover.Replace(strings.ToValidUTF8(cell, ""))
		}

		var content strings.Builder
		require.NoError(t, csv.NewWriter(&content).WriteAll([][]string{expected}))

		actual, err := newDelimitedReader(strings.NewReader(content.String()), ",", defaultEncoding).readRecord()

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}

func FuzzParsePeriod(f *testing.F) {
	for _, seed := range []string{"с 8.2.31 по 13 февраля 2031 г.", "Thu, April 3rd, 2031 9:00 AM", "3/4/31", "47941.5"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, cell string) {
		start, _ := parsePeriod(cell, false)
		expected := start.resolveDate(DayFirst)

		for _, layout := range []string{time.DateOnly, "02.01.2006", "2/1/2006", "January 2, 2006"} {
			reparsed, _ := parsePeriod(expected.Format(layout), false)

			require.Equal(t, expected, reparsed.resolveDate(DayFirst))
		}
	})
}

func FuzzParseInteger(f *testing.F) {
	for _, seed := range []string{"144 ЗЕТ", "6,0", "1 008", "3.6e+01"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, cell string) {
		if number, ok := parseInteger(cell); ok {
			require.Zero(t, math.Mod(number, 1))
		}
	})
}

func FuzzPlainTextNeedsNoCleaning(f *testing.F) {
	f.Add("Курс «ЭКГ» № 1 — ёж")

	f.Fuzz(func(t *testing.T, text string) {
		if utf8.ValidString(text) && isPlainText(text) {
			require.Equal(t, text, norm.NFC.String(strings.Map(cleanCharacter, text)))
		}
	})
}
