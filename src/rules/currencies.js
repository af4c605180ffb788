// ISO 4217 codes of circulating currencies.
export const CURRENCY_CODES = `
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD
  CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP
  GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KRW KWD KYD
  KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO
  NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE
  SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST
  XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`
  .trim()
  .split(/\s+/);

// Upper-case symbols and the currencies that use them, the most common first.
const CURRENCIES_BY_SYMBOL = new Map([
  ...CURRENCY_CODES.map((code) => [code, [code]]),
  ...Object.entries({
    $: ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN", "TWD", "ARS", "CLP", "COP"],
    US$: ["USD"],
    C$: ["CAD"],
    CA$: ["CAD"],
    A$: ["AUD"],
    AU$: ["AUD"],
    NZ$: ["NZD"],
    HK$: ["HKD"],
    S$: ["SGD"],
    MX$: ["MXN"],
    R$: ["BRL"],
    "€": ["EUR"],
    "£": ["GBP"],
    "¥": ["JPY", "CNY"],
    "￥": ["JPY", "CNY"],
    "₹": ["INR"],
    "₩": ["KRW"],
    "₽": ["RUB"],
    "₺": ["TRY"],
    "₪": ["ILS"],
    "₴": ["UAH"],
    "₫": ["VND"],
    "₱": ["PHP"],
    "฿": ["THB"],
    KR: ["SEK", "NOK", "DKK", "ISK"],
    KČ: ["CZK"],
    ZŁ: ["PLN"],
    FT: ["HUF"],
    FR: ["CHF"],
    R: ["ZAR"],
    RS: ["INR", "PKR", "LKR", "NPR"],
  }),
]);

// Returns the currencies that `label` ("€", "kr.", "$ CAD") can denote; empty if it is not a currency.
export function findCurrencies(label) {
  return label
    .toUpperCase()
    .split(" ")
    .map((symbol) => CURRENCIES_BY_SYMBOL.get(symbol.replace(/\.$/, "")) ?? [])
    .reduce((candidates, codes) => candidates.filter((code) => codes.includes(code)));
}
