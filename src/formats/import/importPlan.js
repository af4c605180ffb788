import { i18n } from "@/constants/i18n";
import { MAX_IMPORT_COLUMNS } from "@/constants/limits";
import { mapColumns } from "./columnMapping";
import { detectConventions } from "./conventions";
import { findPossibleCaptions, getSkipReason } from "./rowKinds";

const CAPTION_EXAMPLE_COUNT = 3;

function getHeadings(headerRow, hasHeader) {
  return headerRow.cells
    .slice(0, MAX_IMPORT_COLUMNS)
    .map(
      (cell, index) => (hasHeader && cell) || i18n.t("import.unnamedColumn", { number: index + 1 }),
    );
}

// Splits the table into item `rows` and `skippedRows`, and lists the `possibleCaptions` among both.
function classifyRows(
  { titleRows, headerRow, rows: bodyRows },
  fields,
  hasHeader,
  shouldSkipCaptions,
) {
  const candidates = hasHeader ? bodyRows : [headerRow, ...bodyRows];
  const reasons = new Map(titleRows.map((row) => [row, "title"]));
  for (const row of candidates) {
    const reason = getSkipReason(row, fields, hasHeader && headerRow.cells);
    if (reason) reasons.set(row, reason);
  }

  const listItemRows = () => candidates.filter((row) => !reasons.has(row));
  const rowNumbers = new Set([headerRow, ...bodyRows].map(({ number }) => number));
  const possibleCaptions = findPossibleCaptions(listItemRows(), fields, rowNumbers);
  if (shouldSkipCaptions) possibleCaptions.forEach((row) => reasons.set(row, "caption"));

  const skippedRows = [...reasons]
    .map(([row, reason]) => ({ ...row, reason }))
    .sort((first, second) => first.number - second.number);
  return { rows: listItemRows(), skippedRows, possibleCaptions };
}

// Returns an unanswered question that quotes `rows`, or null without any.
function createRowQuestion(rows) {
  const example = rows.flatMap(({ cells }) => cells.filter(Boolean)).join(", ");
  return example ? { value: null, example } : null;
}

// Combines what the file settles with the user's `choices` into the input of convertRow.
// `openQuestions` lists the choices that must be made before the file can be imported.
export function createImportPlan(table, choices, defaults) {
  const hasHeader = choices.firstRow !== "item";
  const headings = getHeadings(table.headerRow, hasHeader);
  const fields = choices.fields ?? mapColumns(headings);
  const { rows, skippedRows, possibleCaptions } = classifyRows(
    table,
    fields,
    hasHeader,
    choices.captionRows === "skip",
  );

  const detected = {
    firstRow: createRowQuestion(table.isHeaderRecognised ? [] : [table.headerRow]),
    captionRows: createRowQuestion(possibleCaptions.slice(0, CAPTION_EXAMPLE_COUNT)),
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
