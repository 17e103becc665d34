package proof

import (
	"bytes"
	"image"
	"image/color"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func renderUpload(data []byte) (full, thumbnail []byte, err error) {
	parsed, err := parseUpload(data)
	if err != nil {
		return nil, nil, err
	}
	return parsed.renderImages()
}

func decodeImage(t *testing.T, data []byte) image.Image {
	pixels, _, err := image.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	return pixels
}

func TestEveryEXIFOrientationBecomesUpright(t *testing.T) {
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)
	for orientation, expected := range map[byte]struct{ size, whitePixel image.Point }{
		1: {landscape, image.Pt(0, 0)},
		2: {landscape, image.Pt(63, 0)},
		3: {landscape, image.Pt(63, 31)},
		4: {landscape, image.Pt(0, 31)},
		5: {portrait, image.Pt(0, 0)},
		6: {portrait, image.Pt(31, 0)},
		7: {portrait, image.Pt(31, 63)},
		8: {portrait, image.Pt(0, 63)},
	} {
		full, thumbnail, err := renderUpload(insertJPEGOrientation(newJPEG(t, newMarkedImage(64, 32)), orientation))
		require.NoError(t, err)
		for _, data := range [][]byte{full, thumbnail} {
			pixels := decodeImage(t, data)
			red, _, _, _ := pixels.At(expected.whitePixel.X, expected.whitePixel.Y).RGBA()
			assert.Equal(t, expected.size, pixels.Bounds().Size(), "orientation %d", orientation)
			assert.Greater(t, red, uint32(0xf000), "orientation %d", orientation)
			assert.NotContains(t, string(data), privateText)
		}
	}
}

func TestLittleEndianOrientationIsRead(t *testing.T) {
	assert.EqualValues(t, 6, readOrientation([]byte("II\x2a\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00\x06\x00\x00\x00")))
}

func TestMetadataIsRemovedWithoutRecompression(t *testing.T) {
	plainJPEG, plainPNG := newJPEG(t, newMarkedImage(64, 32)), newPNG(t, newMarkedImage(64, 32))
	for name, testCase := range map[string]struct{ data, expected []byte }{
		"EXIF":         {insertJPEGOrientation(plainJPEG, 1), plainJPEG},
		"corrupt EXIF": {insertJPEGSegment(plainJPEG, markerEXIF, "Exif\x00\x00"+privateText), plainJPEG},
		"XMP":          {insertJPEGSegment(plainJPEG, markerEXIF, privateText), plainJPEG},
		"comment":      {insertJPEGSegment(plainJPEG, markerComment, privateText), plainJPEG},
		"second image": {slices.Concat(plainJPEG, insertJPEGOrientation(plainJPEG, 6)), plainJPEG},
		"PNG EXIF":     {insertPNGChunk(plainPNG, "eXIf", newEXIF(1)), plainPNG},
		"PNG text":     {insertPNGChunk(plainPNG, "tEXt", privateText), plainPNG},
	} {
		full, _, err := renderUpload(testCase.data)
		require.NoError(t, err, name)
		assert.Equal(t, testCase.expected, full, name)
	}
}

func TestEveryTruncationIsAnInvalidImage(t *testing.T) {
	for _, data := range [][]byte{newJPEG(t, newMarkedImage(64, 32)), newPNG(t, newMarkedImage(64, 32))} {
		for length := range data {
			_, _, err := renderUpload(data[:length])
			require.ErrorIs(t, err, ErrInvalidImage, "length %d", length)
		}
	}
}

func TestPixelLimitIsCheckedBeforeDecoding(t *testing.T) {
	_, err := parseUpload(newPNGDeclaringSize(t, 5000, 5000))
	require.NoError(t, err)

	for _, size := range [][2]uint32{{5000, 5001}, {60_000, 60_000}, {25_000_000, 1}} {
		_, err := parseUpload(newPNGDeclaringSize(t, size[0], size[1]))
		require.ErrorIs(t, err, ErrInvalidImage)
	}
}

func TestThumbnailKeepsTheAspectRatioAndIsNeverEnlarged(t *testing.T) {
	for size, expected := range map[image.Point]image.Point{{108, 600}: {46, 256}, {600, 1}: {256, 1}, {40, 20}: {40, 20}} {
		_, thumbnail, err := renderUpload(newPNG(t, newMarkedImage(size.X, size.Y)))
		require.NoError(t, err)
		assert.Equal(t, expected, decodeImage(t, thumbnail).Bounds().Size())
	}
}

func TestThumbnailOfNoiseIsUnder15KB(t *testing.T) {
	noise := image.NewYCbCr(image.Rect(0, 0, maxThumbnailSide, maxThumbnailSide), image.YCbCrSubsampleRatio444)
	for index, plane := range [][]byte{noise.Y, noise.Cb, noise.Cr} {
		_, err := rand.NewChaCha8([32]byte{byte(index)}).Read(plane)
		require.NoError(t, err)
	}

	_, thumbnail, err := renderUpload(newJPEG(t, noise))

	require.NoError(t, err)
	assert.Less(t, len(thumbnail), 15_000)
}

func TestThumbnailOfATransparentImageIsWhite(t *testing.T) {
	_, thumbnail, err := renderUpload(newPNG(t, image.NewNRGBA(image.Rect(0, 0, 300, 8))))

	require.NoError(t, err)
	assert.Equal(t, color.Gray{Y: 0xff}, color.GrayModel.Convert(decodeImage(t, thumbnail).At(0, 0)))
}

func FuzzRenderUpload(f *testing.F) {
	f.Add(insertJPEGOrientation(newJPEG(f, newMarkedImage(16, 8)), 6))
	f.Add(insertPNGChunk(newPNG(f, newMarkedImage(16, 8)), "eXIf", newEXIF(3)))
	f.Fuzz(func(t *testing.T, data []byte) {
		full, _, err := renderUpload(data)
		if err != nil {
			require.ErrorIs(t, err, ErrInvalidImage)
			return
		}
		served, err := parseUpload(full)
		require.NoError(t, err)
		require.Equal(t, full, served.data, "the served image still has metadata")
	})
}

func FuzzReadOrientation(f *testing.F) {
	f.Add([]byte(newEXIF(6)))
	f.Fuzz(func(t *testing.T, exif []byte) {
		if readOrientation(exif) != 0 {
			require.True(t, bytes.Contains(exif, []byte{0x01, 0x12}) || bytes.Contains(exif, []byte{0x12, 0x01}))
		}
	})
}
