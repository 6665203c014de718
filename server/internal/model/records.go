package model

import "time"

// Record holds the columns that every row of an account's change feeds has.
type Record struct {
	OwnerUserID string `gorm:"primaryKey"`
	ID          string `gorm:"primaryKey"`
	IsDeleted   bool
	CreatedAt   time.Time
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
}

// FeedEntry implements changefeed.Row.
func (r Record) FeedEntry() FeedEntry {
	return FeedEntry{ID: r.ID, UpdatedAt: r.UpdatedAt, IsDeleted: r.IsDeleted}
}

// Base gives generic code access to the embedded Record.
func (r *Record) Base() *Record {
	return r
}

// Person is a specialist whose points are tracked: the user, or one of an HR user's staff.
// A stored person has all three targets; nil in a write selects the default.
type Person struct {
	Record
	DisplayLabel   string
	SpecialtyID    string
	EducationLevel EducationLevel
	CycleStart     Date
	YearlyTarget   *int
	CycleTarget    *int
	ProgramTarget  *int
	Department     string
	EmployeeNumber string
	PreviousCycles []PreviousCycle `gorm:"serializer:json"`
}

// PreviousCycle is a finished accreditation cycle. EndDate is its last day.
type PreviousCycle struct {
	StartDate    Date `json:"startDate"`
	EndDate      Date `json:"endDate"`
	YearlyTarget int  `json:"yearlyTarget"`
	CycleTarget  int  `json:"cycleTarget"`
}

// CreditEntry is completed training and the points that it gave.
type CreditEntry struct {
	Record
	PersonID       string
	CourseID       *string
	Title          string
	Kind           CourseKind
	Points         int
	CompletedOn    Date
	CertificateURI *string
	Provider       string
	DocumentNumber string
	// SplitGroupID is set on the parts of a credit of over 50 points. It is the ID of the first part.
	SplitGroupID *string
}

// PlanItemStatus is the progress of a planned course.
type PlanItemStatus string

// The plan item statuses.
const (
	PlanItemStatusPlanned    PlanItemStatus = "planned"
	PlanItemStatusInProgress PlanItemStatus = "inProgress"
	PlanItemStatusDone       PlanItemStatus = "done"
	PlanItemStatusDropped    PlanItemStatus = "dropped"
)

// PlanItem is a course in a person's plan.
type PlanItem struct {
	Record
	PersonID string
	CourseID string
	Position int
	Status   PlanItemStatus
}

// ReminderType is what a reminder is about.
type ReminderType string

// The reminder types.
const (
	ReminderTypePoints         ReminderType = "points"
	ReminderTypeBreak          ReminderType = "break"
	ReminderTypePeriodicStudy  ReminderType = "periodicStudy"
	ReminderTypeUpcomingCourse ReminderType = "upcomingCourse"
)

// Reminder is a rule from which a device schedules local notifications.
type Reminder struct {
	Record
	PersonID string
	Type     ReminderType
	Rule     string
	CourseID *string
	Enabled  bool
}

// EducationKind is the kind of document that an education record describes.
type EducationKind string

// The education kinds.
const (
	EducationKindDiploma       EducationKind = "diploma"
	EducationKindCertification EducationKind = "certification"
	EducationKindRetraining    EducationKind = "retraining"
)

// EducationRecord is a diploma, certification or retraining of a person.
type EducationRecord struct {
	Record
	PersonID       string
	Kind           EducationKind
	Title          string
	IssuedOn       Date
	ScanURI        *string
	Institution    string
	DocumentNumber string
}
