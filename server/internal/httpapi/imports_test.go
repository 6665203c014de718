package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/servertest"
	"pentad/server/internal/spreadsheet/spreadsheettest"
)

var importPaths = []string{"/imports/people", "/imports/credits"}

func uploadImportFile(user servertest.User, path, content string) servertest.Response {
	return user.Upload(http.MethodPost, path, "staff", []byte(content))
}

func buildWindows1251StaffFile(t *testing.T) string {
	t.Helper()

	content, err := charmap.Windows1251.NewEncoder().String("ФИО;Специальность;Начало цикла\nОльга;Терапия;03/04/2024\n")
	require.NoError(t, err)

	return content
}

func TestPeopleImportReturnsValidRowsAndErrors(t *testing.T) {
	t.Parallel()

	workbook := spreadsheettest.NewWorkbook(t,
		[]any{"Сотрудники"},
		[]any{"№", "ФИО", "Специальность", "Действует до", "Табельный номер", "Цель на год"},
		[]any{1, "Лебедева Ольга", "Фармация", "14.03.2029", "0042", 36},
		[]any{2, "Майоров Пётр", "Хирургия", "01.11.2027", "0107", 0},
	)

	user := servertest.Start(t).CreateHR()

	response := uploadImportFile(user, "/imports/people", spreadsheettest.EncodeWorkbook(t, workbook))

	assert.Equal(t, api.PeopleImport{
		Rows: []api.PersonImportRow{{
			Row: 3, DisplayLabel: "Лебедева Ольга", SpecialtyIDs: []string{"pharmacy", "pharmacy-secondary"},
			CycleStart: "2024-03-15", EmployeeNumber: "0042", YearlyTarget: new(36),
		}},
		Errors: []api.ImportError{{
			Code: "out_of_range", Message: "yearly_target must be from 1 to 1000",
			Row: 4, Column: "Цель на год", Value: "0", Minimum: new(1), Maximum: new(1000),
		}},
		IgnoredColumns: []string{"№"},
	}, servertest.Decode[api.PeopleImport](response))
}

func TestPeopleImportReportsFileProblemWithoutRow(t *testing.T) {
	t.Parallel()

	response := uploadImportFile(servertest.Start(t).CreateHR(), "/imports/people", buildWindows1251StaffFile(t))

	expected := []api.ImportError{
		{Code: "wrong_encoding", Message: "file is not valid utf-8 text at row 1", Value: "utf-8"},
	}
	assert.Equal(t, expected, servertest.Decode[api.PeopleImport](response).Errors)
}

func TestPeopleImportAppliesEncodingAndDateOrder(t *testing.T) {
	t.Parallel()

	path := "/imports/people?encoding=windows-1251&dateOrder=dmy"

	response := uploadImportFile(servertest.Start(t).CreateHR(), path, buildWindows1251StaffFile(t))

	assert.Equal(t, []api.PersonImportRow{
		{Row: 2, DisplayLabel: "Ольга", SpecialtyIDs: []string{"internal-medicine"}, CycleStart: "2024-04-03"},
	}, servertest.Decode[api.PeopleImport](response).Rows)
}

func TestCreditsImportAcceptsTodayInEarliestTimeZone(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	server.Clock.Set(time.Date(2031, time.April, 2, 10, 0, 0, 0, time.UTC))

	response := uploadImportFile(server.CreateHR(), "/imports/credits",
		"Name,Title,Kind,Points,Date\nOlga,ECG,Course,144,2031-04-03\nOlga,EEG,Event,6,2031-04-04\n")

	assert.Equal(t, []api.CreditImportRow{
		{
			Row: 2, DisplayLabel: "Olga", Title: "ECG",
			Kind: new(api.CourseKind("program")), Points: 144, CompletedOn: "2031-04-03",
		},
	}, servertest.Decode[api.CreditsImport](response).Rows)
}

func TestConcurrentImportsAllFinish(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateHR()

	statusCounts := servertest.SendConcurrently(8, func(index int) servertest.Response {
		return uploadImportFile(user, importPaths[index%2], "Name\n")
	})

	assert.Equal(t, map[int]int{http.StatusOK: 8}, statusCounts)
}

func TestImportsRejectSpecialist(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()

	for _, path := range importPaths {
		uploadImportFile(user, path, "Name\n").RequireError(http.StatusForbidden, apperror.Forbidden)
	}
}

func TestImportsRejectFileOverFiveMegabytes(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateHR()

	for _, path := range importPaths {
		response := uploadImportFile(user, path, strings.Repeat("\n", 5<<20+1))

		assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge).Message, "5 MB")
	}
}
