package apitest

import (
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/stretchr/testify/require"

	"baari/api"
)

// Response is a complete response that conforms to openapi.yaml.
type Response struct {
	Status  int
	Header  http.Header
	Body    []byte
	server  *Server
	request *http.Request
}

// String describes the exchange, with the logged cause of a 5xx.
func (r *Response) String() string {
	description := fmt.Sprintf("%s %s: %d %.500s", r.request.Method, r.request.URL, r.Status, r.Body)
	if r.Status >= http.StatusInternalServerError {
		description += "\n" + r.server.Logs.GetLastError()
	}
	return description
}

// IsSuccess reports whether the status is 2xx.
func (r *Response) IsSuccess() bool { return r.Status/100 == 2 }

// RequireSuccess stops the test unless the status is 2xx.
func (r *Response) RequireSuccess() *Response {
	r.server.t.Helper()
	require.True(r.server.t, r.IsSuccess(), r)
	return r
}

// RequireStatus stops the test unless the response has the status.
func (r *Response) RequireStatus(status int) *Response {
	r.server.t.Helper()
	require.Equal(r.server.t, status, r.Status, r)
	return r
}

// RequireError stops the test unless the response is an error with the status and the code.
func (r *Response) RequireError(status int, code api.ErrorCode) api.Error {
	r.server.t.Helper()
	apiError := decodeBody[api.Error](r.RequireStatus(status))
	require.Equal(r.server.t, code, apiError.Code, r)
	return apiError
}

// RequireRuleError stops the test unless the response is a 422 with the code.
func (r *Response) RequireRuleError(code api.ErrorCode) {
	r.server.t.Helper()
	r.RequireError(http.StatusUnprocessableEntity, code)
}

// RequireAlreadyHandled stops the test unless the response is a 409.
func (r *Response) RequireAlreadyHandled() {
	r.server.t.Helper()
	r.RequireError(http.StatusConflict, "already_handled")
}

// RequireForbidden stops the test unless the response is a 403 for a missing role.
func (r *Response) RequireForbidden() {
	r.server.t.Helper()
	r.RequireError(http.StatusForbidden, "forbidden")
}

// RequireFieldError stops the test unless the response is a validation error for field.
func (r *Response) RequireFieldError(field string) {
	r.server.t.Helper()
	require.Equal(r.server.t, &field, r.RequireError(http.StatusBadRequest, "validation_failed").Field, r)
}

// Decode requires a 2xx response and returns its JSON body.
func Decode[Body any](r *Response) Body {
	r.server.t.Helper()
	return decodeBody[Body](r.RequireSuccess())
}

func decodeBody[Body any](r *Response) Body {
	r.server.t.Helper()
	var body Body
	require.NoError(r.server.t, json.Unmarshal(r.Body, &body), r)
	return body
}
