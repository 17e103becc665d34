package httpapi_test

import (
	"bytes"
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/apitest"
)

// exportLedger returns the records of the CSV, each joined by "|" and without its padding.
func exportLedger(t *testing.T, committee *apitest.Committee, query string) []string {
	content, hasByteOrderMark := bytes.CutPrefix(committee.Admin.Get(committee.Path+"/ledger.csv"+query).RequireSuccess().Body, []byte("\ufeff"))
	require.True(t, hasByteOrderMark)
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	return mapItems(records, func(record []string) string { return strings.TrimRight(strings.Join(record, "|"), "|") })
}

// newLedgerFixture pays out round 1 of Rs 5,000.05 after a part payment, a reversal and a cover, and
// then records Rs 19.15 from Sana for round 2.
func newLedgerFixture(t *testing.T) activeFixture {
	f := newActiveFixture(t, apitest.Object{"contributionMinor": 500_005})
	f.ReviewPayment(f.SubmitPayment(f.bilal, 1, apitest.Object{"amountMinor": 200_001}), "confirm")
	postReversal(f.Admin, f.RecordCash(f.sana, 1, apitest.Object{"amountMinor": 500_005})).RequireSuccess()
	f.RecordCash(f.bilal, 1, apitest.Object{"amountMinor": 300_004, "creditorMembershipId": f.sana.MembershipID})
	f.PayOutRound(1)
	f.RecordCash(f.sana, 2, apitest.Object{"amountMinor": 1915})
	return f
}

func TestLedgerTotalsLeaveTheRecipientsShareOutOfCashInHand(t *testing.T) {
	t.Parallel()
	ledger := newLedgerFixture(t).GetLedger()
	assert.Equal(t, []int64{2_001_935, 1_500_015, 1915}, []int64{ledger.CollectedMinor, ledger.PaidOutMinor, ledger.CashBalanceMinor})
}

func TestLedgerRowIsTheMembersStatement(t *testing.T) {
	t.Parallel()
	f := newLedgerFixture(t)
	assert.Equal(t, api.LedgerRow{
		MembershipID:       f.sana.MembershipID,
		PaidMinor:          501_920,
		RemainingMinor:     998_095,
		NetMinor:           501_920,
		ContributionStates: []api.ContributionState{"confirmed", "due", "due"},
		PartPayments:       []api.PartPayment{{RoundNumber: 2, PaidMinor: 1915}},
	}, f.GetLedger().Rows[2])
}

func TestExportAgreesWithTheLedgerToTheMinorUnit(t *testing.T) {
	t.Parallel()
	const gridHeader = "Turn|Member|Round 1 (2027-01-10)|Round 2 (2027-02-10)|Round 3 (2027-03-10)"
	assert.Equal(t, []string{
		"Committee|Eid Committee", "Currency|PKR", "Amount per round|5000.05",
		"Collected|20019.35", "Paid out|15000.15", "In hand|19.15",
		"",
		gridHeader + "|Paid|Received|Still to pay|Paid less received",
		"1|Ayesha|5000.05|0|0|5000.05|15000.15|10000.10|-10000.10",
		"2|Bilal|5000.05|5000.05|0|10000.10|0|5000.05|10000.10",
		"3|Sana|5000.05|19.15|0|5019.20|0|9980.95|5019.20",
		"|Total|15000.15|5019.20|0|20019.35|15000.15|24981.10|5019.20",
		"",
		gridHeader,
		"1|Ayesha|Confirmed|Due|Not due", "2|Bilal|Confirmed|Confirmed|Not due", "3|Sana|Confirmed|Part paid|Not due",
		"",
		"Covers not yet repaid", "Round|Owes|Covered by|Amount", "1|Bilal|Sana|3000.04",
	}, exportLedger(t, newLedgerFixture(t).Committee, ""))
}

func TestCancelledLedgerShowsWhoIsOwedAndWhoOwes(t *testing.T) {
	t.Parallel()
	f := newLedgerFixture(t)

	f.Cancel()

	rows := f.GetLedger().Rows
	assert.Equal(t, []int64{-1_000_010, 500_005, 501_920}, mapItems(rows, func(row api.LedgerRow) int64 { return row.NetMinor }))
	assert.Zero(t, rows[1].RemainingMinor)
}

func TestExportKeepsNamesAsText(t *testing.T) {
	t.Parallel()
	_, committee := newDraft(t, apitest.Object{"name": "عید کمیٹی", "slotCount": 5})
	for _, name := range []string{"=1+1", "@SUM(A1)", "<b>Ali</b>", `Khan, "Baji"`} {
		committee.AddNameOnlyMember(name)
	}
	expected := []string{"Committee|عید کمیٹی", "2|'=1+1", "3|'@SUM(A1)", "4|<b>Ali</b>", `5|Khan, "Baji"`}
	assert.Subset(t, exportLedger(t, committee, ""), expected)
}

func TestExportUsesTheCallersLocaleUnlessOneIsGiven(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.Admin.Patch("/me", apitest.Object{"locale": "ur"}).RequireSuccess()

	assert.Contains(t, exportLedger(t, f.Committee, ""), "موجود رقم|0")
	assert.Contains(t, exportLedger(t, f.Committee, "?locale=en"), "In hand|0")
	f.Admin.Get(f.Path + "/ledger.csv?locale=fr").RequireFieldError("locale")
}
