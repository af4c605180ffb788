import { findCurrencies } from "./currencies";

// ISO 4217 exponents other than 2. Intl's values vary by OS version, so stored amounts cannot use them.
const ZERO_DECIMAL_CURRENCIES = new Set(
  "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" "),
);
const THREE_DECIMAL_CURRENCIES = new Set("BHD IQD JOD KWD LYD OMR TND".split(" "));

// Capture the integer and fraction parts. Two-digit groups allow Indian grouping ("1,24,900").
const AMOUNT_PATTERNS = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?$/,
  ",": /^(\d*|[1-9]\d{0,2}(?:[. ']\d{2,3})*[. ']\d{3})(?:,(\d*))?$/,
};
// Arabic-Indic, Persian, Devanagari, Bengali and full-width digits, which regional keypads produce.
const NATIVE_DIGITS = "٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯０１２３４５６７８９";
const NATIVE_DIGITS_PATTERN = new RegExp(`[${NATIVE_DIGITS}]`, "g");

export function getFractionDigitCount(currency) {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

// Converts digits and separators to ASCII.
export function normalizeDigits(text) {
  return text
    .replace(NATIVE_DIGITS_PATTERN, (digit) => NATIVE_DIGITS.indexOf(digit) % 10)
    .replace(/[٫．]/g, ".")
    .replace(/，/g, ",")
    .replace(/[’٬]/g, "'")
    .replace(/\s+/g, " ")
    .trim();
}

// Splits "$1,249.90" or "249,- €" into `{ digits, symbol }`. Returns null unless there is one number.
export function splitAmount(text) {
  const match = /^([^\d.,]*(?:[a-z]\.\s?)?)([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,][-–]?)?(\D*)$/i.exec(
    normalizeDigits(text),
  );
  return match && { digits: match[2], symbol: `${match[1].trim()} ${match[3].trim()}`.trim() };
}

// Returns "." or "," when `digits` is valid with that decimal mark only; otherwise null.
export function detectDecimalMark(digits) {
  const isValidWithPoint = AMOUNT_PATTERNS["."].test(digits);
  if (isValidWithPoint === AMOUNT_PATTERNS[","].test(digits)) return null;
  return isValidWithPoint ? "." : ",";
}

// Returns NaN when `digits` is malformed or more precise than `currency` allows.
export function toMinorUnits(digits, decimalMark, currency) {
  const match = AMOUNT_PATTERNS[decimalMark].exec(digits);
  if (!match) return NaN;
  const digitCount = getFractionDigitCount(currency);
  const amount = Number(`${match[1].replace(/\D/g, "")}.${match[2] ?? ""}e${digitCount}`);
  // The tolerance absorbs floating-point noise in exported files, such as "39.950000000000003".
  return Math.abs(amount - Math.round(amount)) < 1e-6 ? Math.round(amount) : NaN;
}

// Parses a form field to minor units: null when blank, NaN when unreadable or not in `currency`.
export function parseTypedAmount(text, regionDecimalMark, currency) {
  if (text.trim() === "") return null;
  const parts = splitAmount(text);
  if (!parts) return NaN;
  if (parts.symbol && !findCurrencies(parts.symbol).includes(currency)) return NaN;
  return toMinorUnits(parts.digits, detectDecimalMark(parts.digits) ?? regionDecimalMark, currency);
}

// Formats minor units without a symbol or grouping: "1249.90".
export function toDecimalText(amountMinor, currency, decimalMark = ".") {
  const digitCount = getFractionDigitCount(currency);
  return (amountMinor / 10 ** digitCount).toFixed(digitCount).replace(".", decimalMark);
}
