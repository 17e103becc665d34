// Package rapidtest makes the rapid properties of a test binary reproducible.
package rapidtest

import (
	"flag"
	"strconv"
	"testing"

	_ "pgregory.net/rapid" // Registers the -rapid.* flags.
)

// RunSeeded runs the tests with a fixed seed and checkCount checks per property. The flags
// -rapid.seed and -rapid.checks override both.
func RunSeeded(m *testing.M, checkCount int) {
	for name, value := range map[string]int{"rapid.seed": 1, "rapid.checks": checkCount} {
		if err := flag.Set(name, strconv.Itoa(value)); err != nil {
			panic(err)
		}
	}
	m.Run()
}
