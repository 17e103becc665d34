package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"reflect"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	"github.com/oapi-codegen/nullable"

	"baari/internal/domain"
	"baari/internal/proof"
)

const (
	imageField     = "image"
	maxJSONBytes   = 64 << 10
	maxUploadBytes = proof.MaxImageBytes + maxJSONBytes
	// maxMultipartMemoryBytes is the size above which an uploaded file is buffered on disk.
	maxMultipartMemoryBytes = 512 << 10
	// uploadReadTimeout exceeds the 120 s for which the app keeps an upload going.
	uploadReadTimeout = 130 * time.Second
)

var uploadRoutes = []string{"/proofs", "/contributions/:id/payments"}

func limitRequestBody(c *gin.Context) {
	maxBytes := int64(maxJSONBytes)
	if slices.Contains(uploadRoutes, c.FullPath()) {
		maxBytes = maxUploadBytes
		// On failure the server's shorter read timeout stays in force.
		_ = http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(uploadReadTimeout))
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
}

// bindJSON decodes the request body, or responds with an error and returns false. A field of T is
// required unless it is a pointer or has the omitempty option. An empty body is an empty object.
func bindJSON[T any](c *gin.Context) (T, bool) {
	var request T
	body, err := io.ReadAll(c.Request.Body)
	if err != nil {
		err = convertBodyError(err, domain.NewError(domain.CodeValidationFailed, "the request body is incomplete"))
	} else {
		err = decodeJSON(body, &request)
	}
	if err != nil {
		respondError(c, err)
	}
	return request, err == nil
}

func decodeJSON[T any](body []byte, request *T) error {
	if len(bytes.TrimSpace(body)) == 0 {
		body = []byte("{}")
	}
	var values map[string]json.RawMessage
	// encoding/json would silently replace invalid UTF-8 with U+FFFD.
	if !utf8.Valid(body) || json.Unmarshal(body, &values) != nil || values == nil {
		return domain.NewError(domain.CodeValidationFailed, "the request body must be a JSON object in UTF-8")
	}
	if err := json.Unmarshal(body, request); err != nil {
		if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
			return domain.NewValidationError(typeError.Field, "must have type %s", typeError.Type.Kind())
		}
		return domain.NewError(domain.CodeValidationFailed, "the request body has a malformed value")
	}
	for _, field := range reflect.VisibleFields(reflect.TypeFor[T]()) {
		name, options, _ := strings.Cut(field.Tag.Get("json"), ",")
		isRequired := name != "" && name != "-" && options == "" && field.Type.Kind() != reflect.Pointer
		if value, isPresent := values[name]; isRequired && (!isPresent || string(value) == "null") {
			return domain.NewValidationError(name, "is required")
		}
	}
	return nil
}

// bindImage parses a multipart request and opens its image, or responds with an error and returns
// false. The caller closes the file, and reads the other fields with c.PostForm.
func bindImage(c *gin.Context) (multipart.File, bool) {
	image, err := openImage(c)
	if err != nil {
		respondError(c, err)
	}
	return image, err == nil
}

func openImage(c *gin.Context) (multipart.File, error) {
	header, err := c.FormFile(imageField)
	if err != nil {
		return nil, convertBodyError(err, domain.NewValidationError(imageField, "must be a file in a complete multipart form"))
	}
	if header.Size > proof.MaxImageBytes {
		return nil, proof.ErrTooLarge
	}
	return header.Open()
}

// convertBodyError recognizes an exceeded size limit and a failed temporary file. Any other failure
// to read a body becomes malformedError.
func convertBodyError(err, malformedError error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return domain.NewError(domain.CodePayloadTooLarge, "the request body exceeds %d bytes", sizeError.Limit)
	}
	if _, ok := errors.AsType[*fs.PathError](err); ok {
		return errors.Join(proof.ErrStorage, err)
	}
	return malformedError
}

// getValue returns the value of an optional field or parameter, or its zero value if it is absent.
func getValue[T any](optional *T) T {
	if optional == nil {
		return *new(T)
	}
	return *optional
}

// convertNullToEmpty returns nil for an absent field and "" for null, which clears the field.
func convertNullToEmpty(field nullable.Nullable[string]) *string {
	switch {
	case !field.IsSpecified():
		return nil
	case field.IsNull():
		return new("")
	default:
		return new(field.MustGet())
	}
}
