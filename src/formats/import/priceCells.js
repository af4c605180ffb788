import { findCurrencies } from "@/rules/currencies";
import { detectDecimalMark, getFractionDigitCount, splitAmount, toMinorUnits } from "@/rules/money";

const MAX_PRICE_LENGTH = 40;

function splitPriceCell(cell) {
  return cell.length <= MAX_PRICE_LENGTH ? splitAmount(cell) : null;
}

// Returns the currencies that a row's price can be in: null if unstated, empty if unrecognised.
// An unlisted three-letter code is accepted in a currency column, since codes come and go.
export function findPriceCurrencies(priceCell, currencyCell) {
  const symbol = splitPriceCell(priceCell)?.symbol ?? "";
  if (!symbol && /^[a-z]{3}$/i.test(currencyCell)) return [currencyCell.toUpperCase()];
  const label = `${symbol} ${currencyCell}`.trim();
  return label ? findCurrencies(label) : null;
}

// Returns the decimal mark that the price proves, "ambiguous" for one like "1.249", or null.
export function getDecimalMarkEvidence(priceCell, currencyCell) {
  const digits = splitPriceCell(priceCell)?.digits ?? "";
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return detectDecimalMark(digits);
  const isThreeDecimalAmount = digits.includes(".") && getFractionDigitCount(currencyCell) === 3;
  return isThreeDecimalAmount ? "." : "ambiguous";
}

// Returns `{ value: { priceMinor, currency } }`, or `{ code }` with the cause of the failure.
// `conventions.currency` applies when the row states none, and settles a shared symbol such as "$".
export function parsePriceCell(priceCell, currencyCell, conventions) {
  const parts = splitPriceCell(priceCell);
  const candidates = findPriceCurrencies(priceCell, currencyCell) ?? [conventions.currency];
  if (!parts || candidates.length === 0) return { code: "unreadablePrice" };
  const currency = candidates.includes(conventions.currency) ? conventions.currency : candidates[0];
  const priceMinor = toMinorUnits(parts.digits, conventions.decimalMark, currency);
  return Number.isNaN(priceMinor)
    ? { code: "unreadablePrice" }
    : { value: { priceMinor, currency } };
}

// Tests whether two adjacent cells are one price, such as "$1,299.00", split at an unquoted comma.
export function isSplitPrice(priceCell, nextCell) {
  return /^\D{1,4}\d{1,3}$/.test(priceCell) && /^\d{3}\.\d{2}$/.test(nextCell);
}

// Parses "4", "4.0", "x4" or "4 units".
export function parseQuantityCell(cell) {
  const match = /^x?(\d{1,6})(?:[.,]0{1,2})? ?[a-z]*$/i.exec(cell);
  return match ? { value: Number(match[1]) } : { code: "unreadableQuantity" };
}
