package spreadsheet

import (
	"slices"
	"strings"
)

// negations reverse a term's meaning, as in "без ДОТ" and "not online".
var negations = []string{"без", "не", "no", "non", "not", "without"}

// Vocabulary maps the terms that people write to the values of an enumeration.
type Vocabulary[Value comparable] struct {
	valuesByTerm map[string]Value
	maxWordCount int
}

// NewVocabulary builds a Vocabulary from the terms for each value.
func NewVocabulary[Value comparable](termsByValue map[Value][]string) Vocabulary[Value] {
	vocabulary := Vocabulary[Value]{valuesByTerm: map[string]Value{}}

	for value, terms := range termsByValue {
		for _, term := range terms {
			normalized := NormalizeTerm(term)
			vocabulary.valuesByTerm[normalized] = value
			vocabulary.maxWordCount = max(vocabulary.maxWordCount, len(strings.Fields(normalized)))
		}
	}

	return vocabulary
}

// FindValues returns the distinct values whose terms occur in text before any negation. It matches
// whole words and prefers the longest term, so neither "заочная" nor "очно-заочная" is "очная".
func (v Vocabulary[Value]) FindValues(text string) []Value {
	return v.matchWords(strings.Fields(NormalizeTerm(text)))
}

// ReadValues is FindValues for a field of row.
func (v Vocabulary[Value]) ReadValues(row *Row, fieldName string) []Value {
	cell := row.Cell(fieldName)

	words, isCached := row.table.wordsByCell[cell]
	if !isCached {
		words = strings.Fields(NormalizeTerm(cell))
		row.table.wordsByCell[cell] = words
	}

	return v.matchWords(words)
}

func (v Vocabulary[Value]) matchWords(words []string) []Value {
	var values []Value

	for len(words) > 0 && !slices.Contains(negations, words[0]) {
		value, wordCount := v.matchLongestTerm(words)
		if wordCount > 0 && !slices.Contains(values, value) {
			values = append(values, value)
		}

		words = words[max(wordCount, 1):]
	}

	return values
}

func (v Vocabulary[Value]) matchLongestTerm(words []string) (value Value, wordCount int) {
	for wordCount = min(v.maxWordCount, len(words)); wordCount > 0; wordCount-- {
		if value, isKnown := v.valuesByTerm[strings.Join(words[:wordCount], " ")]; isKnown {
			return value, wordCount
		}
	}

	return value, 0
}
