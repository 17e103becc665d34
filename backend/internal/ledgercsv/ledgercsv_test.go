package ledgercsv

import (
	"bytes"
	"encoding/csv"
	"testing"

	"github.com/stretchr/testify/require"

	"baari/internal/domain"
)

func FuzzRenderKeepsNamesAsText(f *testing.F) {
	for _, seed := range []string{"=1+1", "-2", "+92300", "\t=cmd", `a","=b`, "عید"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, typed string) {
		name, err := domain.NormalizeDisplayName(typed)
		if err != nil {
			return
		}
		ledger := &domain.Ledger{Rows: []*domain.LedgerRow{{MembershipID: "1"}}}
		content, err := Render(&domain.Committee{}, domain.Roster{{ID: "1", DisplayName: name}}, ledger, domain.LocaleUrdu)
		require.NoError(t, err)
		records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
		require.NoError(t, err)

		cell := records[len(records)-1][1]
		require.NotRegexp(t, `^[=+\-@\t\r]`, cell)
		require.Contains(t, []string{name, "'" + name}, cell)
	})
}
