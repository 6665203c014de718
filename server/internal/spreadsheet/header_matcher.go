package spreadsheet

import "strings"

// maxLabelBytes bounds the cells that can name a field. A label is compared and quoted again for each row.
const maxLabelBytes = 1000

// matchRank orders the ways in which a label can match a field. Only a field's best matches are kept.
type matchRank int

const (
	rankNone matchRank = iota
	rankQualifiedFallback
	rankFallback
	rankQualifiedSynonym
	rankSynonym
	rankMapped
)

type headerMatch struct {
	fieldIndex int
	rank       matchRank
}

// headerMatcher finds the row that names a schema's fields.
type headerMatcher struct {
	schema       Schema
	options      Options
	matchesByKey map[string]headerMatch
}

func newHeaderMatcher(schema Schema, options Options) *headerMatcher {
	matcher := &headerMatcher{schema: schema, options: options, matchesByKey: map[string]headerMatch{}}

	for fieldIndex, field := range schema.Fields {
		if label, isMapped := options.Columns[field.Name]; isMapped {
			matcher.addLabels(headerMatch{fieldIndex, rankMapped}, label)

			continue
		}

		matcher.addLabels(headerMatch{fieldIndex, rankSynonym}, field.Name)
		matcher.addLabels(headerMatch{fieldIndex, rankSynonym}, field.Headers...)
		matcher.addLabels(headerMatch{fieldIndex, rankFallback}, field.FallbackHeaders...)
	}

	return matcher
}

func (m *headerMatcher) addLabels(match headerMatch, labels ...string) {
	for _, label := range labels {
		if key := buildHeaderKey(label); match.rank > m.matchesByKey[key].rank {
			m.matchesByKey[key] = match
		}
	}
}

// findHeader returns the record that matches the schema best, and the index of the record after it.
func (m *headerMatcher) findHeader(records [][]string) (best header, dataIndex int) {
	best = m.matchHeader(nil)

	for index, record := range records {
		if candidate := m.matchHeader(record); candidate.isBetterThan(best) {
			best, dataIndex = candidate, index+1
		}
	}

	for index := max(dataIndex-1, 1); index <= dataIndex && index < len(records); index++ {
		candidate := m.matchHeader(m.mergeHeaderRows(records[index-1], records[index]))
		if candidate.isSupersetOf(best) {
			return candidate, index + 1
		}
	}

	return best, dataIndex
}

// mergeHeaderRows flattens a header of two rows, in which "Дата" spans "начала" and "окончания".
func (m *headerMatcher) mergeHeaderRows(upper, lower []string) []string {
	labels := make([]string, max(len(upper), len(lower)))
	copy(labels, upper)

	group := ""

	for index, label := range lower {
		if !isBlank(labels[index]) {
			group = truncateValue(labels[index])
		}

		if isBlank(label) {
			continue
		}

		labels[index] = label
		if qualified := group + " " + label; m.matchesByKey[buildHeaderKey(qualified)].rank != rankNone {
			labels[index] = qualified
		}
	}

	return labels
}

func (m *headerMatcher) matchHeader(labels []string) header {
	result := header{labels: labels, columnsByField: make([][]int, len(m.schema.Fields))}
	bestRanks := make([]matchRank, len(m.schema.Fields))

	for columnIndex, label := range labels {
		match := m.matchLabel(label)
		bestRank := bestRanks[match.fieldIndex]

		if match.rank == rankNone || match.rank < bestRank {
			continue
		}

		if bestRank == rankNone {
			result.fieldCount++
		}

		if match.rank > bestRank {
			bestRanks[match.fieldIndex] = match.rank
			result.columnsByField[match.fieldIndex] = nil
		}

		result.columnsByField[match.fieldIndex] = append(result.columnsByField[match.fieldIndex], columnIndex)
	}

	result.missingFields = m.schema.listMissingFields(func(fieldName string) bool {
		return result.hasField(fieldName, m.schema, m.options)
	})

	return result
}

// matchLabel also accepts a label that is qualified with a unit, a hint or a number:
// "Стоимость, руб.", "Date (dd.mm.yyyy)", "Specialty 2".
func (m *headerMatcher) matchLabel(label string) headerMatch {
	if len(label) > maxLabelBytes {
		return headerMatch{}
	}

	if match, isKnown := m.matchesByKey[buildHeaderKey(label)]; isKnown {
		return match
	}

	if index := strings.IndexAny(label, "([,"); index >= 0 {
		label = label[:index]
	}

	match := m.matchesByKey[strings.TrimRight(buildHeaderKey(label), digits)]

	// "Title" outranks "Title (short)", but "Specialty" and "Specialty 2" are read together.
	if match.rank != rankNone && !m.schema.Fields[match.fieldIndex].Repeatable {
		match.rank--
	}

	return match
}

// buildHeaderKey makes "Start date", "start_date" and "startDate" equal.
func buildHeaderKey(label string) string {
	return strings.ReplaceAll(NormalizeTerm(label), " ", "")
}
