package sampledata

import (
	"fmt"
	"math/rand/v2"
	"strconv"
	"strings"
	"time"

	"pentad/server/internal/model"
)

const (
	catalogSeed     = 5
	firstCodeNumber = 2000
)

// courseGenerator fills courseTemplates. It is seeded, so every run gives the same catalog.
type courseGenerator struct {
	random     *rand.Rand
	today      time.Time
	codeNumber int
}

// generateCourses returns one course from each template for each specialty in topics.tsv.
func generateCourses(specialties []model.Specialty, today time.Time) ([]catalogRow, error) {
	topicRows, err := readCatalogFile("topics.tsv")
	if err != nil {
		return nil, err
	}

	specialtiesByID := map[string]model.Specialty{}
	for _, specialty := range specialties {
		specialtiesByID[specialty.ID] = specialty
	}

	generator := courseGenerator{random: rand.New(rand.NewPCG(catalogSeed, 0)), today: today, codeNumber: firstCodeNumber}

	var courses []catalogRow

	for _, topics := range topicRows {
		specialty, exists := specialtiesByID[topics["specialty"]]
		if !exists {
			return nil, fmt.Errorf("topics.tsv: unknown specialty %q", topics["specialty"])
		}

		for _, template := range courseTemplates {
			courses = append(courses, generator.buildCourse(template, specialty, topics[template.topicColumn]))
		}
	}

	return courses, nil
}

func (g *courseGenerator) buildCourse(template courseTemplate, specialty model.Specialty, topic string) catalogRow {
	g.codeNumber++

	specialtyName, _, _ := strings.Cut(specialty.Name, " (")
	placeholders := strings.NewReplacer(
		"{topic}", topic,
		"{Specialty}", specialtyName,
		"{specialty}", strings.ToLower(specialtyName),
	)
	provider := pickRandom(g.random, providersByLevel[specialty.EducationLevel])
	format := pickRandom(g.random, template.formats)
	points := pickRandom(g.random, template.points)
	description := pickRandom(g.random, template.descriptions) + " " + pickRandom(g.random, notesByFormat[format])

	course := catalogRow{
		"code":            fmt.Sprintf("%s-%d", strings.ToUpper(specialty.ID[:3]), g.codeNumber),
		"title":           placeholders.Replace(pickRandom(g.random, template.titles)),
		"description":     placeholders.Replace(description),
		"specialties":     specialty.ID,
		"education_level": string(specialty.EducationLevel),
		"kind":            string(template.kind),
		"format":          string(format),
		"points":          strconv.Itoa(points),
		"provider":        provider.name,
		"price":           g.buildPrice(template.kind, format, points),
	}

	if format != model.CourseFormatOnline {
		course["city"] = provider.city
	}

	startDay := template.firstStartDay + g.random.IntN(template.lastStartDay-template.firstStartDay+1)
	course.setDates(g.today.AddDate(0, 0, startDay), template.dayCount)

	return course
}

func (g *courseGenerator) buildPrice(kind model.CourseKind, format model.CourseFormat, points int) string {
	if kind == model.CourseKindEvent && format == model.CourseFormatOnline {
		return "Free"
	}

	rubles := points * pickRandom(g.random, []int{200, 250, 300})

	return fmt.Sprintf("%d,%03d ₽", rubles/1000, rubles%1000)
}

func pickRandom[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}
