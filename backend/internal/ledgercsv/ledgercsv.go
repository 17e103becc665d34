// Package ledgercsv renders a committee's ledger as a spreadsheet.
package ledgercsv

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"baari/internal/domain"
)

// byteOrderMark makes Excel decode the file as UTF-8.
const byteOrderMark = "\ufeff"

type document struct {
	committee *domain.Committee
	roster    domain.Roster
	ledger    *domain.Ledger
	labels    labels
}

// Render returns four tables separated by blank rows: the totals, the amounts paid by member and
// round, the states by member and round, and the unsettled covers if there are any.
func Render(committee *domain.Committee, roster domain.Roster, ledger *domain.Ledger, locale domain.Locale) ([]byte, error) {
	d := document{committee: committee, roster: roster, ledger: ledger, labels: labelsByLocale[locale]}
	amountTable := d.buildAmountTable()
	records := slices.Concat(d.buildSummaryTable(), amountTable, d.buildStateTable(), d.buildDebtTable())

	// RFC 4180 requires the same number of fields in every record.
	columnCount := len(amountTable[len(amountTable)-1])
	for index, record := range records {
		records[index] = append(record, make([]string, columnCount-len(record))...)
	}
	output := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	err := writer.WriteAll(records)
	return output.Bytes(), err
}

func (d *document) buildSummaryTable() [][]string {
	return [][]string{
		{d.labels.committee, escapeFormula(d.committee.Name)},
		{d.labels.currency, d.committee.Currency},
		{d.labels.contribution, d.formatAmount(d.committee.ContributionMinor)},
		{d.labels.collected, d.formatAmount(d.ledger.CollectedMinor)},
		{d.labels.paidOut, d.formatAmount(d.ledger.PaidOutMinor)},
		{d.labels.cashBalance, d.formatAmount(d.ledger.CashBalanceMinor)},
	}
}

func (d *document) buildAmountTable() [][]string {
	header := append(d.buildGridHeader(), d.labels.paid, d.labels.received, d.labels.remaining, d.labels.net)
	totalRecord := []string{"", d.labels.total}
	totals := make([]int64, len(header)-len(totalRecord))
	records := [][]string{{}, header}
	for _, row := range d.ledger.Rows {
		record := d.buildRowHeader(row)
		statement := []int64{row.PaidMinor, row.ReceivedMinor, row.RemainingMinor, row.NetMinor}
		for index, amountMinor := range slices.Concat(row.PaidMinorByRound, statement) {
			record = append(record, d.formatAmount(amountMinor))
			totals[index] += amountMinor
		}
		records = append(records, record)
	}
	for _, totalMinor := range totals {
		totalRecord = append(totalRecord, d.formatAmount(totalMinor))
	}
	return append(records, totalRecord)
}

func (d *document) buildStateTable() [][]string {
	records := [][]string{{}, d.buildGridHeader()}
	for _, row := range d.ledger.Rows {
		record := d.buildRowHeader(row)
		for index := range row.ContributionStates {
			record = append(record, d.formatState(row, index+1))
		}
		records = append(records, record)
	}
	return records
}

func (d *document) buildDebtTable() [][]string {
	if len(d.ledger.Debts) == 0 {
		return nil
	}
	records := [][]string{{}, {d.labels.debts}, {d.labels.round, d.labels.debtor, d.labels.creditor, d.labels.amount}}
	for _, debt := range d.ledger.Debts {
		records = append(records, []string{
			strconv.Itoa(debt.RoundNumber),
			d.formatName(debt.DebtorMembershipID),
			d.formatName(debt.CreditorMembershipID),
			d.formatAmount(debt.AmountMinor),
		})
	}
	return records
}

func (d *document) buildGridHeader() []string {
	header := []string{d.labels.turn, d.labels.member}
	for index := range d.ledger.Rows[0].ContributionStates {
		header = append(header, fmt.Sprintf(d.labels.roundFormat, index+1, d.committee.DueDate(index+1)))
	}
	return header
}

func (d *document) buildRowHeader(row *domain.LedgerRow) []string {
	return []string{strconv.Itoa(d.roster.Find(row.MembershipID).PayoutRound), d.formatName(row.MembershipID)}
}

// formatState tells two kinds of due contribution apart, as the app's register does.
func (d *document) formatState(row *domain.LedgerRow, roundNumber int) string {
	switch state := row.ContributionStates[roundNumber-1]; {
	case state == domain.ContributionDue && row.PaidMinorByRound[roundNumber-1] > 0:
		return d.labels.partPaid
	case state == domain.ContributionDue && roundNumber > d.committee.CurrentRound:
		return d.labels.notDue
	default:
		return d.labels.states[state]
	}
}

func (d *document) formatName(membershipID string) string {
	return escapeFormula(d.roster.Find(membershipID).DisplayName)
}

func (d *document) formatAmount(amountMinor int64) string {
	return domain.FormatAmount(amountMinor, d.committee.Currency)
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate as a formula.
func escapeFormula(text string) string {
	if strings.IndexAny(text, "=+-@＝＋－＠") == 0 {
		return "'" + text
	}
	return text
}
