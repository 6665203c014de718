package records

import (
	"context"

	"pentad/server/internal/apperror"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
	"pentad/server/internal/updatemask"
)

var educationRecordFields = updatemask.Fields[model.EducationRecord]{
	"personId":       func(row, item *model.EducationRecord) { row.PersonID = item.PersonID },
	"kind":           func(row, item *model.EducationRecord) { row.Kind = item.Kind },
	"title":          func(row, item *model.EducationRecord) { row.Title = item.Title },
	"issuedOn":       func(row, item *model.EducationRecord) { row.IssuedOn = item.IssuedOn },
	"scanUri":        func(row, item *model.EducationRecord) { row.ScanURI = item.ScanURI },
	"institution":    func(row, item *model.EducationRecord) { row.Institution = item.Institution },
	"documentNumber": func(row, item *model.EducationRecord) { row.DocumentNumber = item.DocumentNumber },
}

// PutEducationRecords creates or updates education records.
func (s *Service) PutEducationRecords(
	ctx context.Context, request idempotency.Request, upsert Upsert[model.EducationRecord],
) error {
	return s.runWrite(ctx, request, func(w *accountWrite) error {
		changes, err := mergeItems(w, upsert, educationRecordFields)
		if err != nil {
			return err
		}

		for index, change := range changes {
			if err := apperror.CheckItemNotBlank(index, "title", change.row.Title); err != nil {
				return err
			}

			if change.stored != nil {
				w.trackFileChange(change.stored.ScanURI, change.row.ScanURI)
			}
		}

		getPersonID := func(record *model.EducationRecord) string { return record.PersonID }
		if err := checkPeople(w, "education_records", changes, getPersonID); err != nil {
			return err
		}

		return saveChanges(w, changes)
	})
}

// DeleteEducationRecord deletes an education record. A deleted or unknown id succeeds.
func (s *Service) DeleteEducationRecord(ctx context.Context, request idempotency.Request, id string) error {
	return s.runWrite(ctx, request, func(w *accountWrite) error {
		return deleteEducationRecords(w, "id", id)
	})
}

func deleteEducationRecords(w *accountWrite, column, value string) error {
	educationRecords, err := deleteRows[model.EducationRecord](w, column, value)
	if err != nil {
		return err
	}

	for _, record := range educationRecords {
		w.trackFileChange(record.ScanURI, nil)
	}

	return nil
}
