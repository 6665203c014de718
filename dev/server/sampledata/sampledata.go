// Package sampledata seeds the test logins and what they see. Every date is relative to today,
// and every record goes through the real services.
package sampledata

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"pentad/server/internal/app"
	"pentad/server/internal/model"
)

// Login is an account that the preview signs in to with one tap.
type Login struct {
	Label string     `json:"label"`
	Email string     `json:"email"`
	Role  model.Role `json:"-"`
}

var (
	specialistLogin = Login{Label: "Specialist", Email: "specialist@pentad.example", Role: model.RoleSpecialist}
	hrLogin         = Login{Label: "HR", Email: "hr@pentad.example", Role: model.RoleHR}
	consultantLogin = Login{Label: "Consultant", Email: "consultant@pentad.example", Role: model.RoleConsultant}
)

// Logins lists the test logins.
var Logins = []Login{specialistLogin, hrLogin, consultantLogin}

// seeder holds what the seeding steps share.
type seeder struct {
	app *app.App
	db  *gorm.DB
	now time.Time
	// userIDs holds the id of the test login of each role.
	userIDs map[model.Role]string
	// upcomingCourses holds the active courses that start after today, earliest first.
	upcomingCourses []model.Course
}

// SeedIfEmpty writes the sample data, unless the database has a user.
func SeedIfEmpty(ctx context.Context, server *app.App, db *gorm.DB, now time.Time) error {
	var userCount int64

	if err := db.WithContext(ctx).Model(&model.User{}).Count(&userCount).Error; err != nil {
		return fmt.Errorf("count users: %w", err)
	}

	if userCount > 0 {
		return nil
	}

	s := &seeder{app: server, db: db, now: now, userIDs: map[model.Role]string{}}

	steps := []func(context.Context) error{
		s.seedCatalog,
		s.seedLogins,
		s.seedSpecialist,
		s.seedCertificates,
		s.seedStaff,
		s.seedArticles,
		s.seedThreads,
	}

	for _, step := range steps {
		if err := step(ctx); err != nil {
			return err
		}
	}

	return nil
}

func (s *seeder) seedCatalog(ctx context.Context) error {
	if err := ImportCatalog(ctx, s.db, s.now); err != nil {
		return err
	}

	return s.db.WithContext(ctx).
		Where("status = ? AND start_date > ?", model.CourseStatusActive, model.NewDate(s.now)).
		Order("start_date, code").
		Find(&s.upcomingCourses).Error
}

func (s *seeder) seedLogins(ctx context.Context) error {
	for _, login := range Logins {
		user, err := s.app.Accounts.SetRole(ctx, login.Email, login.Role)
		if err != nil {
			return fmt.Errorf("create %s: %w", login.Email, err)
		}

		s.userIDs[login.Role] = user.ID
	}

	return nil
}

// findUpcomingCourse returns the specialty's earliest upcoming course of kind.
func (s *seeder) findUpcomingCourse(specialtyID string, kind model.CourseKind) (model.Course, bool) {
	for _, course := range s.upcomingCourses {
		if course.Kind == kind && slices.Contains(course.SpecialtyIDs, specialtyID) {
			return course, true
		}
	}

	return model.Course{}, false
}
