package proof

import (
	"bytes"
	"encoding/binary"
	"errors"
	"slices"
)

const (
	jpegSignature = "\xff\xd8"
	pngSignature  = "\x89PNG\r\n\x1a\n"

	markerPrefix       = 0xff
	markerFirstRestart = 0xd0
	markerLastRestart  = 0xd7
	markerEndOfImage   = 0xd9
	markerJFIF         = 0xe0
	markerEXIF         = 0xe1
	markerICC          = 0xe2
	markerAdobe        = 0xee
	markerLastApp      = 0xef
	markerComment      = 0xfe

	// jpegHeaderSize covers a segment's marker and length; pngFrameSize a chunk's length, type and CRC.
	jpegHeaderSize = 4
	pngFrameSize   = 12
)

var (
	errTruncated = errors.New("image data is truncated")

	renderingChunkTypes = []string{"IHDR", "PLTE", "tRNS", "gAMA", "cHRM", "sRGB", "iCCP", "IDAT", "IEND"}
)

// stripJPEGMetadata copies the segments of data that affect rendering, without recompressing them,
// and drops whatever follows the end marker. It also returns the EXIF block, if there is one.
func stripJPEGMetadata(data []byte) (stripped, exif []byte, err error) {
	stripped = append(make([]byte, 0, len(data)), jpegSignature...)
	remaining := data[len(jpegSignature):]
	for {
		markerIndex := findJPEGMarker(remaining)
		if markerIndex < 0 {
			return nil, nil, errTruncated
		}
		stripped = append(stripped, remaining[:markerIndex]...)
		remaining = remaining[markerIndex:]
		marker := remaining[1]
		if marker == markerEndOfImage {
			return append(stripped, markerPrefix, markerEndOfImage), exif, nil
		}
		if len(remaining) < jpegHeaderSize {
			return nil, nil, errTruncated
		}
		segmentSize := 2 + int(binary.BigEndian.Uint16(remaining[2:]))
		if segmentSize < jpegHeaderSize || segmentSize > len(remaining) {
			return nil, nil, errTruncated
		}
		payload := remaining[jpegHeaderSize:segmentSize]
		if block, isEXIF := bytes.CutPrefix(payload, []byte("Exif\x00\x00")); isEXIF && marker == markerEXIF {
			exif = block
		}
		if isRenderingSegment(marker, payload) {
			stripped = append(stripped, remaining[:segmentSize]...)
		}
		remaining = remaining[segmentSize:]
	}
}

// findJPEGMarker returns the index of the next segment's marker, or -1. It skips entropy-coded data,
// in which the prefix byte is followed by a stuffed zero, a restart marker or padding.
func findJPEGMarker(data []byte) int {
	for index := range len(data) - 1 {
		if data[index] != markerPrefix {
			continue
		}
		next := data[index+1]
		isRestart := next >= markerFirstRestart && next <= markerLastRestart
		if next != 0 && next != markerPrefix && !isRestart {
			return index
		}
	}
	return -1
}

func isRenderingSegment(marker byte, payload []byte) bool {
	switch marker {
	case markerJFIF, markerAdobe:
		return true
	case markerICC:
		return bytes.HasPrefix(payload, []byte("ICC_PROFILE\x00"))
	case markerComment:
		return false
	default:
		return marker < markerJFIF || marker > markerLastApp
	}
}

// stripPNGMetadata is the PNG counterpart of stripJPEGMetadata.
func stripPNGMetadata(data []byte) (stripped, exif []byte, err error) {
	stripped = append(make([]byte, 0, len(data)), pngSignature...)
	remaining := data[len(pngSignature):]
	for len(remaining) >= pngFrameSize {
		chunkSize := pngFrameSize + int64(binary.BigEndian.Uint32(remaining))
		if chunkSize > int64(len(remaining)) {
			break
		}
		chunkType := string(remaining[4:8])
		if slices.Contains(renderingChunkTypes, chunkType) {
			stripped = append(stripped, remaining[:chunkSize]...)
		}
		switch chunkType {
		case "eXIf":
			exif = remaining[8 : chunkSize-4]
		case "IEND":
			return stripped, exif, nil
		}
		remaining = remaining[chunkSize:]
	}
	return nil, nil, errTruncated
}
