package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
)

// An idle connection that never carried a request would delay the server's shutdown by 5 s.
var httpClient = &http.Client{
	Transport: &http.Transport{DisableKeepAlives: true, ExpectContinueTimeout: waitTimeout},
	Timeout:   waitTimeout,
}

// Client sends requests with a fixed set of headers. Its methods are safe to call from any goroutine.
type Client struct {
	t       testing.TB
	baseURL string
	header  http.Header
}

// NewClient returns a client without a token for the server at baseURL.
func NewClient(t testing.TB, baseURL string) Client {
	return Client{t: t, baseURL: baseURL, header: http.Header{"Content-Type": {"application/json"}}}
}

// NewClient returns a client without a token.
func (s *Server) NewClient() Client {
	return NewClient(s.t, s.URL)
}

// WithHeader returns a copy of c that also sends a header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)

	return c
}

// WithToken returns a copy of c that sends a bearer token.
func (c Client) WithToken(token string) Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// WithIdempotencyKey returns a copy of c that sends an Idempotency-Key.
func (c Client) WithIdempotencyKey(key string) Client {
	return c.WithHeader("Idempotency-Key", key)
}

// WithBaseURL returns a copy of c that calls another server instance.
func (c Client) WithBaseURL(baseURL string) Client {
	c.baseURL = baseURL

	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.t.Helper()

	return c.Send(http.MethodGet, path, nil)
}

// Put sends a PUT request. See Send for the types of body.
func (c Client) Put(path string, body any) Response {
	c.t.Helper()

	return c.Send(http.MethodPut, path, body)
}

// Post sends a POST request. See Send for the types of body.
func (c Client) Post(path string, body any) Response {
	c.t.Helper()

	return c.Send(http.MethodPost, path, body)
}

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response {
	c.t.Helper()

	return c.Send(http.MethodDelete, path, nil)
}

// PutItems upserts whole items.
func (c Client) PutItems(path string, items ...any) Response {
	c.t.Helper()

	return c.Put(path, map[string]any{"items": items})
}

// PutFields upserts item with an updateMask.
func (c Client) PutFields(path string, item any, updateMask ...string) Response {
	c.t.Helper()

	return c.Put(path, map[string]any{"items": []any{item}, "updateMask": updateMask})
}

// Upload sends content as the multipart field "file".
func (c Client) Upload(method, path, fileName string, content []byte) Response {
	c.t.Helper()

	body, contentType := BuildUploadBody(fileName, bytes.NewReader(content))

	return c.WithHeader("Content-Type", contentType).Send(method, path, body)
}

// Send sends a request, and fails the test if no valid response arrives.
// A nil body is omitted, an io.Reader is sent as it is, and any other value is sent as JSON.
func (c Client) Send(method, path string, body any) Response {
	c.t.Helper()

	response, err := c.TrySend(method, path, body)
	assert.NoError(c.t, err, "%s %s", method, path)

	return response
}

// TrySend is Send for a request that may get no response.
func (c Client) TrySend(method, path string, body any) (Response, error) {
	c.t.Helper()

	request, err := c.buildRequest(method, path, body)
	if err != nil {
		return Response{t: c.t}, err
	}

	httpResponse, err := httpClient.Do(request)
	if err != nil {
		return Response{t: c.t}, err
	}
	defer httpResponse.Body.Close()

	content, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return Response{t: c.t}, err
	}

	response := Response{
		Status:        httpResponse.StatusCode,
		Header:        httpResponse.Header,
		Body:          content,
		WasCompressed: httpResponse.Uncompressed,
		t:             c.t,
	}
	assert.NoError(c.t, validateResponse(request, response), "the response to %s %s breaks openapi.yaml", method, path)

	return response, nil
}

func (c Client) buildRequest(method, path string, body any) (*http.Request, error) {
	reader, isReader := body.(io.Reader)

	if body != nil && !isReader {
		content, err := json.Marshal(body)
		if err != nil {
			return nil, err
		}

		reader = bytes.NewReader(content)
	}

	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, reader)
	if err != nil {
		return nil, err
	}

	request.Header = c.header.Clone()

	// A server that rejects a request early closes the connection, which would fail a write of its body.
	if body != nil {
		request.Header.Set("Expect", "100-continue")
	}

	return request, nil
}

// BuildUploadBody returns a multipart body that streams content as the field "file".
func BuildUploadBody(fileName string, content io.Reader) (body io.Reader, contentType string) {
	const boundary = "pentad-test-boundary"

	disposition := multipart.FileContentDisposition("file", fileName)
	header := "--" + boundary + "\r\nContent-Disposition: " + disposition + "\r\n\r\n"
	trailer := "\r\n--" + boundary + "--\r\n"

	return io.MultiReader(strings.NewReader(header), content, strings.NewReader(trailer)),
		"multipart/form-data; boundary=" + boundary
}

// SendConcurrently calls send from requestCount goroutines, and counts the responses by status.
func SendConcurrently(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)

	var group sync.WaitGroup

	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}

	group.Wait()

	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}

	return counts
}
