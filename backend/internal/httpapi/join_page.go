package httpapi

import (
	_ "embed" // Enables go:embed.
	"html/template"
	"net/http"
	"regexp"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"baari/api"
	"baari/internal/domain"
)

var (
	//go:embed join_page.html
	joinPageSource   string
	joinPageTemplate = template.Must(template.New("join").Parse(joinPageSource))
	joinCodePattern  = regexp.MustCompile(`^[A-Z0-9]{6}$`)
)

// GetJoinPage does not look the code up, so the page reveals nothing about a committee. For a
// malformed code it explains that the link is incomplete and does not echo the input.
func (h *handlers) GetJoinPage(c *gin.Context, code api.Code) {
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Header("Referrer-Policy", "no-referrer")
	c.Render(http.StatusOK, render.HTML{
		Template: joinPageTemplate,
		Data:     gin.H{"Code": joinCodePattern.FindString(domain.NormalizeCode(code))},
	})
}
