// Package catalog reads the specialties and the course feed.
package catalog

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"pentad/server/internal/changefeed"
	"pentad/server/internal/model"
)

// Service implements the catalog's read operations.
type Service struct {
	DB *gorm.DB
}

// ListSpecialties returns every specialty, ordered by id.
func (s *Service) ListSpecialties(ctx context.Context) ([]model.Specialty, error) {
	var specialties []model.Specialty

	if err := s.DB.WithContext(ctx).Order("id").Find(&specialties).Error; err != nil {
		return nil, fmt.Errorf("list specialties: %w", err)
	}

	return specialties, nil
}

// ListCourses returns a page of the course feed, archived courses included.
func (s *Service) ListCourses(ctx context.Context, query changefeed.Query) (changefeed.Page[model.Course], error) {
	return changefeed.ReadPage[model.Course](s.DB.WithContext(ctx), query)
}

// CountCourses returns the number of courses that a first download receives.
func (s *Service) CountCourses(ctx context.Context) (int, error) {
	var courseCount int64

	if err := s.DB.WithContext(ctx).Model(&model.Course{}).Count(&courseCount).Error; err != nil {
		return 0, fmt.Errorf("count courses: %w", err)
	}

	return int(courseCount), nil
}
