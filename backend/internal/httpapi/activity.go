package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"baari/api"
)

func (h *handlers) ListActivity(c *gin.Context, params api.ListActivityParams) {
	page, err := h.service.ListActivity(c.Request.Context(), getUserID(c), params.CommitteeID, getValue(params.Cursor))
	respond(c, http.StatusOK, page, err)
}
