package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"

	"golang.org/x/sync/semaphore"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/spreadsheet"
	"pentad/server/internal/staffimport"
)

func (h *handler) ParsePeopleImport(
	ctx context.Context, request api.ParsePeopleImportRequestObject,
) (api.ParsePeopleImportResponseObject, error) {
	specialties, err := h.Catalog.ListSpecialties(ctx)
	if err != nil {
		return nil, err
	}

	options := newSpreadsheetOptions(request.Params.Encoding, request.Params.DateOrder)
	parseFile := func(file spreadsheet.File) (staffimport.Result[staffimport.Person], error) {
		return staffimport.ParsePeople(file, options, specialties)
	}

	result, err := parseUpload(ctx, h.importSemaphore, request.Body, parseFile)
	if err != nil {
		return nil, err
	}

	return api.ParsePeopleImport200JSONResponse{
		Rows:           convertItems(result.Rows, encodePersonImportRow),
		Errors:         convertItems(result.Errors, encodeImportError),
		IgnoredColumns: result.IgnoredColumns,
	}, nil
}

func (h *handler) ParseCreditsImport(
	ctx context.Context, request api.ParseCreditsImportRequestObject,
) (api.ParseCreditsImportResponseObject, error) {
	specialties, err := h.Catalog.ListSpecialties(ctx)
	if err != nil {
		return nil, err
	}

	options := newSpreadsheetOptions(request.Params.Encoding, request.Params.DateOrder)
	parseFile := func(file spreadsheet.File) (staffimport.Result[staffimport.Credit], error) {
		return staffimport.ParseCredits(file, options, specialties, h.Records.GetLatestDate())
	}

	result, err := parseUpload(ctx, h.importSemaphore, request.Body, parseFile)
	if err != nil {
		return nil, err
	}

	return api.ParseCreditsImport200JSONResponse{
		Rows:           convertItems(result.Rows, encodeCreditImportRow),
		Errors:         convertItems(result.Errors, encodeImportError),
		IgnoredColumns: result.IgnoredColumns,
	}, nil
}

// parseUpload runs parseFile on the uploaded file while it holds importSemaphore.
// A problem with the whole file becomes a result that has only that error.
func parseUpload[Row any](
	ctx context.Context,
	importSemaphore *semaphore.Weighted,
	body *multipart.Reader,
	parseFile func(spreadsheet.File) (staffimport.Result[Row], error),
) (staffimport.Result[Row], error) {
	file, err := readSpreadsheetUpload(body)
	if err != nil {
		return staffimport.Result[Row]{}, err
	}

	if err := importSemaphore.Acquire(ctx, 1); err != nil {
		return staffimport.Result[Row]{}, err
	}
	defer importSemaphore.Release(1)

	result, err := parseFile(file)
	if fileError, ok := errors.AsType[*spreadsheet.Error](err); ok {
		return staffimport.Result[Row]{Errors: []*spreadsheet.Error{fileError}, IgnoredColumns: []string{}}, nil
	}

	if errors.Is(err, spreadsheet.ErrFileTooLarge) {
		return result, apperror.New(apperror.PayloadTooLarge, "%v", err)
	}

	return result, err
}

// readSpreadsheetUpload buffers the file: a multipart part has no size, and an interrupted one must not be parsed.
func readSpreadsheetUpload(body *multipart.Reader) (spreadsheet.File, error) {
	part, err := readFilePart(body)
	if err != nil {
		return spreadsheet.File{}, err
	}

	content, err := io.ReadAll(part)
	if err != nil {
		return spreadsheet.File{}, apperror.NewInvalidField("file", "is incomplete")
	}

	return spreadsheet.File{Content: bytes.NewReader(content), Size: int64(len(content))}, nil
}

func newSpreadsheetOptions(encoding *api.TextEncoding, dateOrder *api.DateOrder) spreadsheet.Options {
	return spreadsheet.Options{
		Encoding:  string(getValueOrZero(encoding)),
		DateOrder: spreadsheet.DateOrder(getValueOrZero(dateOrder)),
	}
}

func encodeImportError(importError *spreadsheet.Error) api.ImportError {
	encoded := api.ImportError{
		Code:    api.ImportErrorCode(importError.Code),
		Message: importError.Message,
		Row:     importError.Row,
		Column:  importError.Column,
		Value:   importError.Value,
	}

	if bounds := importError.Bounds; bounds != nil {
		encoded.Minimum, encoded.Maximum = &bounds.Minimum, &bounds.Maximum
	}

	return encoded
}

func encodePersonImportRow(person staffimport.Person) api.PersonImportRow {
	return api.PersonImportRow{
		Row:            person.RowNumber,
		DisplayLabel:   person.DisplayLabel,
		SpecialtyIDs:   person.SpecialtyIDs,
		CycleStart:     string(person.CycleStart),
		Department:     person.Department,
		EmployeeNumber: person.EmployeeNumber,
		YearlyTarget:   person.YearlyTarget,
		CycleTarget:    person.CycleTarget,
		ProgramTarget:  person.ProgramTarget,
	}
}

func encodeCreditImportRow(credit staffimport.Credit) api.CreditImportRow {
	encoded := api.CreditImportRow{
		Row:            credit.RowNumber,
		DisplayLabel:   credit.DisplayLabel,
		EmployeeNumber: credit.EmployeeNumber,
		SpecialtyIDs:   credit.SpecialtyIDs,
		Title:          credit.Title,
		Points:         credit.Points,
		CompletedOn:    string(credit.CompletedOn),
		Provider:       credit.Provider,
		DocumentNumber: credit.DocumentNumber,
	}

	if credit.Kind != "" {
		encoded.Kind = new(api.CourseKind(credit.Kind))
	}

	return encoded
}
