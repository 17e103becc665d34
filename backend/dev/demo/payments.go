package demo

import (
	"bytes"
	"cmp"
	"fmt"
	"hash/crc32"
	"strconv"
	"time"

	"baari/dev/receipt"
	"baari/internal/domain"
)

func (h *history) recordPayment(roundNumber int, payment payment, paidAt time.Time) error {
	services := h.app.Service
	contribution, err := services.GetRoundContribution(h.ctx, h.getAdminID(), h.getRoundID(roundNumber), h.getMembershipID(payment.member))
	if err != nil {
		return err
	}
	input := domain.PaymentInput{
		ID:                   domain.NewID(),
		AmountMinor:          cmp.Or(payment.rupees, h.rupees) * minorUnitsPerRupee,
		PaidDate:             domain.NewDate(paidAt),
		CreditorMembershipID: h.getMembershipID(payment.creditor),
	}
	if _, hasAccount := h.userIDs[payment.member]; !hasAccount || payment.member == h.admin {
		_, err = services.RecordCashPayment(h.ctx, h.getAdminID(), contribution.ID, input)
		return err
	}
	input.Method, input.Reference = h.deriveTransfer(payment.member, roundNumber)
	if payment.reusesReference {
		input.Method, input.Reference = h.deriveTransfer(payment.member, roundNumber-1)
	}
	if err := h.submitProof(contribution.ID, payment.member, input, paidAt); err != nil || payment.isUnreviewed {
		return err
	}
	review := domain.Review{PaymentID: input.ID, Decision: domain.DecisionConfirm}
	if payment.rejectReason != "" {
		review.Decision, review.Reason = domain.DecisionReject, payment.rejectReason
	}
	_, err = services.ReviewPayment(h.ctx, h.getAdminID(), contribution.ID, review)
	return err
}

func (h *history) submitProof(contributionID, member string, input domain.PaymentInput, paidAt time.Time) error {
	image, err := h.encodeReceipt(receipt.Receipt{
		Rupees:    input.AmountMinor / minorUnitsPerRupee,
		Sender:    getLatinName(member),
		Recipient: getLatinName(h.admin),
		PaidAt:    paidAt,
		Reference: input.Reference,
	})
	if err != nil {
		return err
	}
	_, err = h.app.Service.SubmitPayment(h.ctx, h.userIDs[member], contributionID, input, bytes.NewReader(image))
	return err
}

// deriveTransfer returns an arbitrary method and eight-digit reference that depend only on its arguments.
func (h *history) deriveTransfer(member string, roundNumber int) (domain.PaymentMethod, string) {
	checksum := int(crc32.ChecksumIEEE(fmt.Append(nil, h.name, member, roundNumber)))
	methods := []domain.PaymentMethod{domain.MethodWallet, domain.MethodBank}
	return methods[checksum%len(methods)], strconv.Itoa(10_000_000 + checksum%90_000_000)
}

func getLatinName(name string) string {
	for _, account := range accounts {
		if account.name == name {
			return cmp.Or(account.latinName, name)
		}
	}
	return name
}
