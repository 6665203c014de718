package records

import (
	"cmp"
	"context"
	"fmt"

	"pentad/server/internal/apperror"
	"pentad/server/internal/idempotency"
	"pentad/server/internal/model"
	"pentad/server/internal/updatemask"
)

const (
	defaultYearlyTarget  = 50
	defaultCycleTarget   = 250
	defaultProgramTarget = 72
)

var personLimits = map[model.Role]int{model.RoleSpecialist: 1, model.RoleHR: 200}

var personFields = updatemask.Fields[model.Person]{
	"displayLabel":   func(row, item *model.Person) { row.DisplayLabel = item.DisplayLabel },
	"specialtyId":    func(row, item *model.Person) { row.SpecialtyID = item.SpecialtyID },
	"educationLevel": func(row, item *model.Person) { row.EducationLevel = item.EducationLevel },
	"cycleStart":     func(row, item *model.Person) { row.CycleStart = item.CycleStart },
	"yearlyTarget":   func(row, item *model.Person) { row.YearlyTarget = item.YearlyTarget },
	"cycleTarget":    func(row, item *model.Person) { row.CycleTarget = item.CycleTarget },
	"programTarget":  func(row, item *model.Person) { row.ProgramTarget = item.ProgramTarget },
	"department":     func(row, item *model.Person) { row.Department = item.Department },
	"employeeNumber": func(row, item *model.Person) { row.EmployeeNumber = item.EmployeeNumber },
	"previousCycles": func(row, item *model.Person) { row.PreviousCycles = item.PreviousCycles },
}

// PutPeople creates or updates people.
func (s *Service) PutPeople(ctx context.Context, request idempotency.Request, upsert Upsert[model.Person]) error {
	return s.runWrite(ctx, request, func(w *accountWrite) error {
		changes, err := mergeItems(w, upsert, personFields)
		if err != nil {
			return err
		}

		specialties, err := findSpecialties(w, changes)
		if err != nil {
			return err
		}

		for index, change := range changes {
			if err := validatePerson(index, change.row, specialties); err != nil {
				return err
			}

			applyPersonDefaults(change.row, specialties[change.row.SpecialtyID])
		}

		if err := checkPersonLimit(w, changes); err != nil {
			return err
		}

		return saveChanges(w, changes)
	})
}

// DeletePerson deletes a person and all of their records. A deleted or unknown id succeeds.
func (s *Service) DeletePerson(ctx context.Context, request idempotency.Request, id string) error {
	return s.runWrite(ctx, request, func(w *accountWrite) error {
		if _, err := deleteRows[model.PlanItem](w, "person_id", id); err != nil {
			return err
		}

		if _, err := deleteRows[model.Reminder](w, "person_id", id); err != nil {
			return err
		}

		if err := deleteCreditEntries(w, "person_id", id); err != nil {
			return err
		}

		if err := deleteEducationRecords(w, "person_id", id); err != nil {
			return err
		}

		_, err := deleteRows[model.Person](w, "id", id)

		return err
	})
}

func findSpecialties(w *accountWrite, changes []change[model.Person]) (map[string]model.Specialty, error) {
	ids := make([]string, len(changes))
	for index, change := range changes {
		ids[index] = change.row.SpecialtyID
	}

	var specialties []model.Specialty

	if err := w.tx.Where("id IN ?", ids).Find(&specialties).Error; err != nil {
		return nil, fmt.Errorf("find specialties: %w", err)
	}

	specialtiesByID := make(map[string]model.Specialty, len(specialties))
	for _, specialty := range specialties {
		specialtiesByID[specialty.ID] = specialty
	}

	return specialtiesByID, nil
}

func validatePerson(index int, person *model.Person, specialties map[string]model.Specialty) error {
	specialty, exists := specialties[person.SpecialtyID]
	if !exists {
		return apperror.NewInvalidItem(index, "specialtyId", "names no specialty")
	}

	if person.EducationLevel != specialty.EducationLevel {
		return apperror.NewInvalidItem(index, "specialtyId", "belongs to the other educationLevel")
	}

	for _, cycle := range person.PreviousCycles {
		if cycle.EndDate < cycle.StartDate {
			return apperror.NewInvalidItem(index, "previousCycles", "endDate must not be before startDate")
		}
	}

	return apperror.CheckItemNotBlank(index, "displayLabel", person.DisplayLabel)
}

func applyPersonDefaults(person *model.Person, specialty model.Specialty) {
	person.YearlyTarget = cmp.Or(person.YearlyTarget, specialty.YearlyTarget, new(defaultYearlyTarget))
	person.CycleTarget = cmp.Or(person.CycleTarget, specialty.CycleTarget, new(defaultCycleTarget))
	person.ProgramTarget = cmp.Or(person.ProgramTarget, new(defaultProgramTarget))

	if person.PreviousCycles == nil {
		person.PreviousCycles = []model.PreviousCycle{}
	}
}

func checkPersonLimit(w *accountWrite, changes []change[model.Person]) error {
	var personCount int64

	if err := w.queryLive().Model(&model.Person{}).Count(&personCount).Error; err != nil {
		return fmt.Errorf("count people: %w", err)
	}

	for _, change := range changes {
		if change.stored == nil {
			personCount++
		}
	}

	if limit := personLimits[w.ownerRole]; int(personCount) > limit {
		return apperror.New(apperror.PersonLimitReached, "the person limit of role %s is %d", w.ownerRole, limit)
	}

	return nil
}
