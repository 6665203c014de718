package importfield

import (
	"regexp"
	"slices"
	"strings"

	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

var (
	parenthesesPattern = regexp.MustCompile(`\([^)]*\)`)
	allSpecialtyTerms  = []string{
		"all", "all specialties", "all specialities", "any", "any specialty",
		"все", "все специальности", "для всех специальностей", "любая", "любая специальность",
	}
)

// SpecialtyIndex finds specialties by the names that people write. It is not safe for concurrent use.
type SpecialtyIndex struct {
	byName     map[string][]model.Specialty
	byWordSet  map[string][]model.Specialty
	idsByQuery map[specialtyQuery][]string
}

type specialtyQuery struct {
	name  string
	level model.EducationLevel
}

// NewSpecialtyIndex indexes specialties by id and by both names, with and without the part in parentheses.
func NewSpecialtyIndex(specialties []model.Specialty) *SpecialtyIndex {
	index := &SpecialtyIndex{
		byName:     map[string][]model.Specialty{},
		byWordSet:  map[string][]model.Specialty{},
		idsByQuery: map[specialtyQuery][]string{},
	}

	for _, specialty := range specialties {
		names := []string{
			specialty.ID,
			specialty.Name, removeParentheses(specialty.Name),
			specialty.NameRu, removeParentheses(specialty.NameRu),
		}

		for _, name := range names {
			nameKey, wordSetKey := buildNameKey(name), buildWordSetKey(name)
			index.byName[nameKey] = append(index.byName[nameKey], specialty)
			index.byWordSet[wordSetKey] = append(index.byWordSet[wordSetKey], specialty)
		}
	}

	for _, term := range allSpecialtyTerms {
		index.byName[term] = specialties
	}

	return index
}

// FindIDs returns the sorted ids of the specialties at level that name can mean.
// Results are cached, because a long list repeats a few hundred names.
func (i *SpecialtyIndex) FindIDs(name string, level model.EducationLevel) []string {
	query := specialtyQuery{name: name, level: level}

	ids, isCached := i.idsByQuery[query]
	if !isCached {
		ids = i.searchIDs(name, level)
		i.idsByQuery[query] = ids
	}

	return ids
}

func (i *SpecialtyIndex) searchIDs(name string, level model.EducationLevel) []string {
	// "Фармация (среднее)" gives its own level.
	if levels := levelVocabulary.FindValues(parenthesesPattern.FindString(name)); len(levels) == 1 && level == AnyLevel {
		level = levels[0]
	}

	// The full name goes first: "Хирургия (детская)" is pediatric surgery, not surgery.
	for _, variant := range []string{name, removeParentheses(name)} {
		if ids := listIDsAtLevel(i.byName[buildNameKey(variant)], level); len(ids) > 0 {
			return ids
		}

		if ids := listIDsAtLevel(i.byWordSet[buildWordSetKey(variant)], level); len(ids) > 0 {
			return ids
		}
	}

	return nil
}

func listIDsAtLevel(specialties []model.Specialty, level model.EducationLevel) []string {
	var ids []string

	for _, specialty := range specialties {
		if level == AnyLevel || specialty.EducationLevel == level {
			ids = append(ids, specialty.ID)
		}
	}

	return MergeIDs(ids)
}

// MergeIDs returns the sorted union of lists.
func MergeIDs(lists ...[]string) []string {
	ids := slices.Concat(lists...)
	slices.Sort(ids)

	return slices.Compact(ids)
}

func removeParentheses(name string) string {
	return parenthesesPattern.ReplaceAllString(name, " ")
}

// buildNameKey drops case, punctuation and a numeric prefix such as "31.08.36".
func buildNameKey(name string) string {
	return strings.TrimLeft(spreadsheet.NormalizeTerm(name), "0123456789 ")
}

// buildWordSetKey also drops word order and conjunctions, so that "Детская стоматология" is "Стоматология детская".
func buildWordSetKey(name string) string {
	words := slices.DeleteFunc(strings.Fields(buildNameKey(name)), func(word string) bool {
		return word == "and" || word == "и"
	})
	slices.Sort(words)

	return strings.Join(words, " ")
}
