package domain_test

import (
	"math/big"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"baari/internal/domain"
)

func TestFormatAmountUsesTheISOExponent(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		amountMinor        int64
		currency, expected string
	}{
		{100_000, "PKR", "1000"},
		{500_005, "PKR", "5000.05"},
		{0, "PKR", "0"},
		{-5, "PKR", "-0.05"},
		{250_000_000_000, "PKR", "2500000000"},
		{1500, "JPY", "1500"},
		{1500, "KWD", "1.500"},
	} {
		assert.Equal(t, testCase.expected, domain.FormatAmount(testCase.amountMinor, testCase.currency))
	}
}

func TestFormatAmountIsExact(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		amountMinor := rapid.Int64Range(-1e12, 1e12).Draw(t, "amountMinor")
		parsed, ok := new(big.Rat).SetString(domain.FormatAmount(amountMinor, "PKR"))
		require.True(t, ok)
		require.Zero(t, parsed.Cmp(big.NewRat(amountMinor, 100)))
	})
}
