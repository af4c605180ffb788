import { i18n } from "@/constants/i18n";

// Text that stands for "no value" in a date, price or warranty cell.
const PLACEHOLDER_PATTERN = /^(?:[-–—]*|n\/?a|none|null|unknown|\?)$/i;

export function parseBooleanCell(cell) {
  if (/^(?:true|yes|y|x|1)$/i.test(cell)) return { value: true };
  return /^(?:false|no|n|0)$/i.test(cell) ? { value: false } : { code: "unreadableBoolean" };
}

// Returns the cell of the column that fills `field`, or "" when there is none.
export function getFieldCell(row, fields, field) {
  return row.cells[fields.indexOf(field)] ?? "";
}

// Reads one row by field and collects its problems as `{ field, column, cell, code, params }`.
export function createRowReader(row, { fields, headings }) {
  const problems = [];
  const getCell = (field) => getFieldCell(row, fields, field);

  function addProblem(field, { code, params = {} }) {
    const column = headings[fields.indexOf(field)] ?? i18n.t(`fields.${field}`);
    problems.push({ field, column, cell: getCell(field), code, params });
  }

  return {
    problems,
    getCell,
    addProblem,
    hasProblem: (field) => problems.some((problem) => problem.field === field),

    // Returns the `value` of `parseCell(cell)`. A blank cell or a failure `code` gives null.
    readValue(field, parseCell) {
      const cell = getCell(field);
      if (PLACEHOLDER_PATTERN.test(cell)) return null;
      const { value = null, code } = parseCell(cell);
      if (code) addProblem(field, { code });
      return value;
    },
  };
}
