package model

import "time"

// EducationLevel is the level of professional education that a specialty belongs to.
type EducationLevel string

// The education levels.
const (
	EducationLevelSecondary EducationLevel = "secondary"
	EducationLevelHigher    EducationLevel = "higher"
)

// CourseKind separates training programs from educational events.
type CourseKind string

// The course kinds.
const (
	CourseKindProgram CourseKind = "program"
	CourseKindEvent   CourseKind = "event"
)

// CourseFormat is how a course is attended.
type CourseFormat string

// The course formats.
const (
	CourseFormatOnline   CourseFormat = "online"
	CourseFormatInPerson CourseFormat = "inPerson"
	CourseFormatMixed    CourseFormat = "mixed"
)

// CourseStatus says whether a course is on the current official list.
type CourseStatus string

// The course statuses.
const (
	CourseStatusActive   CourseStatus = "active"
	CourseStatusArchived CourseStatus = "archived"
)

// CatalogClock is the single row that writers of courses and articles lock.
type CatalogClock struct {
	ID int `gorm:"primaryKey"`
	// LastChangeAt is the greatest UpdatedAt among courses and articles.
	LastChangeAt time.Time
}

// Specialty is a medical or pharmaceutical specialty. A nil target means the default.
type Specialty struct {
	ID             string `gorm:"primaryKey"`
	EducationLevel EducationLevel
	Name           string
	NameRu         string
	YearlyTarget   *int
	CycleTarget    *int
}

// Course is one run of a program or event. It is archived, never deleted.
type Course struct {
	ID              string `gorm:"primaryKey"`
	Code            string
	Title           string
	Description     string
	SpecialtyIDs    []string `gorm:"column:specialty_ids;serializer:json"`
	Kind            CourseKind
	Format          CourseFormat
	Points          int
	StartDate       Date
	EndDate         Date
	Provider        string
	City            string
	PriceText       string
	RegistrationURL string
	Status          CourseStatus
	// IsArchivedByEditor keeps the course archived when an import lists it.
	IsArchivedByEditor bool
	UpdatedAt          time.Time `gorm:"autoUpdateTime:false"`
}

// FeedEntry implements changefeed.Row.
func (c Course) FeedEntry() FeedEntry {
	return FeedEntry{ID: c.ID, UpdatedAt: c.UpdatedAt}
}
