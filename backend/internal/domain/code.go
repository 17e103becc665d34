package domain

import (
	cryptorand "crypto/rand"
	"math/rand/v2"
	"strings"
	"unicode"
)

const (
	// CodeLength is the number of characters of an invite code or a claim code.
	CodeLength = 6
	// codeAlphabet omits the look-alike characters 0, O, 1, I and L.
	codeAlphabet = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
)

// NewRandom returns a cryptographically strong generator seeded from crypto/rand.
func NewRandom() *rand.Rand {
	var seed [32]byte
	_, _ = cryptorand.Read(seed[:])        // Read never returns an error.
	return rand.New(rand.NewChaCha8(seed)) //nolint:gosec // ChaCha8 is cryptographically strong.
}

// NewJoinCode returns a random invite code or claim code.
func NewJoinCode() string {
	random := NewRandom()
	code := make([]byte, CodeLength)
	for index := range code {
		code[index] = codeAlphabet[random.IntN(len(codeAlphabet))]
	}
	return string(code)
}

// NormalizeCode converts a typed invite, claim or sign-in code to upper case and ASCII digits,
// without spaces, dashes or invisible marks.
func NormalizeCode(code string) string {
	return strings.Map(func(character rune) rune {
		if isInvisible(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(toASCIIDigit(character))
	}, code)
}
