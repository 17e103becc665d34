// Package receipt draws the transfer receipts that the demo data and the benchmark upload as proofs.
package receipt

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"math"
	"time"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
	"golang.org/x/image/vector"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const (
	width, height = 720, 960
	margin        = 64
	firstRowTop   = 500
	rowHeight     = 104
)

// The horizontal alignments, as the fraction of the free width that lies left of the text.
const alignLeft, alignCenter, alignRight = 0, 0.5, 1

var (
	successColor = image.NewUniform(color.RGBA{0x16, 0xa3, 0x4a, 0xff})
	textColor    = image.NewUniform(color.RGBA{0x11, 0x18, 0x27, 0xff})
	dividerColor = image.NewUniform(color.RGBA{0xe5, 0xe7, 0xeb, 0xff})
)

// Receipt holds the values that a receipt shows.
type Receipt struct {
	Rupees    int64
	Sender    string
	Recipient string
	PaidAt    time.Time
	Reference string
}

type textLine struct {
	text      string
	fontData  []byte
	fontSize  float64
	alignment float64
	baseline  int
}

// EncodeJPEG draws the receipt as a screenshot of a banking app.
func (r Receipt) EncodeJPEG() ([]byte, error) {
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	drawCheckMark(canvas, width/2, 150, 84)
	lines := []textLine{
		{"Transfer successful", goregular.TTF, 52, alignCenter, 315},
		{message.NewPrinter(language.English).Sprintf("Rs %d", r.Rupees), gobold.TTF, 96, alignCenter, 440},
	}
	rows := [][2]string{{"From", r.Sender}, {"To", r.Recipient}, {"Date", r.PaidAt.Format("2 Jan 2006")}, {"ID", r.Reference}}
	for index, row := range rows {
		top := firstRowTop + index*rowHeight
		draw.Draw(canvas, image.Rect(margin, top, width-margin, top+3), dividerColor, image.Point{}, draw.Src)
		lines = append(lines,
			textLine{row[0], goregular.TTF, 40, alignLeft, top + 68},
			textLine{row[1], gobold.TTF, 40, alignRight, top + 68})
	}
	for _, line := range lines {
		if err := drawText(canvas, line); err != nil {
			return nil, err
		}
	}
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, canvas, &jpeg.Options{Quality: 85})
	return encoded.Bytes(), err
}

func drawText(canvas draw.Image, line textLine) error {
	typeface, err := opentype.Parse(line.fontData)
	if err != nil {
		return err
	}
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: line.fontSize, DPI: 72})
	if err != nil {
		return err
	}
	drawer := font.Drawer{Dst: canvas, Src: textColor, Face: face}
	freeWidth := width - 2*margin - drawer.MeasureString(line.text).Round()
	drawer.Dot = fixed.P(margin+int(line.alignment*float64(freeWidth)), line.baseline)
	drawer.DrawString(line.text)
	return nil
}

func drawCheckMark(canvas draw.Image, centerX, centerY, radius float32) {
	circle := vector.NewRasterizer(width, firstRowTop)
	circle.MoveTo(centerX+radius, centerY)
	for degrees := 1; degrees <= 360; degrees++ {
		sine, cosine := math.Sincos(float64(degrees) * math.Pi / 180)
		circle.LineTo(centerX+radius*float32(cosine), centerY+radius*float32(sine))
	}
	circle.Draw(canvas, circle.Bounds(), successColor, image.Point{})

	mark := vector.NewRasterizer(width, firstRowTop)
	mark.MoveTo(centerX-46, centerY+4)
	for _, offset := range [][2]float32{{-35, -7}, {-13, 15}, {35, -33}, {46, -22}, {-13, 37}} {
		mark.LineTo(centerX+offset[0], centerY+offset[1])
	}
	mark.ClosePath()
	mark.Draw(canvas, mark.Bounds(), image.White, image.Point{})
}
