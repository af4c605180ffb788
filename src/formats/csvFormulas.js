// Matches a cell that a spreadsheet could evaluate. Leading apostrophes are included so that
// escaping is reversible: the text "'=1" is exported as "''=1".
export const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

// Removes the apostrophe that export puts before a cell matching FORMULA_PATTERN.
export function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
