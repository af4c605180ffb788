import { APPEND_TO_NOTES, IGNORE_COLUMN } from "./columnSynonyms";
import { getFieldCell } from "./rowReader";

// "Total", "Kitchen subtotal", "Total value (7 items)" or "Total for insurance", but not "Total Gym".
const TOTAL_LABEL_PATTERN =
  /(?:^sum|(?:^| )(?:sub-?)?totals?)(?: (?:value|cost|price|amount|spent|items))?(?: (?:for|of) .*| ?\(.*\))? ?:?$/i;
const FOOTNOTE_PATTERN =
  /^[#*]|:$|^(?:last updated|updated|exported|generated|printed|notes?|source)\b/i;
const DIVIDER_PATTERN = /^[-=_*~`#]{3,}$/;
// The columns in which a totals row can hold figures, and those that can name its group.
const SUMMABLE_FIELDS = ["price", "quantity", "currency", APPEND_TO_NOTES, IGNORE_COLUMN];
const GROUPING_FIELDS = ["category", "location"];

// An item with "total" in its name is told from a totals row by other fields, such as a date.
function isTotalsRow(row, fields) {
  const name = getFieldCell(row, fields, "name");
  if (!name) return row.cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell));
  if (!TOTAL_LABEL_PATTERN.test(name)) return false;
  const hasPrice = getFieldCell(row, fields, "price") !== "";
  const allowedFields = ["name", ...SUMMABLE_FIELDS, ...(hasPrice ? GROUPING_FIELDS : [])];
  return row.cells.every(
    (cell, index) => allowedFields.includes(fields[index]) || /^[\d., ]*$/.test(cell),
  );
}

// Returns why `row` is certainly not an item, or null.
export function getSkipReason(row, fields, headerCells) {
  if (DIVIDER_PATTERN.test(row.cells.join(""))) return "divider";
  if (/^folder$/i.test(getFieldCell(row, fields, "entryType"))) return "folder";
  if (headerCells && isRepeatedHeader(row, headerCells)) return "headings";
  return isTotalsRow(row, fields) ? "totals" : null;
}

export function isRepeatedHeader(row, headerCells) {
  return headerCells.every((heading, index) => heading === (row.cells[index] ?? ""));
}

// Returns the rows that may be section titles or footnotes instead of items. Each holds only a name,
// and is in capitals, reads like a note, or follows a blank row.
export function findPossibleCaptions(rows, fields, allRowNumbers) {
  if (fields.length === 1) return [];
  return rows.filter((row) => {
    const name = getFieldCell(row, fields, "name");
    if (row.cells.join("") !== name) return false;
    const isUpperCase = name.length > 3 && name === name.toUpperCase();
    return isUpperCase || FOOTNOTE_PATTERN.test(name) || !allRowNumbers.has(row.number - 1);
  });
}
