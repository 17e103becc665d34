package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/domain"
)

func (h *handlers) ListCommittees(c *gin.Context) {
	list, err := h.service.ListCommittees(c.Request.Context(), getUserID(c))
	respond(c, http.StatusOK, list, err)
}

func (h *handlers) CreateCommittee(c *gin.Context) {
	request, ok := bindJSON[api.CreateCommitteeRequest](c)
	if !ok {
		return
	}
	committee, err := h.service.CreateCommittee(c.Request.Context(), getUserID(c), request.ID, toTerms(request))
	respond(c, http.StatusCreated, committee, err)
}

// importCommitteeRequest is api.ImportCommitteeRequest with its allOf kept as an embedded struct,
// which the generator flattens.
type importCommitteeRequest struct {
	api.CreateCommitteeRequest
	CurrentRound        int                         `json:"currentRound"`
	Members             []domain.ImportedMember     `json:"members"`
	UnpaidContributions []domain.UnpaidContribution `json:"unpaidContributions,omitempty"`
}

func (h *handlers) ImportCommittee(c *gin.Context) {
	request, ok := bindJSON[importCommitteeRequest](c)
	if !ok {
		return
	}
	committee, err := h.service.ImportCommittee(c.Request.Context(), getUserID(c), request.ID, domain.CommitteeImport{
		Terms:               toTerms(request.CreateCommitteeRequest),
		CurrentRound:        request.CurrentRound,
		Members:             request.Members,
		UnpaidContributions: request.UnpaidContributions,
	})
	respond(c, http.StatusCreated, committee, err)
}

func (h *handlers) GetCommittee(c *gin.Context, id api.ID) {
	committee, err := h.service.GetCommittee(c.Request.Context(), getUserID(c), id)
	respond(c, http.StatusOK, committee, err)
}

func (h *handlers) UpdateCommittee(c *gin.Context, id api.ID) {
	request, ok := bindJSON[api.UpdateCommitteeRequest](c)
	if !ok {
		return
	}
	committee, err := h.service.UpdateCommittee(c.Request.Context(), getUserID(c), id, domain.TermsPatch{
		Name:                 request.Name,
		Currency:             request.Currency,
		ContributionMinor:    request.ContributionMinor,
		Frequency:            (*domain.Frequency)(request.Frequency),
		StartDate:            (*domain.Date)(request.StartDate),
		GraceDays:            request.GraceDays,
		SlotCount:            request.SlotCount,
		TimeZone:             request.TimeZone,
		AutoConfirmRecipient: request.AutoConfirmRecipient,
		PaymentInstructions:  request.PaymentInstructions,
	})
	respond(c, http.StatusOK, committee, err)
}

func (h *handlers) StartCommittee(c *gin.Context, id api.ID) {
	committee, err := h.service.StartCommittee(c.Request.Context(), getUserID(c), id)
	respond(c, http.StatusOK, committee, err)
}

func (h *handlers) CancelCommittee(c *gin.Context, id api.ID) {
	committee, err := h.service.CancelCommittee(c.Request.Context(), getUserID(c), id)
	respond(c, http.StatusOK, committee, err)
}

func (h *handlers) SetPayoutOrder(c *gin.Context, id api.ID) {
	request, ok := bindJSON[api.PayoutOrderRequest](c)
	if !ok {
		return
	}
	committee, err := h.service.SetPayoutOrder(c.Request.Context(), getUserID(c), id, request.MembershipIds)
	respond(c, http.StatusOK, committee, err)
}

func (h *handlers) ShufflePayoutOrder(c *gin.Context, id api.ID) {
	request, ok := bindJSON[api.ShuffleRequest](c)
	if !ok {
		return
	}
	committee, err := h.service.ShufflePayoutOrder(c.Request.Context(), getUserID(c), id, request.PinnedMembershipIds)
	respond(c, http.StatusOK, committee, err)
}

func toTerms(request api.CreateCommitteeRequest) domain.Terms {
	return domain.Terms{
		Name:                 request.Name,
		Currency:             request.Currency,
		ContributionMinor:    request.ContributionMinor,
		Frequency:            domain.Frequency(request.Frequency),
		StartDate:            domain.Date(request.StartDate),
		GraceDays:            request.GraceDays,
		SlotCount:            request.SlotCount,
		TimeZone:             request.TimeZone,
		AutoConfirmRecipient: request.AutoConfirmRecipient == nil || *request.AutoConfirmRecipient,
		PaymentInstructions:  getValue(request.PaymentInstructions),
	}
}
