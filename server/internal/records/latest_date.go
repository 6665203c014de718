package records

import "pentad/server/internal/model"

// GetLatestDate returns the latest date that is today somewhere, and so the latest valid completedOn.
func (s *Service) GetLatestDate() model.Date {
	return model.NewDate(s.Now().In(earliestTimeZone))
}
