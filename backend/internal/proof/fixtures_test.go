package proof

import (
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/draw"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

const privateText = "GPS 24.86N 67.01E"

// newMarkedImage returns a black image whose top left quarter is white.
func newMarkedImage(width, height int) image.Image {
	pixels := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(pixels, image.Rect(0, 0, width/2, height/2), image.White, image.Point{}, draw.Src)
	return pixels
}

func newJPEG(t testing.TB, pixels image.Image) []byte {
	data, err := encodeJPEG(pixels, []int{80}, 0)
	require.NoError(t, err)
	return data
}

func newPNG(t testing.TB, pixels image.Image) []byte {
	data, err := encodePNG(pixels, 0)
	require.NoError(t, err)
	return data
}

// newEXIF returns a big-endian block with an orientation tag, followed by privateText.
func newEXIF(orientation byte) string {
	return "MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00" + string(orientation) + "\x00\x00\x00\x00\x00\x00" + privateText
}

func insertJPEGSegment(data []byte, marker byte, payload string) []byte {
	header := binary.BigEndian.AppendUint16([]byte{markerPrefix, marker}, uint16(len(payload)+2))
	return slices.Concat(data[:2], header, []byte(payload), data[2:])
}

func insertJPEGOrientation(data []byte, orientation byte) []byte {
	return insertJPEGSegment(data, markerEXIF, "Exif\x00\x00"+newEXIF(orientation))
}

// pngHeaderEnd is the offset after the signature and the IHDR chunk.
const pngHeaderEnd = 33

func newPNGChunk(chunkType, payload string) []byte {
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(payload))), chunkType+payload...)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk[4:]))
}

func insertPNGChunk(data []byte, chunkType, payload string) []byte {
	return slices.Concat(data[:pngHeaderEnd], newPNGChunk(chunkType, payload), data[pngHeaderEnd:])
}

// newPNGDeclaringSize returns a tiny file whose header claims the given dimensions.
func newPNGDeclaringSize(t testing.TB, width, height uint32) []byte {
	header := string(binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, width), height)) + "\x08\x00\x00\x00\x00"
	return slices.Concat([]byte(pngSignature), newPNGChunk("IHDR", header), newPNG(t, newMarkedImage(2, 2))[pngHeaderEnd:])
}
