package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"math/rand/v2"

	"github.com/stretchr/testify/require"
)

// NewJPEG returns a small image. Different seeds give different bytes.
func NewJPEG(t T, seed uint64) []byte {
	t.Helper()
	return EncodeJPEG(t, NewNoiseImage(16, 16, seed))
}

// NewNoiseImage returns random opaque pixels, which compress worse than any photograph.
func NewNoiseImage(width, height int, seed uint64) *image.RGBA {
	pixels, random := image.NewRGBA(image.Rect(0, 0, width, height)), rand.NewPCG(seed, 0)
	for offset := 0; offset < len(pixels.Pix); offset += 4 {
		value := random.Uint64()
		copy(pixels.Pix[offset:], []byte{byte(value), byte(value >> 8), byte(value >> 16), 0xff})
	}
	return pixels
}

// EncodeJPEG encodes pixels at the default quality.
func EncodeJPEG(t T, pixels image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, nil))
	return encoded.Bytes()
}
