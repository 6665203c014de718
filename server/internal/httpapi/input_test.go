package httpapi_test

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
	"pentad/server/internal/model"
	"pentad/server/internal/servertest"
)

var boundaryJSONValues = []string{
	`null`, `true`, `[]`, `[null]`, `{}`, `-1`, `1.5`, `12.0`, `2147483648`, `1e400`,
	`""`, `" "`, `"a\u0000b"`, `"\ud800"`, "\"\xff\"", `"0000-01-01"`, `"0000-01-01T00:00:00+23:59"`,
	`"00000000-0000-0000-0000-000000000000"`, `"` + strings.Repeat("я", 20_001) + `"`,
}

var malformedBodies = []string{
	``, `null`, `[]`, `"text"`, `{`, `{"items":[`, `{} {}`, "\x00\xff", strings.Repeat("[", 100_000),
}

// runForOperations calls test with a valid request for each operation, and a client whose role may send it.
func runForOperations(t *testing.T, test func(exampleRequest, servertest.Client)) {
	server := servertest.Start(t)
	owner, consultant := server.CreateHR(), server.CreateUser(model.RoleConsultant)

	for _, request := range buildExampleRequests(t, server, owner) {
		if slices.Contains(consultantOperations, request.ID) {
			test(request, consultant.Client)
		} else {
			test(request, owner.Client)
		}
	}
}

func TestNoFieldValueCausesServerError(t *testing.T) {
	t.Parallel()

	runForOperations(t, func(request exampleRequest, client servertest.Client) {
		if request.body == nil || request.IsUpload {
			return
		}

		schema := request.Route.Operation.RequestBody.Value.GetMediaType("application/json").Schema.Value
		body := convertToJSONRecord(t, request.body)
		object := map[string]any(body)

		if items, isUpsert := body["items"].([]any); isUpsert {
			schema = schema.Properties["items"].Value.Items.Value
			object = items[0].(map[string]any)
		}

		validObject := maps.Clone(object)

		for field := range schema.Properties {
			for _, value := range boundaryJSONValues {
				clear(object)
				maps.Copy(object, validObject)
				object[field] = json.RawMessage(value)

				response := client.Send(request.Route.Method, request.path, body)
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %s=%.40s", request.ID, field, value)
			}
		}
	})
}

func TestMalformedBodyCausesNoServerError(t *testing.T) {
	t.Parallel()

	contentTypes := []string{
		"application/json", "", "text/plain", "multipart/form-data", "multipart/form-data; boundary=x",
	}

	runForOperations(t, func(request exampleRequest, client servertest.Client) {
		if request.body == nil {
			return
		}

		for _, contentType := range contentTypes {
			for _, body := range malformedBodies {
				response := client.WithHeader("Content-Type", contentType).
					Send(request.Route.Method, request.path, strings.NewReader(body))

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %q %.20q", request.ID, contentType, body)
			}
		}
	})
}

func TestEveryOperationRejectsMalformedID(t *testing.T) {
	t.Parallel()

	runForOperations(t, func(request exampleRequest, client servertest.Client) {
		if !strings.Contains(request.Route.Path, "{id}") {
			return
		}

		for _, id := range []string{"1", "%00", "%ff", "..%2f..%2fa", "1%20OR%201=1", uuid.NewString() + "%0a"} {
			request.path = strings.Replace(request.Route.Path, "{id}", id, 1)

			request.send(client).RequireInvalidField("id")
		}
	})
}

func TestWriteRejectsMalformedIdempotencyKey(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()

	user.WithIdempotencyKey("first").Delete("/credits/" + uuid.NewString()).RequireInvalidField("Idempotency-Key")
}

func TestFieldNameInOtherCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	item, err := json.Marshal(servertest.BuildCreditEntry(user.PersonID))
	require.NoError(t, err)

	body := fmt.Sprintf(`{"items":[%s,"POINTS":9000}]}`, item[:len(item)-1])
	user.Put("/credits", strings.NewReader(body)).RequireNoContent()

	assert.Equal(t, 12, listCredits(user)[0].Points)
}

func TestMissingFieldIsNamed(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	entry := convertToJSONRecord(t, servertest.BuildCreditEntry(user.PersonID))
	delete(entry, "title")

	user.PutItems("/credits", entry).RequireInvalidField("items.0.title")
}

func TestPutRejects501Items(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	entries := servertest.BuildItems(501, func() api.CreditEntry { return servertest.BuildCreditEntry(user.PersonID) })

	body := user.PutItems("/credits", entries...).RequireError(http.StatusUnprocessableEntity, apperror.InvalidField)

	assert.Contains(t, body.Message, "500")
}

func TestJSONBodyOver1MBIsRejected(t *testing.T) {
	t.Parallel()

	user := servertest.Start(t).CreateSpecialist()
	content := strings.Repeat(" ", 1<<20) + "{}"
	bodyWithLength, chunkedBody := strings.NewReader(content), io.MultiReader(strings.NewReader(content))

	for _, body := range []io.Reader{bodyWithLength, chunkedBody} {
		response := user.Put("/credits", body)

		assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge).Message, "1 MB")
	}
}

func TestSignInBodyOver4KBIsRejected(t *testing.T) {
	t.Parallel()

	response := requestCode(servertest.Start(t), strings.Repeat("a", 4096))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge).Message, "4 KB")
}

func TestTruncatedBodyGetsRetryableStatus(t *testing.T) {
	t.Parallel()

	server := servertest.Start(t)
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)

	defer connection.Close()

	fmt.Fprintf(connection, "PUT /credits HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n"+
		"Authorization: Bearer %s\r\nContent-Length: 100\r\n\r\n{\"items\":[", server.CreateSpecialist().Token)
	require.NoError(t, connection.(*net.TCPConn).CloseWrite())

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)

	defer response.Body.Close()

	assert.Equal(t, http.StatusRequestTimeout, response.StatusCode)
}

func TestUnknownRouteGivesErrorBody(t *testing.T) {
	t.Parallel()

	servertest.Start(t).NewClient().Get("/unknown").RequireError(http.StatusNotFound, apperror.NotFound)
}
