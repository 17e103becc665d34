package httpapi

import (
	"slices"
	"strings"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
)

// minCompressedBytes is about the payload of one packet, below which compression saves no time.
const minCompressedBytes = 1200

var uncompressedRoutes = []string{"/proofs/:id", "/events"}

func isCompressible(c *gin.Context) bool {
	return strings.Contains(c.GetHeader("Accept-Encoding"), "gzip") && !slices.Contains(uncompressedRoutes, c.FullPath())
}

func compressResponses() gin.HandlerFunc {
	return gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes), gzip.WithCustomShouldCompressFn(isCompressible))
}

// omitContentLength follows compressResponses. Given a Content-Length below its minimum, which
// c.Data sets, gin-contrib/gzip sends the plain body and still labels it as gzip.
func omitContentLength(c *gin.Context) {
	if isCompressible(c) {
		c.Writer = lengthOmittingWriter{c.Writer}
	}
}

type lengthOmittingWriter struct {
	gin.ResponseWriter
}

func (w lengthOmittingWriter) Write(data []byte) (int, error) {
	w.Header().Del("Content-Length")
	return w.ResponseWriter.Write(data)
}
