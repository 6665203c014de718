package model

import (
	"time"

	"pentad/server/internal/apperror"
)

// Role decides which operations a user may call.
type Role string

// The roles.
const (
	RoleSpecialist Role = "specialist"
	RoleHR         Role = "hr"
	RoleConsultant Role = "consultant"
)

// Language is the language of the mail that a user receives.
type Language string

// The languages.
const (
	LanguageEnglish Language = "en"
	LanguageRussian Language = "ru"
)

// User is an account. A deleted user has an empty Email and remains only until erasure.
type User struct {
	ID        string `gorm:"primaryKey"`
	Email     string `gorm:"uniqueIndex:users_email_key,where:NOT is_deleted"`
	Role      Role
	Language  Language
	IsDeleted bool
	// LastChangeAt is the greatest UpdatedAt among the user's records.
	LastChangeAt time.Time
	// DigestSentAt is when a consultant was last emailed the count of open threads.
	DigestSentAt *time.Time
	CreatedAt    time.Time
}

// SignInAttempt holds an email's current code and its counters, until a sign-in succeeds.
type SignInAttempt struct {
	Email         string `gorm:"primaryKey"`
	CodeHash      []byte
	CodeExpiresAt time.Time
	// SendTimes lists when the recent codes were sent, oldest first.
	SendTimes    []time.Time `gorm:"serializer:json"`
	FailureCount int
	LockedUntil  time.Time
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
}

// AuthSession is one sign-in on one device. ExpiresAt is the expiry of its newest token.
type AuthSession struct {
	ID        string `gorm:"primaryKey"`
	UserID    string
	ExpiresAt time.Time
}

// IdempotencyKey is the outcome of a write. Rejection is nil if the write succeeded.
type IdempotencyKey struct {
	UserID    string          `gorm:"primaryKey"`
	ID        string          `gorm:"primaryKey"`
	Rejection *apperror.Error `gorm:"serializer:json"`
}

// ErasureRequest marks a deleted user whose rows and files the worker has yet to erase.
type ErasureRequest struct {
	UserID      string `gorm:"primaryKey"`
	RequestedAt time.Time
}
