package api

import _ "embed" // Enables go:embed.

// Document is the text of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
