package domain

import (
	"fmt"
	"strings"
)

// MaxAmountMinor is the largest contribution or payment. Pots and totals may exceed it.
const MaxAmountMinor = 100_000_000

// currencyExponents maps each ISO 4217 currency to its number of minor unit digits. Locale data
// (CLDR) is no substitute: it gives PKR 0 digits where ISO 4217 gives 2.
var currencyExponents = indexCurrencies(map[int]string{
	0: `BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF`,
	2: `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD
		CAD CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD
		GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD
		MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP
		PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS
		TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VED VES WST XCD XCG YER ZAR ZMW ZWG`,
	3: `BHD IQD JOD KWD LYD OMR TND`,
})

func indexCurrencies(currenciesByExponent map[int]string) map[string]int {
	exponents := map[string]int{}
	for exponent, currencies := range currenciesByExponent {
		for currency := range strings.FieldsSeq(currencies) {
			exponents[currency] = exponent
		}
	}
	return exponents
}

func normalizeCurrency(value string) (string, error) {
	currency := strings.ToUpper(strings.TrimSpace(value))
	if _, ok := currencyExponents[currency]; !ok {
		return "", NewValidationError("currency", "must be an ISO 4217 code")
	}
	return currency, nil
}

// FormatAmount returns amountMinor as a decimal number of major units, without grouping.
func FormatAmount(amountMinor int64, currency string) string {
	if amountMinor < 0 {
		return "-" + FormatAmount(-amountMinor, currency)
	}
	exponent := currencyExponents[currency]
	digits := fmt.Sprintf("%0*d", exponent+1, amountMinor)
	major, minor := digits[:len(digits)-exponent], digits[len(digits)-exponent:]
	if strings.Trim(minor, "0") == "" {
		return major
	}
	return major + "." + minor
}
