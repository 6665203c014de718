package httpapi

import (
	"context"

	"pentad/server/api"
	"pentad/server/internal/model"
)

func (h *handler) ListSpecialties(
	ctx context.Context, _ api.ListSpecialtiesRequestObject,
) (api.ListSpecialtiesResponseObject, error) {
	specialties, err := h.Catalog.ListSpecialties(ctx)
	if err != nil {
		return nil, err
	}

	return api.ListSpecialties200JSONResponse{Items: convertItems(specialties, encodeSpecialty)}, nil
}

func (h *handler) ListCourses(
	ctx context.Context, request api.ListCoursesRequestObject,
) (api.ListCoursesResponseObject, error) {
	page, err := h.Catalog.ListCourses(ctx, newFeedQuery(request.Params.UpdatedSince, request.Params.Limit))
	if err != nil {
		return nil, err
	}

	response := api.ListCourses200JSONResponse{
		Items:            convertItems(page.Items, encodeCourse),
		DeletedIDs:       page.DeletedIDs,
		NextUpdatedSince: formatCursor(page.NextUpdatedSince),
		HasMore:          page.HasMore,
	}

	if request.Params.UpdatedSince == nil {
		totalCount, err := h.Catalog.CountCourses(ctx)
		if err != nil {
			return nil, err
		}

		response.TotalCount = &totalCount
	}

	return response, nil
}

func encodeSpecialty(specialty model.Specialty) api.Specialty {
	return api.Specialty{
		ID:             specialty.ID,
		Name:           specialty.Name,
		NameRu:         specialty.NameRu,
		EducationLevel: api.EducationLevel(specialty.EducationLevel),
		YearlyTarget:   specialty.YearlyTarget,
		CycleTarget:    specialty.CycleTarget,
	}
}

func encodeCourse(course model.Course) api.Course {
	return api.Course{
		ID:              course.ID,
		Code:            course.Code,
		Title:           course.Title,
		Description:     course.Description,
		SpecialtyIDs:    course.SpecialtyIDs,
		Kind:            api.CourseKind(course.Kind),
		Format:          api.CourseFormat(course.Format),
		Points:          course.Points,
		StartDate:       string(course.StartDate),
		EndDate:         string(course.EndDate),
		Provider:        course.Provider,
		City:            course.City,
		PriceText:       course.PriceText,
		RegistrationURL: course.RegistrationURL,
		Status:          api.CourseStatus(course.Status),
		UpdatedAt:       course.UpdatedAt,
	}
}
