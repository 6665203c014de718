package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/servertest"
)

// exampleRequest is a valid request for one operation of openapi.yaml.
type exampleRequest struct {
	api.Operation
	path string
	// body is the JSON body, or the file content of an upload.
	body any
}

func (r exampleRequest) send(client servertest.Client) servertest.Response {
	if r.IsUpload {
		return client.Upload(r.Route.Method, r.path, "upload.csv", r.body.([]byte))
	}

	return client.Send(r.Route.Method, r.path, r.body)
}

type exampleArguments struct {
	id   string
	body any
}

// buildExampleRequests saves one record of every type for owner, and returns a request on those records for every
// operation. It fails for an operation that has no example, so a new route cannot miss the tests that use it.
func buildExampleRequests(t *testing.T, server *servertest.Server, owner servertest.User) []exampleRequest {
	operations, err := api.LoadOperations()
	require.NoError(t, err)

	examples := createExampleArguments(server, owner)
	requests := make([]exampleRequest, len(operations))

	for index, operation := range operations {
		arguments, exists := examples[operation.ID]
		needsArguments := strings.Contains(operation.Route.Path, "{") || operation.Route.Operation.RequestBody != nil
		require.Equal(t, needsArguments, exists, "update createExampleArguments for operation %s", operation.ID)

		path := strings.Replace(operation.Route.Path, "{id}", arguments.id, 1)
		requests[index] = exampleRequest{Operation: operation, path: path, body: arguments.body}
	}

	return requests
}

func createExampleArguments(server *servertest.Server, owner servertest.User) map[string]exampleArguments {
	person := listPeople(owner)[0]
	entry := owner.CreateEntryWithFileURI()
	planItem := servertest.BuildPlanItem(owner.PersonID, server.CreateCourse().ID)
	reminder := servertest.BuildReminder(owner.PersonID)
	education := servertest.BuildEducationRecord(owner.PersonID)
	article := servertest.BuildArticle()
	threadID := owner.CreateThread()
	fileID := strings.TrimPrefix(*entry.CertificateURI, "/files/")

	owner.Upload(http.MethodPut, *entry.CertificateURI, "certificate.pdf", servertest.BuildPDF(100)).RequireNoContent()
	owner.PutItems("/plan", planItem).RequireNoContent()
	owner.PutItems("/reminders", reminder).RequireNoContent()
	owner.PutItems("/education", education).RequireNoContent()

	// Each PUT would change the saved record.
	person.DisplayLabel = "Changed"
	entry.Title = "Changed"
	planItem.Position = 1
	reminder.Enabled = false
	education.Title = "Changed"

	return map[string]exampleArguments{
		"requestCode":           {body: api.CodeRequest{Email: signInEmail}},
		"verifyCode":            {body: api.VerifyRequest{Email: signInEmail, Code: wrongCode}},
		"putAccount":            {body: api.AccountUpdate{Role: "hr"}},
		"putPeople":             {body: api.PersonUpsert{Items: []api.Person{person}}},
		"deletePerson":          {id: person.ID},
		"putCredits":            {body: api.CreditEntryUpsert{Items: []api.CreditEntry{entry}}},
		"deleteCreditEntry":     {id: entry.ID},
		"putPlanItems":          {body: api.PlanItemUpsert{Items: []api.PlanItem{planItem}}},
		"deletePlanItem":        {id: planItem.ID},
		"putReminders":          {body: api.ReminderUpsert{Items: []api.Reminder{reminder}}},
		"deleteReminder":        {id: reminder.ID},
		"putEducationRecords":   {body: api.EducationRecordUpsert{Items: []api.EducationRecord{education}}},
		"deleteEducationRecord": {id: education.ID},
		"putArticles":           {body: api.ArticleUpsert{Items: []api.Article{article}}},
		"deleteArticle":         {id: article.ID},
		"listMessages":          {id: threadID},
		"postMessage":           {id: threadID, body: servertest.BuildMessage("One more question.")},
		"resolveThread":         {id: threadID, body: api.ResolveRequest{}},
		"putFile":               {id: fileID, body: servertest.BuildPDF(200)},
		"getFile":               {id: fileID},
		"parsePeopleImport":     {body: []byte("name,specialty,level,cycle start\nAnna,Cardiology,higher,2024-03-15\n")},
		"parseCreditsImport":    {body: []byte("name,title,kind,points,date\nAnna,ECG,event,6,2025-03-01\n")},
	}
}
