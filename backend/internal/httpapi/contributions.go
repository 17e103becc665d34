package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/domain"
)

func (h *handlers) ListContributions(c *gin.Context, params api.ListContributionsParams) {
	items, err := h.service.ListContributions(c.Request.Context(), getUserID(c), domain.ContributionFilter(params.Filter))
	respond(c, http.StatusOK, domain.List[domain.ContributionSummary]{Items: items}, err)
}

func (h *handlers) GetContribution(c *gin.Context, id api.ID) {
	contribution, err := h.service.GetContribution(c.Request.Context(), getUserID(c), id)
	respond(c, http.StatusOK, contribution, err)
}

func (h *handlers) GetRoundContribution(c *gin.Context, id api.ID, membershipID api.UUID) {
	contribution, err := h.service.GetRoundContribution(c.Request.Context(), getUserID(c), id, membershipID)
	respond(c, http.StatusOK, contribution, err)
}
