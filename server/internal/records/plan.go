package records

import (
	"context"

	"github.com/google/uuid"

	"pentad/server/internal/apperror"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
	"pentad/server/internal/updatemask"
)

var planItemFields = updatemask.Fields[model.PlanItem]{
	"position": func(row, item *model.PlanItem) { row.Position = item.Position },
	"status":   func(row, item *model.PlanItem) { row.Status = item.Status },
}

// DerivePlanItemID returns the UUIDv5 of courseID in the namespace personID, which must be a UUID.
// Two devices that plan the same course thus create the same item.
func DerivePlanItemID(personID, courseID string) string {
	return uuid.NewSHA1(uuid.MustParse(personID), []byte(courseID)).String()
}

// PutPlanItems creates or updates plan items. The status done follows the credit entries, whatever an item says.
func (s *Service) PutPlanItems(ctx context.Context, request idempotency.Request, upsert Upsert[model.PlanItem]) error {
	return s.runWrite(ctx, request, func(w *accountWrite) error {
		for index, item := range upsert.Items {
			if item.ID != DerivePlanItemID(item.PersonID, item.CourseID) {
				return apperror.NewInvalidItem(index, "id", "must be the UUIDv5 of personId and courseId")
			}
		}

		changes, err := mergeItems(w, upsert, planItemFields)
		if err != nil {
			return err
		}

		getPersonID := func(item *model.PlanItem) string { return item.PersonID }
		if err := checkPeople(w, "plan_items", changes, getPersonID); err != nil {
			return err
		}

		if err := checkCourses(w, changes, func(item *model.PlanItem) *string { return &item.CourseID }); err != nil {
			return err
		}

		return savePlanItems(w, changes)
	})
}

// DeletePlanItem deletes an item permanently, so its course cannot be planned again for that person.
// The status dropped is the removal that can be undone. A deleted or unknown id succeeds.
func (s *Service) DeletePlanItem(ctx context.Context, request idempotency.Request, id string) error {
	return s.runWrite(ctx, request, func(w *accountWrite) error {
		_, err := deleteRows[model.PlanItem](w, "id", id)

		return err
	})
}
