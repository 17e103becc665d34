package ledgercsv

import "baari/internal/domain"

// labels holds the text of an export in one language.
type labels struct {
	committee, currency, contribution, collected, paidOut, cashBalance string
	turn, member, roundFormat, paid, received, remaining, net, total   string
	debts, debtor, creditor, amount, round, partPaid, notDue           string
	states                                                             map[domain.ContributionState]string
}

var labelsByLocale = map[domain.Locale]labels{
	domain.LocaleEnglish: {
		committee:    "Committee",
		currency:     "Currency",
		contribution: "Amount per round",
		collected:    "Collected",
		paidOut:      "Paid out",
		cashBalance:  "In hand",
		turn:         "Turn",
		member:       "Member",
		roundFormat:  "Round %d (%s)",
		paid:         "Paid",
		received:     "Received",
		remaining:    "Still to pay",
		net:          "Paid less received",
		total:        "Total",
		debts:        "Covers not yet repaid",
		debtor:       "Owes",
		creditor:     "Covered by",
		amount:       "Amount",
		round:        "Round",
		partPaid:     "Part paid",
		notDue:       "Not due",
		states: map[domain.ContributionState]string{
			domain.ContributionDue:       "Due",
			domain.ContributionSubmitted: "Submitted",
			domain.ContributionConfirmed: "Confirmed",
			domain.ContributionRejected:  "Rejected",
			domain.ContributionOverdue:   "Overdue",
		},
	},
	domain.LocaleUrdu: {
		committee:    "کمیٹی",
		currency:     "کرنسی",
		contribution: "قسط",
		collected:    "جمع شدہ",
		paidOut:      "دی گئی رقم",
		cashBalance:  "موجود رقم",
		turn:         "باری",
		member:       "ممبر",
		roundFormat:  "باری %d (%s)",
		paid:         "ادا کیے",
		received:     "وصول کیے",
		remaining:    "ابھی دینے ہیں",
		net:          "ادائیگی اور وصولی کا فرق",
		total:        "میزان",
		debts:        "ادھار جو واپس ہونا ہے",
		debtor:       "کس کے ذمے",
		creditor:     "کس نے دیے",
		amount:       "رقم",
		round:        "باری",
		partPaid:     "کچھ ادا",
		notDue:       "واجب نہیں",
		states: map[domain.ContributionState]string{
			domain.ContributionDue:       "واجب الادا",
			domain.ContributionSubmitted: "رسید بھیج دی",
			domain.ContributionConfirmed: "تصدیق شدہ",
			domain.ContributionRejected:  "مسترد",
			domain.ContributionOverdue:   "تاریخ گزر گئی",
		},
	},
}
