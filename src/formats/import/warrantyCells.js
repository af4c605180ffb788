import { addCalendarDays, addCalendarMonths } from "@/rules/calendar";
import { parseBooleanCell } from "./rowReader";

const LIFETIME_PATTERN = /^(limited )?life ?(time)?( warranty)?$/i;
const LENGTH_PART_PATTERN =
  /(\d{1,4}(?:[.,]\d{1,2})?)[ -]?(years?|yrs?|y|months?|mths?|mos?|m|weeks?|wks?|days?|d)\b/gi;
const LENGTH_FILLER_PATTERN = /and|warranty|guarantee|[\s,.+]/gi;
const LENGTHS_BY_INITIAL = {
  y: { months: 12, days: 0 },
  m: { months: 1, days: 0 },
  w: { months: 0, days: 7 },
  d: { months: 0, days: 1 },
};
const UNITS_BY_FIELD = { warrantyYears: "years", warrantyMonths: "months", warrantyDays: "days" };

export const WARRANTY_TERM_FIELDS = [
  "warrantyEndDate",
  "warrantyLength",
  ...Object.keys(UNITS_BY_FIELD),
];

// Parses "2 years", "18mo" or "1 year and 6 months" to `{ months, days }`, or returns null.
function parseLength(text) {
  const parts = [...text.matchAll(LENGTH_PART_PATTERN)];
  const remainder = text.replace(LENGTH_PART_PATTERN, "").replace(LENGTH_FILLER_PATTERN, "");
  if (parts.length === 0 || remainder !== "" || /^[.,]/.test(text)) return null;
  const length = { months: 0, days: 0 };
  for (const [, countText, unit] of parts) {
    const count = Number(countText.replace(",", "."));
    const { months, days } = LENGTHS_BY_INITIAL[unit[0].toLowerCase()];
    length.months += count * months;
    length.days += count * days;
  }
  return Number.isInteger(length.months) && Number.isInteger(length.days) ? length : null;
}

// "Yes" says that there is a warranty, but not when it ends.
export function isUnspecifiedWarranty(cell) {
  return /^(?:yes|y|true)$/i.test(cell);
}

// Any warranty column may hold an end date, a length, "Lifetime", "Yes" or "No".
function parseWarrantyCell(cell, unit, parseEndDate) {
  if (parseBooleanCell(cell).value === false || isUnspecifiedWarranty(cell)) return { value: {} };
  if (LIFETIME_PATTERN.test(cell)) return { value: { isLifetime: true } };
  const length = parseLength(cell) ?? (unit && parseLength(`${cell} ${unit}`));
  if (length) return { value: length };
  if (unit || !/\d.*\d.*\d.*\d/.test(cell.slice(0, 40))) return { code: "unreadableWarranty" };
  const { value: endDate, code } = parseEndDate(cell);
  return endDate ? { value: { endDate } } : { code };
}

// Returns the row's `{ warrantyEndDate, lifetimeWarranty }`. Precedence: lifetime, end date, length.
export function readWarranty(reader, purchaseDate, parseEndDate) {
  if (reader.readValue("lifetimeWarranty", parseBooleanCell)) return { lifetimeWarranty: true };

  const [endDateTerms, lengthTerms, ...unitTerms] = WARRANTY_TERM_FIELDS.map((field) => ({
    field,
    ...reader.readValue(field, (cell) =>
      parseWarrantyCell(cell, UNITS_BY_FIELD[field], parseEndDate),
    ),
  }));
  const allTerms = [endDateTerms, lengthTerms, ...unitTerms];
  if (allTerms.some((terms) => terms.isLifetime)) return { lifetimeWarranty: true };
  const warrantyEndDate = endDateTerms.endDate ?? lengthTerms.endDate;
  if (warrantyEndDate) return { warrantyEndDate };

  // The years, months and days columns are parts of one length; the other two each hold a whole one.
  const hasLength = ({ months, days }) => months > 0 || days > 0;
  const wholeLength = [endDateTerms, lengthTerms].find(hasLength);
  const lengths = wholeLength ? [wholeLength] : unitTerms.filter(hasLength);
  if (lengths.length === 0) {
    // The nine-column export shows a lifetime warranty as "Active" with an empty end date.
    const isActive = /^active$/i.test(reader.getCell("warrantyStatus"));
    return { lifetimeWarranty: isActive };
  }
  if (!purchaseDate) {
    if (!reader.hasProblem("purchaseDate"))
      reader.addProblem(lengths[0].field, { code: "lengthWithoutPurchase" });
    return {};
  }
  const addLength = (date, { months, days }) =>
    addCalendarDays(addCalendarMonths(date, months), days);
  return { warrantyEndDate: lengths.reduce(addLength, purchaseDate) };
}
