package catalogimport

import (
	"pentad/server/internal/importfield"
	"pentad/server/internal/model"
	"pentad/server/internal/spreadsheet"
)

const (
	fieldCode            = "code"
	fieldDescription     = "description"
	fieldSpecialties     = "specialties"
	fieldFormat          = "format"
	fieldStartDate       = "start_date"
	fieldEndDate         = "end_date"
	fieldCity            = "city"
	fieldPrice           = "price"
	fieldRegistrationURL = "registration_url"
)

// The limits of Course in openapi.yaml.
const (
	maxCodeLength        = 100
	maxDescriptionLength = 20_000
	maxCityLength        = 200
	maxPriceLength       = 200
	maxURLLength         = 2000
)

var courseSchema = spreadsheet.Schema{
	MaxRows:          100_000,
	MaxBytes:         300 << 20,
	MaxUnzippedBytes: 1000 << 20,
	IsTrusted:        true,
	Fields: []spreadsheet.Field{
		{
			Name: fieldCode,
			Headers: []string{
				"course code", "program code", "activity code", "код", "шифр", "код программы", "код курса", "код цикла",
				"код мероприятия", "шифр программы",
			},
			FallbackHeaders: []string{"id", "course id", "program id", "activity id", "идентификатор", "номер программы"},
			Required:        true,
			Identifier:      true,
		},
		importfield.Title,
		{
			Name:            fieldDescription,
			Headers:         []string{"course description", "описание", "описание программы"},
			FallbackHeaders: []string{"summary", "about", "аннотация", "краткое описание", "содержание"},
		},
		{
			Name: fieldSpecialties,
			Headers: []string{
				"specialty", "speciality", "specialities", "specialty ids", "main specialty", "primary specialty",
				"additional specialties", "other specialties", "специальность", "специальности", "основная специальность",
				"основные специальности", "дополнительная специальность", "дополнительные специальности",
				"доп. специальности", "смежные специальности",
			},
			FallbackHeaders: []string{"target audience", "целевая аудитория"},
			Required:        true,
			Repeatable:      true,
		},
		importfield.EducationLevel,
		importfield.Kind,
		{
			Name: fieldFormat,
			Headers: []string{
				"delivery format", "формат", "форма обучения", "формат обучения", "форма проведения",
				"формат проведения",
			},
			FallbackHeaders: []string{"delivery", "mode", "форма"},
			Required:        true,
		},
		importfield.Points,
		{
			Name: fieldStartDate,
			Headers: []string{
				"start", "starts", "date from", "дата начала", "начало", "начало обучения", "дата начала обучения",
			},
			FallbackHeaders: []string{
				"date", "dates", "дата", "даты", "дата проведения", "даты проведения", "сроки", "сроки проведения",
				"сроки обучения", "период обучения",
			},
			Required: true,
		},
		{
			Name: fieldEndDate,
			Headers: []string{
				"end", "ends", "date to", "finish date", "дата окончания", "окончание", "конец", "дата завершения",
				"окончание обучения", "дата окончания обучения",
			},
		},
		importfield.Provider,
		{Name: fieldCity, Headers: []string{"город"}, FallbackHeaders: []string{"location", "место проведения"}},
		{Name: fieldPrice, Headers: []string{"price text", "cost", "fee", "цена", "стоимость", "стоимость обучения"}},
		{
			Name:            fieldRegistrationURL,
			Headers:         []string{"registration link", "ссылка на регистрацию", "ссылка для регистрации"},
			FallbackHeaders: []string{"url", "link", "website", "ссылка", "сайт"},
		},
	},
}

var formatVocabulary = spreadsheet.NewVocabulary(map[model.CourseFormat][]string{
	model.CourseFormatOnline: {
		"online", "on-line", "remote", "distance", "virtual", "e-learning", "webinar", "онлайн", "он-лайн",
		"заочная", "заочно", "заочное", "заочный", "дистанционная", "дистанционно", "дистанционное",
		"дистанционный", "дистанционных", "дот", "вебинар",
	},
	model.CourseFormatInPerson: {
		"inPerson", "in person", "face to face", "on-site", "onsite", "offline", "classroom", "очная",
		"очно", "очное", "очный", "офлайн", "оффлайн", "аудиторная", "аудиторное",
	},
	model.CourseFormatMixed: {
		"mixed", "blended", "hybrid", "смешанная", "смешанное", "смешанный", "гибридная", "гибридное", "гибридный", "гибрид",
	},
})
