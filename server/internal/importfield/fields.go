// Package importfield reads the spreadsheet fields that the catalog and staff imports share.
package importfield

import (
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

// The limits of the same fields in openapi.yaml.
const (
	MaxTitleLength    = 500
	MaxProviderLength = 500
)

// The bounds of the same fields in openapi.yaml.
var (
	PointsBounds        = spreadsheet.Bounds{Minimum: 1, Maximum: 2000}
	YearlyTargetBounds  = spreadsheet.Bounds{Minimum: 1, Maximum: 1000}
	CycleTargetBounds   = spreadsheet.Bounds{Minimum: 1, Maximum: 5000}
	ProgramTargetBounds = spreadsheet.Bounds{Minimum: 0, Maximum: 5000}
)

// Fields that several schemas contain.
var (
	Title = spreadsheet.Field{
		Name: "title",
		Headers: []string{
			"course title", "course name", "program title", "program name", "event title", "event name", "activity title",
			"наименование", "название", "наименование программы", "название программы", "наименование курса",
			"название курса", "наименование цикла", "название цикла", "наименование мероприятия", "название мероприятия",
		},
		FallbackHeaders: []string{"name", "course", "program", "activity", "тема", "курс", "программа", "мероприятие"},
		Required:        true,
	}
	Kind = spreadsheet.Field{
		Name: "kind",
		Headers: []string{
			"type", "course type", "activity type", "тип", "вид", "тип программы", "вид программы", "тип мероприятия",
			"вид мероприятия",
		},
		FallbackHeaders: []string{"вид обучения", "тип обучения", "вид элемента"},
		Required:        true,
	}
	Points = spreadsheet.Field{
		Name: "points",
		Headers: []string{
			"credits", "credit points", "cme points", "cme credits", "зет", "з.е.", "баллы", "балл", "баллы нмо",
			"количество баллов", "кол-во баллов", "количество зет", "кол-во зет", "кредиты",
		},
		FallbackHeaders: []string{"hours", "часы", "количество часов", "кол-во часов", "объем", "трудоемкость"},
		Required:        true,
	}
	Provider = spreadsheet.Field{
		Name: "provider",
		Headers: []string{
			"provider name", "organizer", "organiser", "провайдер", "организатор", "образовательная организация",
		},
		FallbackHeaders: []string{
			"organization", "organisation", "institution", "организация", "учреждение",
			"наименование организации",
		},
	}
	EducationLevel = spreadsheet.Field{
		Name:            "education_level",
		Headers:         []string{"level of education", "уровень образования"},
		FallbackHeaders: []string{"level", "education", "уровень", "образование"},
	}
	YearlyTarget = spreadsheet.Field{
		Name: "yearly_target",
		Headers: []string{
			"annual target", "points per year", "цель на год", "годовая цель", "норма на год", "норма в год",
			"годовая норма", "баллов в год", "зет в год",
		},
	}
	CycleTarget = spreadsheet.Field{
		Name: "cycle_target",
		Headers: []string{
			"points per cycle", "цель на цикл", "цель цикла", "норма на цикл", "норма за цикл", "баллов за цикл",
			"зет за цикл",
		},
	}
)

var kindVocabulary = spreadsheet.NewVocabulary(map[model.CourseKind][]string{
	model.CourseKindProgram: {
		"program", "programme", "course", "программа", "курс", "курсы", "цикл", "дпп", "пк", "повышение квалификации",
		"переподготовка", "усовершенствование", "стажировка",
	},
	model.CourseKindEvent: {
		"event", "conference", "congress", "seminar", "webinar", "workshop", "symposium", "lecture", "мероприятие",
		"конференция", "конгресс", "съезд", "форум", "семинар", "вебинар", "симпозиум", "лекция", "школа", "мастер-класс",
		"иом", "интерактивный образовательный модуль",
	},
})

var levelVocabulary = spreadsheet.NewVocabulary(map[model.EducationLevel][]string{
	model.EducationLevelHigher:    {"higher", "university", "высшее", "высший", "высшим", "во", "впо"},
	model.EducationLevelSecondary: {"secondary", "vocational", "среднее", "средний", "средним", "средне", "спо"},
	AnyLevel:                      {"any", "all", "both", "любое", "любой", "все"},
})

// AnyLevel is the level of a row that gives no level, or both.
const AnyLevel model.EducationLevel = ""

// ReadKind reads the Kind field.
func ReadKind(row *spreadsheet.Row) model.CourseKind {
	kinds := kindVocabulary.ReadValues(row, Kind.Name)
	if len(kinds) == 1 {
		return kinds[0]
	}

	if row.HasValue(Kind.Name) {
		row.AddError(Kind.Name, spreadsheet.CodeUnknownValue, "kind must be program or event")
	}

	return ""
}

// ReadEducationLevel reads the EducationLevel field.
func ReadEducationLevel(row *spreadsheet.Row) model.EducationLevel {
	levels := levelVocabulary.ReadValues(row, EducationLevel.Name)
	if len(levels) == 1 {
		return levels[0]
	}

	if len(levels) == 0 && row.HasValue(EducationLevel.Name) {
		row.AddError(EducationLevel.Name, spreadsheet.CodeUnknownValue, "education_level must be higher or secondary")
	}

	return AnyLevel
}

// ReadTarget reads an optional target. It returns nil for a blank cell.
func ReadTarget(row *spreadsheet.Row, fieldName string, bounds spreadsheet.Bounds) *int {
	target, ok := row.ReadInteger(fieldName, bounds)
	if !ok {
		return nil
	}

	return &target
}
