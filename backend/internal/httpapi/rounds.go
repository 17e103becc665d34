package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/domain"
)

func (h *handlers) GetRound(c *gin.Context, id api.ID) {
	round, err := h.service.GetRound(c.Request.Context(), getUserID(c), id)
	respond(c, http.StatusOK, round, err)
}

func (h *handlers) RecordPayout(c *gin.Context, id api.ID) {
	request, ok := bindJSON[api.PayoutRequest](c)
	if !ok {
		return
	}
	paidOutDate := domain.Date(request.PaidOutAt)
	round, err := h.service.RecordPayout(c.Request.Context(), getUserID(c), id, paidOutDate, getValue(request.ProofID))
	respond(c, http.StatusOK, round, err)
}

func (h *handlers) AcknowledgePayout(c *gin.Context, id api.ID) {
	request, ok := bindJSON[api.AcknowledgementRequest](c)
	if !ok {
		return
	}
	round, err := h.service.AcknowledgePayout(c.Request.Context(), getUserID(c), id, request.Received)
	respond(c, http.StatusOK, round, err)
}
