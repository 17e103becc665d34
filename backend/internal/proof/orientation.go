package proof

import (
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
)

const (
	tiffHeaderSize = 8
	tiffEntrySize  = 12
	orientationTag = 0x0112
)

// uprightTransforms maps each EXIF orientation, except the upright 1, to the transform that undoes it.
var uprightTransforms = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// readOrientation returns the orientation tag of an EXIF block, or 0 if it is absent or corrupt.
// The parser behind imaging.Decode is not used because it allocates whatever size a tag declares.
func readOrientation(exif []byte) uint16 {
	if len(exif) < tiffHeaderSize {
		return 0
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if string(exif[:2]) == "II" {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(exif[4:]))
	if directoryOffset+2 > int64(len(exif)) {
		return 0
	}
	entries := exif[directoryOffset+2:]
	entryCount := min(int(byteOrder.Uint16(exif[directoryOffset:])), len(entries)/tiffEntrySize)
	for index := range entryCount {
		entry := entries[index*tiffEntrySize:]
		if byteOrder.Uint16(entry) == orientationTag {
			return byteOrder.Uint16(entry[8:])
		}
	}
	return 0
}
