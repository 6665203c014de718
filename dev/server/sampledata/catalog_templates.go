package sampledata

import "pentad/server/internal/model"

// courseTemplate lists the choices for one course of every specialty.
type courseTemplate struct {
	// topicColumn is the column of topics.tsv that replaces {topic}.
	topicColumn  string
	titles       []string
	descriptions []string
	kind         model.CourseKind
	formats      []model.CourseFormat
	points       []int
	// The start is between firstStartDay and lastStartDay, counted from today.
	firstStartDay, lastStartDay int
	dayCount                    int
}

type courseProvider struct {
	name string
	city string
}

var (
	onlineOnly   = []model.CourseFormat{model.CourseFormatOnline}
	inPersonOnly = []model.CourseFormat{model.CourseFormatInPerson}
	onSite       = []model.CourseFormat{model.CourseFormatInPerson, model.CourseFormatMixed}
	anyFormat    = []model.CourseFormat{model.CourseFormatOnline, model.CourseFormatInPerson, model.CourseFormatMixed}
)

var courseTemplates = []courseTemplate{
	{
		topicColumn: "webinar", titles: []string{"{topic}"},
		kind: model.CourseKindEvent, formats: onlineOnly, points: []int{2, 3, 4},
		firstStartDay: 4, lastStartDay: 45, dayCount: 1,
		descriptions: []string{
			"A focused session on one question that comes up often in {specialty}: what the evidence " +
				"says, and what to do on Monday morning.",
			"Two speakers compare their approaches on three cases from everyday work in {specialty}, then take questions.",
			"A short lecture and a live discussion for people who work in {specialty}, with a one-page summary to keep.",
		},
	},
	{
		topicColumn: "workshop", titles: []string{"{topic}"},
		kind: model.CourseKindEvent, formats: inPersonOnly, points: []int{5, 6, 8},
		firstStartDay: 4, lastStartDay: 60, dayCount: 1,
		descriptions: []string{
			"“{topic}” is a practical day: a demonstration in the morning, then supervised work in small groups.",
			"A one-day workshop for specialists in {specialty}. Each exercise ends with feedback from an instructor.",
			"Bring a difficult case of your own. The day alternates short talks with practice, and " +
				"closes with a review of common mistakes in {specialty}.",
		},
	},
	{
		topicColumn: "short_program", titles: []string{"{topic}"},
		kind: model.CourseKindProgram, formats: anyFormat, points: []int{16, 18, 18, 24},
		firstStartDay: 5, lastStartDay: 75, dayCount: 4,
		descriptions: []string{
			"“{topic}” takes four days, from the underlying principles to worked examples and " +
				"documentation. It ends with a short test.",
			"A compact program for specialists in {specialty}, built on current guidelines and the " +
				"cases in which they are hardest to apply.",
			"Four modules, each with a lecture, a case and a checklist for daily work in {specialty}.",
		},
	},
	{
		topicColumn: "long_program", titles: []string{"{topic}"},
		kind: model.CourseKindProgram, formats: anyFormat, points: []int{36},
		firstStartDay: 76, lastStartDay: 120, dayCount: 6,
		descriptions: []string{
			"“{topic}” is a full week of lectures, seminars and case reviews led by the department of " +
				"{specialty}. Graduates receive a certificate of advanced training.",
			"An in-depth week for those with at least two years in {specialty}. Participants prepare " +
				"a project for their own workplace and defend it on the last day.",
		},
	},
	{
		titles: []string{"Annual {Specialty} Conference", "{Specialty} Forum", "New Directions in {Specialty}"},
		kind:   model.CourseKindEvent, formats: onSite, points: []int{10, 12},
		firstStartDay: 90, lastStartDay: 240, dayCount: 2,
		descriptions: []string{
			"Two days of plenary talks, round tables and posters on the year's main developments in {specialty}.",
			"Regional teams present their results and debate the open questions of {specialty}, with " +
				"a session for early-career colleagues.",
		},
	},
	{
		titles: []string{"{Specialty}: Advanced Training", "{Specialty}: Comprehensive Review"},
		kind:   model.CourseKindProgram, formats: onSite, points: []int{72, 144},
		firstStartDay: 125, lastStartDay: 270, dayCount: 26,
		descriptions: []string{
			"A systematic review of {specialty} for those approaching periodic accreditation, with " +
				"supervised practice and a final examination.",
		},
	},
	{
		titles: []string{"Current Standards in {Specialty}", "Case Studies in {Specialty}"},
		kind:   model.CourseKindProgram, formats: onlineOnly, points: []int{18, 36},
		firstStartDay: -40, lastStartDay: -5, dayCount: 90,
		descriptions: []string{
			"A self-paced tour of the guidelines and regulations that govern {specialty}, taught " +
				"through cases. Join on any day while it is open.",
		},
	},
	{
		titles: []string{"{Specialty}: The Year in Review", "{Specialty} Update", "Regional School of {Specialty}"},
		kind:   model.CourseKindEvent, formats: anyFormat, points: []int{6, 8},
		firstStartDay: -200, lastStartDay: -10, dayCount: 1,
		descriptions: []string{
			"The publications and rule changes that mattered most for {specialty} this year, each " +
				"summarized and discussed by a panel.",
		},
	},
}

var notesByFormat = map[model.CourseFormat][]string{
	model.CourseFormatOnline:   {"Recordings stay available for a month.", "All you need is a browser and a headset."},
	model.CourseFormatInPerson: {"Places are limited, so register early.", "Printed materials are included."},
	model.CourseFormatMixed:    {"Lectures are online; practice is on site.", "The second half is held on site."},
}

var providersByLevel = map[model.EducationLevel][]courseProvider{
	model.EducationLevelHigher: {
		{"Northern Institute of Postgraduate Medicine", "Kazan"},
		{"Neva Academy of Clinical Medicine", "Saint Petersburg"},
		{"Siberian Center for Medical Education", "Novosibirsk"},
		{"Capital Institute of Health Sciences", "Moscow"},
		{"Don Academy of Continuing Education", "Rostov-on-Don"},
		{"Ural School of Postgraduate Studies", "Yekaterinburg"},
		{"Pacific Medical Training Center", "Vladivostok"},
	},
	model.EducationLevelSecondary: {
		{"Volga College of Health Professions", "Samara"},
		{"Capital Center for Allied Health", "Moscow"},
		{"Kama Medical Training College", "Perm"},
		{"Baltic Simulation Center", "Kaliningrad"},
	},
}
