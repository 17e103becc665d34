package apitest

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
)

// LoadDocument returns the parsed openapi.yaml, which callers must not change.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.Document)
})

var loadDocumentRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// validateResponse fails the test if response does not conform to openapi.yaml.
func validateResponse(t T, request *http.Request, response *Response) {
	t.Helper()
	router, err := loadDocumentRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		assert.Equal(t, http.StatusNotFound, response.Status, "route is not in openapi.yaml: %s", response)
		return
	}
	isPlainJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") &&
		response.Header.Get("Content-Encoding") == ""
	assert.NoError(t, openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isPlainJSON},
	}), response)
}
