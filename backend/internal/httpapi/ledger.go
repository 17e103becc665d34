package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/domain"
)

func (h *handlers) GetLedger(c *gin.Context, id api.ID) {
	ledger, err := h.service.GetLedger(c.Request.Context(), getUserID(c), id)
	respond(c, http.StatusOK, ledger, err)
}

func (h *handlers) ExportLedger(c *gin.Context, id api.ID, params api.ExportLedgerParams) {
	content, err := h.service.ExportLedger(c.Request.Context(), getUserID(c), id, domain.Locale(getValue(params.Locale)))
	if err != nil {
		respondError(c, err)
		return
	}
	c.Header("Content-Disposition", `attachment; filename="register.csv"`)
	c.Data(http.StatusOK, "text/csv; charset=utf-8", content)
}
