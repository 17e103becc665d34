package httpapi

import (
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"baari/api"
	"baari/internal/domain"
)

func (h *handlers) SubmitPayment(c *gin.Context, id api.ID) {
	image, ok := bindImage(c)
	if !ok {
		return
	}
	defer image.Close()
	amountMinor, err := strconv.ParseInt(domain.NormalizeDigits(c.PostForm("amountMinor")), 10, 64)
	if err != nil {
		respondError(c, domain.NewValidationError("amountMinor", "must be an integer"))
		return
	}
	contribution, err := h.service.SubmitPayment(c.Request.Context(), getUserID(c), id, domain.PaymentInput{
		ID:          c.PostForm("id"),
		AmountMinor: amountMinor,
		PaidDate:    domain.Date(c.PostForm("paidDate")),
		Method:      domain.PaymentMethod(c.PostForm("method")),
		Reference:   c.PostForm("reference"),
	}, image)
	respond(c, http.StatusCreated, contribution, err)
}

func (h *handlers) ReviewPayment(c *gin.Context, id api.ID) {
	request, ok := bindJSON[api.ReviewRequest](c)
	if !ok {
		return
	}
	contribution, err := h.service.ReviewPayment(c.Request.Context(), getUserID(c), id, domain.Review{
		PaymentID: request.PaymentID,
		Decision:  domain.ReviewDecision(request.Decision),
		Reason:    getValue(request.Reason),
	})
	respond(c, http.StatusOK, contribution, err)
}

func (h *handlers) RecordCashPayment(c *gin.Context, id api.ID) {
	request, ok := bindJSON[api.CashPaymentRequest](c)
	if !ok {
		return
	}
	contribution, err := h.service.RecordCashPayment(c.Request.Context(), getUserID(c), id, domain.PaymentInput{
		ID:                   request.ID,
		AmountMinor:          request.AmountMinor,
		PaidDate:             domain.Date(request.PaidDate),
		CreditorMembershipID: getValue(request.CreditorMembershipID),
	})
	respond(c, http.StatusCreated, contribution, err)
}

func (h *handlers) ReversePayment(c *gin.Context, id api.ID) {
	request, ok := bindJSON[api.ReasonRequest](c)
	if !ok {
		return
	}
	contribution, err := h.service.ReversePayment(c.Request.Context(), getUserID(c), id, request.Reason)
	respond(c, http.StatusOK, contribution, err)
}

func (h *handlers) SettleDebt(c *gin.Context, id api.ID) {
	contribution, err := h.service.SettleDebt(c.Request.Context(), getUserID(c), id)
	respond(c, http.StatusOK, contribution, err)
}
