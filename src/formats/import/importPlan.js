import { i18n } from "@/constants/i18n";
import { MAX_IMPORT_COLUMNS } from "@/constants/limits";
import { mapColumns } from "./columnMapping";
import { APPEND_TO_NOTES, IGNORE_COLUMN } from "./columnSynonyms";
import { detectConventions } from "./conventions";
import { getFieldCell } from "./rowReader";

const TOTAL_LABEL_PATTERN =
  /^(?:(?:grand |sub[ -]?)?totals?|sum)(?: (?:value|cost|price|amount|spent|items))?(?: ?\(.*\))? ?:?$/i;
// "Kitchen total", as spreadsheets label subtotals.
const SUBTOTAL_LABEL_PATTERN = / (?:sub)?total:?$/i;
const DIVIDER_PATTERN = /^[-=_*~`#]{3,}$/;
// The columns in which a totals row can hold figures.
const SUMMABLE_FIELDS = new Set(["price", "quantity", "currency", APPEND_TO_NOTES, IGNORE_COLUMN]);

// An item named "Total" is told from a totals row by its other fields, such as a location or a date.
function isTotalsRow(row, fields) {
  const name = getFieldCell(row, fields, "name");
  if (!name)
    return row.cells.some(
      (cell) => TOTAL_LABEL_PATTERN.test(cell) || SUBTOTAL_LABEL_PATTERN.test(cell),
    );
  const isFigure = (cell, index) => SUMMABLE_FIELDS.has(fields[index]) || /^[\d., ]*$/.test(cell);
  return (
    TOTAL_LABEL_PATTERN.test(name) &&
    row.cells.every((cell, index) => cell === name || isFigure(cell, index))
  );
}

// Returns why `row` is not an item, or null when it is one.
function getSkipReason(row, fields, headerCells) {
  if (DIVIDER_PATTERN.test(row.cells.join(""))) return "divider";
  if (/^folder$/i.test(getFieldCell(row, fields, "entryType"))) return "folder";
  if (headerCells?.every((heading, index) => heading === (row.cells[index] ?? "")))
    return "headings";
  return isTotalsRow(row, fields) ? "totals" : null;
}

// Combines what the file settles with the user's `choices` into the input of convertRow.
// `openQuestions` lists the choices that must be made before the file can be imported.
export function createImportPlan(table, choices, defaults) {
  const { titleRows, headerRow, isHeaderRecognised } = table;
  const headerCells = choices.firstRow === "item" ? null : headerRow.cells;
  const headings = headerRow.cells
    .slice(0, MAX_IMPORT_COLUMNS)
    .map(
      (_cell, index) =>
        headerCells?.[index] || i18n.t("import.unnamedColumn", { number: index + 1 }),
    );
  const fields = choices.fields ?? mapColumns(headings);

  const rows = [];
  const skippedRows = titleRows.map((row) => ({ ...row, reason: "title" }));
  for (const row of headerCells ? table.rows : [headerRow, ...table.rows]) {
    const reason = getSkipReason(row, fields, headerCells);
    if (reason) skippedRows.push({ ...row, reason });
    else rows.push(row);
  }

  const detected = {
    firstRow: isHeaderRecognised ? null : { value: null, example: headerRow.cells.join(", ") },
    ...detectConventions({ rows, fields, headings }, defaults.currency),
  };
  const answers = Object.fromEntries(
    Object.keys(detected).map((key) => [
      key,
      detected[key] && (choices[key] ?? detected[key].value),
    ]),
  );
  return {
    headings,
    fields,
    rows,
    skippedRows,
    detected,
    answers,
    openQuestions: Object.keys(detected).filter((key) => detected[key] && !answers[key]),
    conventions: {
      ...answers,
      decimalMark: answers.decimalMark ?? ".",
      currency: answers.currency ?? defaults.currency,
    },
    today: defaults.today,
  };
}
