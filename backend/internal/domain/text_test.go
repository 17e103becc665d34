package domain_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baari/internal/domain"
)

func TestNormalizeCode(t *testing.T) {
	t.Parallel()
	for _, typed := range []string{"k7m 4qx", "K7M-4QX", " K7M–4QX\n", "\u2066K۷M٤QX\u2069"} {
		assert.Equal(t, "K7M4QX", domain.NormalizeCode(typed))
	}
}

func TestDisplayNameOfInvisibleCharactersIsRefused(t *testing.T) {
	t.Parallel()
	_, err := domain.NormalizeDisplayName("\u200f\u00a0\u200b")
	assert.Error(t, err)
}

// fuzzNormalizer checks that an accepted value matches pattern and is unchanged by normalizing it again.
func fuzzNormalizer(f *testing.F, normalize func(string) (string, error), pattern string, seeds ...string) {
	for _, seed := range seeds {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		normalized, err := normalize(text)
		if err != nil {
			return
		}
		require.Regexp(t, pattern, normalized)
		again, err := normalize(normalized)
		require.NoError(t, err)
		require.Equal(t, normalized, again)
	})
}

func FuzzNormalizeDisplayName(f *testing.F) {
	fuzzNormalizer(f, domain.NormalizeDisplayName, `^\P{Cc}{1,60}$`, " O'Neil ", "نسرین", "a\x00", "\xff")
}

func FuzzNormalizeEmail(f *testing.F) {
	fuzzNormalizer(f, domain.NormalizeEmail, `^[^\sA-Z@]+@[^\sA-Z@]+$`, " Sana@Example.COM ", "a@b.c\r\nBcc: d@e.f", `"a b"@c.d`)
}

func FuzzNormalizePhone(f *testing.F) {
	normalize := func(text string) (string, error) { return domain.NormalizePhone("phone", text) }
	fuzzNormalizer(f, normalize, `^\+\d+$`, "0300-1234567", "\u202a+92 300 1234567\u202c", "tel:+14165550123")
}

func FuzzNormalizeCode(f *testing.F) {
	normalize := func(text string) (string, error) { return domain.NormalizeCode(text), nil }
	fuzzNormalizer(f, normalize, `^[^\sa-z-]*$`, "k7m 4qx", "۱۲۳-٤٥٦")
}

func FuzzParseCursor(f *testing.F) {
	normalize := func(text string) (string, error) {
		sequence, err := domain.ParseCursor(text)
		return strconv.FormatInt(sequence, 10), err
	}
	fuzzNormalizer(f, normalize, `^[1-9]\d*$`, "", "42", "-1", "99999999999999999999")
}
