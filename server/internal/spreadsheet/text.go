package spreadsheet

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const (
	digits = "0123456789"
	// maxValueLength bounds the characters of a cell that an Error repeats.
	maxValueLength = 100
)

var blankPlaceholders = []string{"n/a", "N/A", "н/д", "Н/Д", "NULL"}

// Removing only the escape character of a terminal color code would leave "[32m" in the text.
var colorCodePattern = regexp.MustCompile(`\x1b\[[\d;]*m`)

// NormalizeTerm reduces text to lowercase words separated by single spaces, with "ё" as "е".
func NormalizeTerm(text string) string {
	words := strings.FieldsFunc(foldText(text), func(character rune) bool { return !isAlphanumeric(character) })

	return strings.ReplaceAll(strings.Join(words, " "), "ё", "е")
}

// foldText lowercases text and replaces compatibility forms, such as full-width digits.
func foldText(text string) string {
	return strings.ToLower(norm.NFKC.String(text))
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}

// isBlank reports whether cell holds no value. People mark that with a dash or "n/a" too.
func isBlank(cell string) bool {
	return !strings.ContainsFunc(cell, isAlphanumeric) && !isOverflowMarker(cell) ||
		slices.Contains(blankPlaceholders, strings.TrimSpace(cell))
}

// isOverflowMarker recognizes the "#####" that stands for a value too wide for its column.
func isOverflowMarker(cell string) bool {
	return strings.HasPrefix(cell, "###") && strings.Trim(cell, "#") == ""
}

func hasFilledCell(cells []string) bool {
	return slices.ContainsFunc(cells, func(cell string) bool { return !isBlank(cell) })
}

func countFilledCells(cells []string) int {
	filledCount := 0

	for _, cell := range cells {
		if !isBlank(cell) {
			filledCount++
		}
	}

	return filledCount
}

// cleanCell trims cell, composes its accents and removes invisible characters. It keeps line breaks.
func cleanCell(cell string) string {
	// Normalization would dominate the time of a large import, and few cells need it.
	if !isPlainText(cell) {
		cell = colorCodePattern.ReplaceAllString(strings.ReplaceAll(cell, "\r\n", "\n"), "")
		cell = norm.NFC.String(strings.Map(cleanCharacter, cell))
	}

	cell = strings.TrimSpace(cell)

	// Exports write ="00417" to stop Excel from dropping the zeros.
	if quoted, isFormula := strings.CutPrefix(cell, `="`); isFormula {
		if text, rest, isClosed := strings.Cut(quoted, `"`); isClosed && rest == "" {
			return strings.TrimSpace(text)
		}
	}

	return cell
}

// isPlainText reports whether valid UTF-8 text has only printable ASCII, Cyrillic letters and common punctuation.
func isPlainText(text string) bool {
	for index := range len(text) {
		if isPlainByte[text[index]] {
			continue
		}

		if character, _ := utf8.DecodeRuneInString(text[index:]); !strings.ContainsRune("\n«»“”–—№₽", character) {
			return false
		}
	}

	return true
}

// isPlainByte lets isPlainText accept most characters without decoding them.
var isPlainByte = func() (table [256]bool) {
	for value := range table {
		isPrintableASCII := value >= ' ' && value <= '~'
		isContinuation := value >= 0x80 && value <= 0xBF
		startsCyrillicLetter := value == 0xD0 || value == 0xD1

		table[value] = isPrintableASCII || isContinuation || startsCyrillicLetter
	}

	return table
}()

func cleanCharacter(character rune) rune {
	const softHyphen, zeroWidthSpace, byteOrderMark = '\u00AD', '\u200B', '\uFEFF'

	switch {
	case character == '\n' || character == '\r':
		return '\n'
	case unicode.IsSpace(character):
		return ' '
	case character == softHyphen || character == zeroWidthSpace || character == byteOrderMark:
		return -1
	case unicode.In(character, unicode.Cc, unicode.Bidi_Control):
		return -1
	default:
		return character
	}
}

// cleanLine is cleanCell for text of one line.
func cleanLine(cell string) string {
	return collapseSpaces(cleanCell(cell))
}

func collapseSpaces(text string) string {
	if !strings.Contains(text, "\n") && !strings.Contains(text, "  ") {
		return text
	}

	return strings.Join(strings.Fields(text), " ")
}

func truncateValue(value string) string {
	if utf8.RuneCountInString(value) <= maxValueLength {
		return value
	}

	return string([]rune(value)[:maxValueLength]) + "…"
}
