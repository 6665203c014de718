package servertest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"pentad/server/api"
	"pentad/server/internal/apperror"
)

// Response is a response with its whole body.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// WasCompressed is true if Body arrived with gzip encoding.
	WasCompressed bool

	t testing.TB
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %.500s", r.Body)
}

// RequireNoContent fails the test unless the response is the 204 of a successful write.
func (r Response) RequireNoContent() {
	r.t.Helper()
	r.RequireStatus(http.StatusNoContent)
}

// RequireError fails the test unless the response is the expected error, and returns its body.
func (r Response) RequireError(expectedStatus int, expectedCode apperror.Code) api.ErrorBody {
	r.t.Helper()
	r.RequireStatus(expectedStatus)

	var body api.ErrorBody

	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, api.ErrorCode(expectedCode), body.Code, body.Message)

	return body
}

// RequireInvalidField fails the test unless the response is a 422 that names the field at path.
func (r Response) RequireInvalidField(path string) {
	r.t.Helper()

	body := r.RequireError(http.StatusUnprocessableEntity, apperror.InvalidField)
	require.NotNil(r.t, body.Fields)
	require.Contains(r.t, *body.Fields, path)
}

// Decode requires status 200 and returns the JSON body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)

	var value T

	require.NoError(response.t, json.Unmarshal(response.Body, &value))

	return value
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}

	return legacy.NewRouter(spec)
})

func validateResponse(request *http.Request, response Response) error {
	router, err := loadSpecRouter()
	if err != nil {
		return err
	}

	// This router splits the decoded path, in which %2F would be a separator.
	request.URL.Path = request.URL.EscapedPath()

	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		if response.Status == http.StatusNotFound || response.Status == http.StatusMethodNotAllowed {
			return nil
		}

		return err
	}

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request:    request,
			Route:      route,
			PathParams: pathParameters,
		},
		Status: response.Status,
		Header: response.Header,
		// The validator has no decoder for a file's content.
		Options: &openapi3filter.Options{
			ExcludeResponseBody: response.Status == http.StatusOK && strings.HasPrefix(route.Path, "/files/"),
		},
	}

	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
