package httpapi

import (
	"encoding/json"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"baari/api"
	"baari/internal/domain"
)

func FuzzDecodeJSON(f *testing.F) {
	for _, body := range []string{``, `null`, `{"id": null}`, `{"id": "1", "amountMinor": 1e99}`, `{"id": "1", "amountMinor": 5, "paidDate": ""}`} {
		f.Add([]byte(body))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		var request api.CashPaymentRequest
		if err := decodeJSON(body, &request); err != nil {
			require.Equal(t, domain.CodeValidationFailed, toAPIError(err).Code)
			return
		}
		require.True(t, json.Valid(body) && utf8.Valid(body))
	})
}
