package records

import (
	"context"
	"time"

	"pentad/server/internal/apperror"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
	"pentad/server/internal/updatemask"
)

// The server does not know a device's time zone, so "today" is the date in the zone where days start first.
var earliestTimeZone = time.FixedZone("UTC+14", 14*60*60)

var creditEntryFields = updatemask.Fields[model.CreditEntry]{
	"personId":       func(row, item *model.CreditEntry) { row.PersonID = item.PersonID },
	"courseId":       func(row, item *model.CreditEntry) { row.CourseID = item.CourseID },
	"title":          func(row, item *model.CreditEntry) { row.Title = item.Title },
	"kind":           func(row, item *model.CreditEntry) { row.Kind = item.Kind },
	"points":         func(row, item *model.CreditEntry) { row.Points = item.Points },
	"completedOn":    func(row, item *model.CreditEntry) { row.CompletedOn = item.CompletedOn },
	"certificateUri": func(row, item *model.CreditEntry) { row.CertificateURI = item.CertificateURI },
	"provider":       func(row, item *model.CreditEntry) { row.Provider = item.Provider },
	"documentNumber": func(row, item *model.CreditEntry) { row.DocumentNumber = item.DocumentNumber },
	"splitGroupId":   func(row, item *model.CreditEntry) { row.SplitGroupID = item.SplitGroupID },
}

// GetLatestDate returns the latest date that is today somewhere, and so the latest valid completedOn.
func (s *Service) GetLatestDate() model.Date {
	return model.NewDate(s.Now().In(earliestTimeZone))
}

// PutCredits creates or updates credit entries, and recomputes the status of the plan items for their courses.
func (s *Service) PutCredits(ctx context.Context, request idempotency.Request, upsert Upsert[model.CreditEntry]) error {
	return s.runWrite(ctx, request, func(w *accountWrite) error {
		changes, err := mergeItems(w, upsert, creditEntryFields)
		if err != nil {
			return err
		}

		if err := alignSplitGroups(w, upsert, changes); err != nil {
			return err
		}

		if err := checkCreditEntries(w, changes, s.GetLatestDate()); err != nil {
			return err
		}

		if err := saveChanges(w, changes); err != nil {
			return err
		}

		var affectedCourses []personCourse

		for _, change := range changes {
			affectedCourses = appendLinkedCourse(affectedCourses, change.row)

			if change.stored != nil {
				affectedCourses = appendLinkedCourse(affectedCourses, change.stored)
				w.trackFileChange(change.stored.CertificateURI, change.row.CertificateURI)
			}
		}

		return recomputePlanStatuses(w, affectedCourses)
	})
}

// DeleteCreditEntry deletes an entry, with its later parts, and returns its plan item to inProgress.
// A deleted or unknown id succeeds.
func (s *Service) DeleteCreditEntry(ctx context.Context, request idempotency.Request, id string) error {
	return s.runWrite(ctx, request, func(w *accountWrite) error {
		if err := deleteCreditEntries(w, "id", id); err != nil {
			return err
		}

		return deleteCreditEntries(w, "split_group_id", id)
	})
}

func deleteCreditEntries(w *accountWrite, column, value string) error {
	entries, err := deleteRows[model.CreditEntry](w, column, value)
	if err != nil {
		return err
	}

	var affectedCourses []personCourse

	for _, entry := range entries {
		affectedCourses = appendLinkedCourse(affectedCourses, &entry)
		w.trackFileChange(entry.CertificateURI, nil)
	}

	return recomputePlanStatuses(w, affectedCourses)
}

func checkCreditEntries(w *accountWrite, changes []change[model.CreditEntry], latestDate model.Date) error {
	for index, change := range changes {
		if err := apperror.CheckItemNotBlank(index, "title", change.row.Title); err != nil {
			return err
		}

		if change.row.CompletedOn > latestDate {
			return apperror.NewInvalidItem(index, "completedOn", "must not be in the future")
		}
	}

	getPersonID := func(entry *model.CreditEntry) string { return entry.PersonID }
	if err := checkPeople(w, "credit_entries", changes, getPersonID); err != nil {
		return err
	}

	if err := checkCourses(w, changes, func(entry *model.CreditEntry) *string { return entry.CourseID }); err != nil {
		return err
	}

	return checkNotRecorded(w, changes)
}

// checkNotRecorded rejects a course that another entry of the same person has, stored or in this write.
func checkNotRecorded(w *accountWrite, changes []change[model.CreditEntry]) error {
	var courses []personCourse

	for _, change := range changes {
		courses = appendLinkedCourse(courses, change.row)
	}

	entryIDs, err := findEntryIDs(w, courses)
	if err != nil {
		return err
	}

	for _, change := range changes {
		entry := change.row
		if entry.CourseID == nil {
			continue
		}

		course := personCourse{personID: entry.PersonID, courseID: *entry.CourseID}
		if entryID, exists := entryIDs[course]; exists && entryID != entry.ID {
			return apperror.New(apperror.AlreadyRecorded, "Already recorded")
		}

		entryIDs[course] = entry.ID
	}

	return nil
}
