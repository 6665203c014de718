package model

import "time"

// File describes an upload whose content is at FILE_DIRECTORY/<OwnerUserID>/<ID>.
type File struct {
	OwnerUserID string `gorm:"primaryKey"`
	ID          string `gorm:"primaryKey"`
	// PersonID is the person whose quota the file counts toward.
	PersonID    string
	ContentType string
	SizeBytes   int64
	CreatedAt   time.Time
}
