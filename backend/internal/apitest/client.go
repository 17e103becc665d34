package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"mime/multipart"
	"net"
	"net/http"
	"net/http/httptest"

	"github.com/stretchr/testify/require"

	"baari/internal/domain"
)

// Object is a JSON object or the fields of a form.
type Object map[string]any

// Merge returns a copy of the object with the fields of overrides added or replaced.
func (o Object) Merge(overrides ...Object) Object {
	merged := maps.Clone(o)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// Client sends requests to a Server. It is safe for concurrent use while its fields are unchanged.
type Client struct {
	// User is the account as it was when the client was created.
	User   domain.User
	Token  string
	IP     string
	Header http.Header
	server *Server
}

// NewClient returns an anonymous client.
func (s *Server) NewClient() *Client {
	return &Client{IP: "192.0.2.1", Header: http.Header{}, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Post sends a POST request. body is as for Send.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request. body is as for Send.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request. body is as for Send.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Form is a multipart request body. A nil Image omits the file.
type Form struct {
	Fields Object
	Image  []byte
}

// Send sends body, which is nil, a Form, a string to send verbatim, or a value to encode as JSON.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.server.t
	t.Helper()
	reader, contentType := EncodeBody(t, body)
	request := httptest.NewRequest(method, path, reader)
	request.RemoteAddr = net.JoinHostPort(c.IP, "50000")
	request.Header = c.Header.Clone()
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	recorder := httptest.NewRecorder()
	c.server.Router.ServeHTTP(recorder, request)
	if request.MultipartForm != nil {
		require.NoError(t, request.MultipartForm.RemoveAll())
	}
	// Result has the headers as they were sent, whereas recorder.Header also shows later changes.
	sent := recorder.Result()
	defer sent.Body.Close()
	response := &Response{Status: sent.StatusCode, Header: sent.Header, Body: recorder.Body.Bytes(), server: c.server, request: request}
	validateResponse(t, request, response)
	return response
}

// EncodeBody returns the bytes and the content type of a request body as Client.Send accepts it.
func EncodeBody(t T, body any) (io.Reader, string) {
	t.Helper()
	var encoded bytes.Buffer
	switch typedBody := body.(type) {
	case nil:
	case string:
		encoded.WriteString(typedBody)
	case Form:
		writer := multipart.NewWriter(&encoded)
		for name, value := range typedBody.Fields {
			require.NoError(t, writer.WriteField(name, fmt.Sprint(value)))
		}
		if typedBody.Image != nil {
			part, err := writer.CreateFormFile("image", "proof.jpg")
			require.NoError(t, err)
			_, err = part.Write(typedBody.Image)
			require.NoError(t, err)
		}
		require.NoError(t, writer.Close())
		return &encoded, writer.FormDataContentType()
	default:
		require.NoError(t, json.NewEncoder(&encoded).Encode(body))
	}
	return &encoded, "application/json"
}
