package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/domain"
	"baari/internal/service"
)

func (h *handlers) GetInvitePreview(c *gin.Context, code api.Code) {
	preview, err := h.service.GetInvitePreview(c.Request.Context(), getUserID(c), code)
	respond(c, http.StatusOK, preview, err)
}

func (h *handlers) JoinCommittee(c *gin.Context) {
	request, ok := bindJSON[api.JoinRequest](c)
	if !ok {
		return
	}
	membership, err := h.service.JoinCommittee(c.Request.Context(), getUserID(c), request.Code)
	respond(c, http.StatusOK, membership, err)
}

func (h *handlers) AddMember(c *gin.Context) {
	request, ok := bindJSON[api.AddMemberRequest](c)
	if !ok {
		return
	}
	membership, err := h.service.AddMember(c.Request.Context(), getUserID(c), service.NameOnlyMember{
		ID:           request.ID,
		CommitteeID:  request.CommitteeID,
		DisplayName:  request.DisplayName,
		ContactPhone: getValue(request.ContactPhone),
	})
	respond(c, http.StatusCreated, membership, err)
}

func (h *handlers) UpdateMembership(c *gin.Context, id api.ID) {
	request, ok := bindJSON[api.UpdateMembershipRequest](c)
	if !ok {
		return
	}
	membership, err := h.service.UpdateMembership(c.Request.Context(), getUserID(c), id, domain.MembershipPatch{
		DisplayName:       request.DisplayName,
		ContactPhone:      convertNullToEmpty(request.ContactPhone),
		Role:              (*domain.Role)(request.Role),
		PayoutRound:       request.PayoutRound,
		PayerMembershipID: convertNullToEmpty(request.PayerMembershipID),
	})
	respond(c, http.StatusOK, membership, err)
}

func (h *handlers) DeleteMembership(c *gin.Context, id api.ID) {
	respondNoContent(c, h.service.DeleteMembership(c.Request.Context(), getUserID(c), id))
}

func (h *handlers) ApproveMembership(c *gin.Context, id api.ID) {
	membership, err := h.service.ApproveMembership(c.Request.Context(), getUserID(c), id)
	respond(c, http.StatusOK, membership, err)
}

func (h *handlers) IssueClaimCode(c *gin.Context, id api.ID) {
	claimCode, err := h.service.IssueClaimCode(c.Request.Context(), getUserID(c), id)
	respond(c, http.StatusOK, claimCode, err)
}

func (h *handlers) UnlinkMembership(c *gin.Context, id api.ID) {
	request, ok := bindJSON[api.ReasonRequest](c)
	if !ok {
		return
	}
	membership, err := h.service.UnlinkMembership(c.Request.Context(), getUserID(c), id, request.Reason)
	respond(c, http.StatusOK, membership, err)
}
