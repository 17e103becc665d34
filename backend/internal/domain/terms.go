package domain

import (
	"cmp"
	"slices"
)

// MaxSlotCount is the largest number of slots, and so of rounds, in a committee.
const MaxSlotCount = 50

// The fields of Terms that stay editable after Start.
const (
	FieldName                = "name"
	FieldGraceDays           = "graceDays"
	FieldPaymentInstructions = "paymentInstructions"
)

// Normalize trims the text fields and returns the validation error of the first invalid field.
func (t *Terms) Normalize() error {
	var nameErr, currencyErr, instructionsErr error
	t.Name, nameErr = normalizeLine(FieldName, t.Name, 3, 60)
	t.Currency, currencyErr = normalizeCurrency(t.Currency)
	t.PaymentInstructions, instructionsErr = normalizeText(FieldPaymentInstructions, t.PaymentInstructions, 0, 300)
	_, timeZoneErr := LoadTimeZone(t.TimeZone)
	return cmp.Or(
		nameErr,
		currencyErr,
		ValidateRange("contributionMinor", t.ContributionMinor, 1, MaxAmountMinor),
		ValidateEnum("frequency", t.Frequency, FrequencyWeekly, FrequencyFortnightly, FrequencyMonthly),
		t.StartDate.Validate("startDate"),
		ValidateRange(FieldGraceDays, t.GraceDays, 0, 14),
		ValidateRange("slotCount", t.SlotCount, 2, MaxSlotCount),
		timeZoneErr,
		instructionsErr,
	)
}

// TermsPatch is a partial update of Terms. A nil field is left unchanged.
type TermsPatch struct {
	Name                 *string
	Currency             *string
	ContributionMinor    *int64
	Frequency            *Frequency
	StartDate            *Date
	GraceDays            *int
	SlotCount            *int
	TimeZone             *string
	AutoConfirmRecipient *bool
	PaymentInstructions  *string
}

// UpdateTerms applies patch to the committee and returns the names of the fields that changed.
func (a *Access) UpdateTerms(patch TermsPatch) ([]string, error) {
	terms := patch.apply(a.Committee.Terms)
	if err := cmp.Or(a.CheckEdit(), terms.Normalize()); err != nil {
		return nil, err
	}
	changedFields := listChangedFields(a.Committee.Terms, terms)
	for _, field := range changedFields {
		isEditable := slices.Contains([]string{FieldName, FieldGraceDays, FieldPaymentInstructions}, field)
		if !isEditable && a.Committee.Status != CommitteeDraft {
			return nil, &Error{Code: CodeFieldLocked, Field: field, Message: field + " is locked after Start"}
		}
	}
	if activeCount := len(a.Roster.Active()); terms.SlotCount < activeCount {
		return nil, NewError(CodeSlotCountTooLow, "slotCount %d is below the %d active memberships", terms.SlotCount, activeCount)
	}
	if terms.SlotCount < a.Committee.SlotCount {
		a.Roster.compactNumbering()
	}
	a.Committee.Terms = terms
	return changedFields, nil
}

func (p TermsPatch) apply(terms Terms) Terms {
	assignIfSet(&terms.Name, p.Name)
	assignIfSet(&terms.Currency, p.Currency)
	assignIfSet(&terms.ContributionMinor, p.ContributionMinor)
	assignIfSet(&terms.Frequency, p.Frequency)
	assignIfSet(&terms.StartDate, p.StartDate)
	assignIfSet(&terms.GraceDays, p.GraceDays)
	assignIfSet(&terms.SlotCount, p.SlotCount)
	assignIfSet(&terms.TimeZone, p.TimeZone)
	assignIfSet(&terms.AutoConfirmRecipient, p.AutoConfirmRecipient)
	assignIfSet(&terms.PaymentInstructions, p.PaymentInstructions)
	return terms
}

func assignIfSet[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

func listChangedFields(before, after Terms) []string {
	var fields []string
	appendIf := func(field string, changed bool) {
		if changed {
			fields = append(fields, field)
		}
	}
	appendIf(FieldName, before.Name != after.Name)
	appendIf("currency", before.Currency != after.Currency)
	appendIf("contributionMinor", before.ContributionMinor != after.ContributionMinor)
	appendIf("frequency", before.Frequency != after.Frequency)
	appendIf("startDate", before.StartDate != after.StartDate)
	appendIf(FieldGraceDays, before.GraceDays != after.GraceDays)
	appendIf("slotCount", before.SlotCount != after.SlotCount)
	appendIf("timeZone", before.TimeZone != after.TimeZone)
	appendIf("autoConfirmRecipient", before.AutoConfirmRecipient != after.AutoConfirmRecipient)
	appendIf(FieldPaymentInstructions, before.PaymentInstructions != after.PaymentInstructions)
	return fields
}
