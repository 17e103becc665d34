package proof

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"

	"github.com/kovidgoyal/imaging"
)

// Limits of an uploaded image.
const (
	MaxImageBytes = 5 << 20
	MaxPixelCount = 25_000_000
)

// ThumbnailContentType is the type of every thumbnail, whatever the type of its image.
const ThumbnailContentType = "image/jpeg"

const (
	maxThumbnailSide  = 256
	maxThumbnailBytes = 14_000
	// maxImageSide is JPEG's own limit. It also bounds the per-row buffers of a PNG.
	maxImageSide = 65_535
)

// Errors that Save returns for a refused upload.
var (
	ErrInvalidImage = errors.New("invalid image")
	ErrTooLarge     = fmt.Errorf("image exceeds %d bytes", MaxImageBytes)
)

var (
	imageQualities     = []int{90, 80, 70, 55, 40}
	thumbnailQualities = []int{75, 50, 25, 10, 3}
)

type imageFormat struct {
	contentType   string
	signature     string
	stripMetadata func(data []byte) (stripped, exif []byte, err error)
	decodeConfig  func(io.Reader) (image.Config, error)
	decode        func(io.Reader) (image.Image, error)
	encode        func(pixels image.Image, targetBytes int) ([]byte, error)
}

var imageFormats = []imageFormat{
	{"image/jpeg", jpegSignature, stripJPEGMetadata, jpeg.DecodeConfig, jpeg.Decode, encodeFullJPEG},
	{"image/png", pngSignature, stripPNGMetadata, png.DecodeConfig, png.Decode, encodePNG},
}

// upload is an image without its metadata whose pixels have not been decoded yet.
type upload struct {
	format      imageFormat
	data        []byte
	orientation uint16
	pixelCount  int64
}

// parseUpload identifies data by its content and checks its dimensions without decoding it.
func parseUpload(data []byte) (upload, error) {
	for _, format := range imageFormats {
		if !bytes.HasPrefix(data, []byte(format.signature)) {
			continue
		}
		stripped, exif, err := format.stripMetadata(data)
		if err != nil {
			return upload{}, fmt.Errorf("%w: %w", ErrInvalidImage, err)
		}
		config, err := format.decodeConfig(bytes.NewReader(stripped))
		if err != nil {
			return upload{}, fmt.Errorf("%w: %w", ErrInvalidImage, err)
		}
		pixelCount := int64(config.Width) * int64(config.Height)
		if pixelCount == 0 || pixelCount > MaxPixelCount || max(config.Width, config.Height) > maxImageSide {
			return upload{}, fmt.Errorf("%w: %dx%d is outside the limit of %d pixels and %d per side",
				ErrInvalidImage, config.Width, config.Height, MaxPixelCount, maxImageSide)
		}
		return upload{format, stripped, readOrientation(exif), pixelCount}, nil
	}
	return upload{}, fmt.Errorf("%w: content is neither JPEG nor PNG", ErrInvalidImage)
}

// renderImages returns the upright image and its thumbnail. An upright upload is not recompressed.
func (u upload) renderImages() (full, thumbnail []byte, err error) {
	pixels, err := u.format.decode(bytes.NewReader(u.data))
	if err != nil {
		return nil, nil, fmt.Errorf("%w: %w", ErrInvalidImage, err)
	}
	full = u.data
	if transform, isRotated := uprightTransforms[u.orientation]; isRotated {
		pixels = transform(pixels)
		if full, err = u.format.encode(pixels, len(u.data)); err != nil {
			return nil, nil, err
		}
	}
	thumbnail, err = encodeJPEG(scaleToThumbnail(pixels), thumbnailQualities, maxThumbnailBytes)
	return full, thumbnail, err
}

func scaleToThumbnail(pixels image.Image) image.Image {
	size := pixels.Bounds().Size()
	if longSide := max(size.X, size.Y); longSide > maxThumbnailSide {
		size = size.Mul(maxThumbnailSide).Div(longSide)
		pixels = imaging.Resize(pixels, max(size.X, 1), max(size.Y, 1), imaging.Box)
	}
	return imaging.PasteOntoBackground(pixels, color.White)
}

// encodeJPEG uses the first of qualities whose output fits targetBytes, or else the last.
func encodeJPEG(pixels image.Image, qualities []int, targetBytes int) ([]byte, error) {
	var output bytes.Buffer
	for _, quality := range qualities {
		output.Reset()
		if err := jpeg.Encode(&output, pixels, &jpeg.Options{Quality: quality}); err != nil {
			return nil, fmt.Errorf("encode JPEG at quality %d: %w", quality, err)
		}
		if output.Len() <= targetBytes {
			break
		}
	}
	return output.Bytes(), nil
}

func encodeFullJPEG(pixels image.Image, targetBytes int) ([]byte, error) {
	return encodeJPEG(pixels, imageQualities, targetBytes)
}

func encodePNG(pixels image.Image, _ int) ([]byte, error) {
	var output bytes.Buffer
	if err := png.Encode(&output, pixels); err != nil {
		return nil, fmt.Errorf("encode PNG: %w", err)
	}
	return output.Bytes(), nil
}
