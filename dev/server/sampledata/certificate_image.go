package sampledata

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"math"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goitalic"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

const (
	certificateWidth  = 1120
	certificateHeight = 792
)

var (
	paperColor = color.RGBA{R: 252, G: 249, B: 240, A: 255}
	inkColor   = color.RGBA{R: 22, G: 44, B: 84, A: 255}
	goldColor  = color.RGBA{R: 176, G: 138, B: 62, A: 255}
)

// certificate is the text of a sample document.
type certificate struct {
	issuer  string
	heading string
	holder  string
	title   string
	summary string
	number  string
}

type textLine struct {
	text     string
	fontData []byte
	size     float64
	baseline int
}

// drawCertificate returns document as a JPEG.
func drawCertificate(document certificate) ([]byte, error) {
	page := image.NewRGBA(image.Rect(0, 0, certificateWidth, certificateHeight))

	drawFrame(page)
	drawSeal(page, image.Pt(certificateWidth/2, 632), 52)

	lines := []textLine{
		{document.issuer, goregular.TTF, 26, 122},
		{document.heading, gobold.TTF, 68, 220},
		{"This is to certify that", goitalic.TTF, 24, 286},
		{document.holder, gobold.TTF, 48, 356},
		{"has completed", goitalic.TTF, 24, 410},
		{document.title, gobold.TTF, 36, 470},
		{document.summary, goregular.TTF, 26, 528},
		{"No. " + document.number + "  ·  Sample document", goregular.TTF, 18, 722},
	}

	for _, line := range lines {
		if err := drawCenteredText(page, line); err != nil {
			return nil, err
		}
	}

	var photo bytes.Buffer

	err := jpeg.Encode(&photo, page, nil)

	return photo.Bytes(), err
}

func drawFrame(page *image.RGBA) {
	layers := []struct {
		inset int
		color color.RGBA
	}{{0, paperColor}, {24, inkColor}, {34, paperColor}, {42, goldColor}, {45, paperColor}}

	for _, layer := range layers {
		draw.Draw(page, page.Bounds().Inset(layer.inset), image.NewUniform(layer.color), image.Point{}, draw.Src)
	}
}

func drawSeal(page *image.RGBA, center image.Point, radius int) {
	for y := -radius; y <= radius; y++ {
		for x := -radius; x <= radius; x++ {
			distance := math.Hypot(float64(x), float64(y)) / float64(radius)
			edge := 0.95 + 0.05*math.Cos(24*math.Atan2(float64(y), float64(x)))
			isInRing := distance > 0.66 && distance < 0.72

			if distance < edge && !isInRing {
				page.SetRGBA(center.X+x, center.Y+y, goldColor)
			}
		}
	}
}

func drawCenteredText(page *image.RGBA, line textLine) error {
	typeface, err := opentype.Parse(line.fontData)
	if err != nil {
		return err
	}

	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: line.size, DPI: 72})
	if err != nil {
		return err
	}

	drawer := font.Drawer{Dst: page, Src: image.NewUniform(inkColor), Face: face}
	drawer.Dot = fixed.P((certificateWidth-drawer.MeasureString(line.text).Round())/2, line.baseline)
	drawer.DrawString(line.text)

	return face.Close()
}
