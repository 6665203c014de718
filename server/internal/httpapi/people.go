package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/model"
	"pentad/server/internal/records"
)

func (h *handler) ListPeople(
	ctx context.Context, request api.ListPeopleRequestObject,
) (api.ListPeopleResponseObject, error) {
	query := newFeedQuery(request.Params.UpdatedSince, request.Params.Limit)

	page, err := records.ReadPage[model.Person](ctx, h.Records, getSession(ctx).UserID, query)
	if err != nil {
		return nil, err
	}

	return api.ListPeople200JSONResponse{
		Items:            convertItems(page.Items, encodePerson),
		DeletedIDs:       page.DeletedIDs,
		NextUpdatedSince: formatCursor(page.NextUpdatedSince),
		HasMore:          page.HasMore,
	}, nil
}

func (h *handler) PutPeople(
	ctx context.Context, request api.PutPeopleRequestObject,
) (api.PutPeopleResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)
	upsert := decodeUpsert(request.Body.Items, request.Body.UpdateMask, decodePerson)

	return api.PutPeople204Response{}, h.Records.PutPeople(ctx, write, upsert)
}

func (h *handler) DeletePerson(
	ctx context.Context, request api.DeletePersonRequestObject,
) (api.DeletePersonResponseObject, error) {
	write := newWriteRequest(ctx, request.Params.IdempotencyKey)

	return api.DeletePerson204Response{}, h.Records.DeletePerson(ctx, write, request.ID)
}

func encodePerson(person model.Person) api.Person {
	return api.Person{
		ID:             person.ID,
		DisplayLabel:   person.DisplayLabel,
		SpecialtyID:    person.SpecialtyID,
		EducationLevel: api.EducationLevel(person.EducationLevel),
		CycleStart:     string(person.CycleStart),
		YearlyTarget:   person.YearlyTarget,
		CycleTarget:    person.CycleTarget,
		ProgramTarget:  person.ProgramTarget,
		Department:     person.Department,
		EmployeeNumber: person.EmployeeNumber,
		PreviousCycles: new(convertItems(person.PreviousCycles, encodePreviousCycle)),
		OwnerUserID:    person.OwnerUserID,
		UpdatedAt:      new(person.UpdatedAt),
	}
}

func decodePerson(person api.Person) model.Person {
	return model.Person{
		Record:         model.Record{ID: person.ID},
		DisplayLabel:   person.DisplayLabel,
		SpecialtyID:    person.SpecialtyID,
		EducationLevel: model.EducationLevel(person.EducationLevel),
		CycleStart:     model.Date(person.CycleStart),
		YearlyTarget:   person.YearlyTarget,
		CycleTarget:    person.CycleTarget,
		ProgramTarget:  person.ProgramTarget,
		Department:     person.Department,
		EmployeeNumber: person.EmployeeNumber,
		PreviousCycles: convertItems(getValueOrZero(person.PreviousCycles), decodePreviousCycle),
	}
}

func encodePreviousCycle(cycle model.PreviousCycle) api.PreviousCycle {
	return api.PreviousCycle{
		StartDate:    string(cycle.StartDate),
		EndDate:      string(cycle.EndDate),
		YearlyTarget: cycle.YearlyTarget,
		CycleTarget:  cycle.CycleTarget,
	}
}

func decodePreviousCycle(cycle api.PreviousCycle) model.PreviousCycle {
	return model.PreviousCycle{
		StartDate:    model.Date(cycle.StartDate),
		EndDate:      model.Date(cycle.EndDate),
		YearlyTarget: cycle.YearlyTarget,
		CycleTarget:  cycle.CycleTarget,
	}
}
