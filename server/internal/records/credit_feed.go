package records

import (
	"context"

	"gorm.io/gorm"

	"pentad/server/internal/changefeed"
	"pentad/server/internal/model"
)

// ReadCreditPage is ReadPage for credit entries, the largest collection.
// It scans the rows itself, because GORM's mapping by reflection is the largest cost of this request.
func (s *Service) ReadCreditPage(
	ctx context.Context, userID string, query changefeed.Query,
) (changefeed.Page[*model.CreditEntry], error) {
	scope := s.DB.WithContext(ctx).Table("credit_entries").Where("owner_user_id = ?", userID)

	return changefeed.ReadPageWith(scope, query, func(page *gorm.DB) ([]*model.CreditEntry, error) {
		return scanCreditEntries(page, userID)
	})
}

func scanCreditEntries(query *gorm.DB, userID string) ([]*model.CreditEntry, error) {
	rows, err := query.Select(`
		id, is_deleted, created_at, updated_at,
		person_id, course_id, title, kind, points, completed_on,
		certificate_uri, provider, document_number, split_group_id`).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var entries []*model.CreditEntry

	for rows.Next() {
		entry := &model.CreditEntry{Record: model.Record{OwnerUserID: userID}}

		err := rows.Scan(
			&entry.ID, &entry.IsDeleted, &entry.CreatedAt, &entry.UpdatedAt,
			&entry.PersonID, &entry.CourseID, &entry.Title, &entry.Kind, &entry.Points, &entry.CompletedOn,
			&entry.CertificateURI, &entry.Provider, &entry.DocumentNumber, &entry.SplitGroupID,
		)
		if err != nil {
			return nil, err
		}

		entries = append(entries, entry)
	}

	return entries, rows.Err()
}
