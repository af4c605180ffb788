import { findCurrencies } from "@/rules/currencies";
import { splitHeading } from "./columnMapping";
import { getDateOrderEvidence } from "./dateCells";
import { findPriceCurrencies, getDecimalMarkEvidence, parseQuantityCell } from "./priceCells";
import { getFieldCell } from "./rowReader";

const DATE_FIELDS = ["purchaseDate", "warrantyEndDate", "warrantyLength", "archivedOn"];

// Each detector returns null when its convention is irrelevant to the file, and otherwise
// `{ value, example }`. `value` is null when the file does not settle it and the user must choose.

// `samples` are `{ cell, evidence }`. Contradictory evidence settles nothing.
function resolveEvidence(samples) {
  const relevantSamples = samples.filter(({ evidence }) => evidence);
  if (relevantSamples.length === 0) return null;
  const provenValues = new Set(relevantSamples.map(({ evidence }) => evidence));
  provenValues.delete("ambiguous");
  const sample =
    relevantSamples.find(({ evidence }) => evidence === "ambiguous") ?? relevantSamples[0];
  return { value: provenValues.size === 1 ? [...provenValues][0] : null, example: sample.cell };
}

function detectDateOrder(rows, fields) {
  const mappedFields = DATE_FIELDS.filter((field) => fields.includes(field));
  const cells = new Set(
    mappedFields.flatMap((field) => rows.map((row) => getFieldCell(row, fields, field))),
  );
  return resolveEvidence(
    [...cells].map((cell) => ({ cell, evidence: getDateOrderEvidence(cell) })),
  );
}

function detectFileDecimalMark(prices) {
  return resolveEvidence(
    prices.map(({ cell, currencyCell }) => ({
      cell,
      evidence: getDecimalMarkEvidence(cell, currencyCell),
    })),
  );
}

// Unlike the others this always has a value, the device's currency where it fits, and `isAssumed`.
function detectCurrency(prices, priceHeading, deviceCurrency) {
  const headingCurrencies = findCurrencies(splitHeading(priceHeading).suffix);
  const rowCurrencies = prices.map(
    ({ cell, currencyCell }) => findPriceCurrencies(cell, currencyCell) ?? headingCurrencies,
  );
  const statedCurrencies = [...new Set(rowCurrencies.filter((codes) => codes.length === 1).flat())];
  const isAssumed = rowCurrencies.some((codes) => codes.length !== 1);

  const sharedSymbolCurrencies = rowCurrencies.find((codes) => codes.length > 1) ?? [];
  const soleStatedCurrency = statedCurrencies.length === 1 ? statedCurrencies : [];
  const candidates = [
    headingCurrencies,
    sharedSymbolCurrencies,
    soleStatedCurrency,
    [deviceCurrency],
  ].find((codes) => codes.length > 0);
  const value = candidates.includes(deviceCurrency) ? deviceCurrency : candidates[0];
  return { value, isAssumed, statedCurrencies };
}

function detectPriceBasis(prices) {
  const price = prices.find(
    ({ cell, quantityCell }) => /[1-9]/.test(cell) && parseQuantityCell(quantityCell).value > 1,
  );
  return price ? { value: null, example: price.cell, quantity: price.quantityCell } : null;
}

// Detects the conventions that apply to the whole file.
export function detectConventions({ rows, fields, headings }, deviceCurrency) {
  const prices = rows
    .map((row) => ({
      cell: getFieldCell(row, fields, "price"),
      currencyCell: getFieldCell(row, fields, "currency"),
      quantityCell: getFieldCell(row, fields, "quantity"),
    }))
    .filter(({ cell }) => /\d/.test(cell));
  const priceHeading = headings[fields.indexOf("price")];
  return {
    dateOrder: detectDateOrder(rows, fields),
    decimalMark: detectFileDecimalMark(prices),
    currency: prices.length > 0 ? detectCurrency(prices, priceHeading, deviceCurrency) : null,
    priceBasis: detectPriceBasis(prices),
  };
}
