package domain

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// NormalizeDisplayName trims a person's name and checks that it has 1 to 60 characters.
func NormalizeDisplayName(name string) (string, error) {
	return normalizeLine("displayName", name, 1, 60)
}

// NormalizeReason trims a reason and checks that it has 1 to 300 characters.
func NormalizeReason(reason string) (string, error) {
	return normalizeText("reason", reason, 1, 300)
}

// normalizeLine is normalizeText for a value without line breaks or tabs.
func normalizeLine(field, value string, minLength, maxLength int) (string, error) {
	line, err := normalizeText(field, value, minLength, maxLength)
	if strings.ContainsAny(line, "\r\n\t") {
		return "", NewValidationError(field, "must not contain line breaks or tabs")
	}
	return line, err
}

// normalizeText trims value and checks its length in Unicode code points.
func normalizeText(field, value string, minLength, maxLength int) (string, error) {
	text := strings.TrimFunc(value, isInvisible)
	if !utf8.ValidString(text) || strings.ContainsFunc(text, isForbiddenControl) {
		return "", NewValidationError(field, "must be UTF-8 without control characters")
	}
	if length := utf8.RuneCountInString(text); length < minLength || length > maxLength {
		return "", NewValidationError(field, "must have %d to %d characters (actual: %d)", minLength, maxLength, length)
	}
	return text, nil
}

func isForbiddenControl(character rune) bool {
	return unicode.IsControl(character) && !strings.ContainsRune("\r\n\t", character)
}

// isInvisible matches white space and the zero-width marks that chat apps add to copied text.
func isInvisible(character rune) bool {
	return unicode.In(character, unicode.White_Space, unicode.Bidi_Control, unicode.Join_Control) ||
		strings.ContainsRune("\u200b\u2060\ufeff", character)
}

// NormalizeDigits replaces the Arabic and Urdu digits of text with 0-9.
func NormalizeDigits(text string) string { return strings.Map(toASCIIDigit, text) }

// toASCIIDigit maps Arabic and Urdu digits to 0-9 and returns any other character unchanged.
func toASCIIDigit(character rune) rune {
	for _, zero := range []rune{'٠', '۰'} {
		if character >= zero && character <= zero+9 {
			return '0' + character - zero
		}
	}
	return character
}
