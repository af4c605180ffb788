import Papa from "papaparse";
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from "@/constants/limits";
import { AppError } from "@/errors/AppError";
import { unescapeFormula } from "../csvFormulas";
import { hasWorkbookSignature } from "../fileSignatures";
import { decodeUtf8 } from "../utf8";
import { matchHeading } from "./columnMapping";
import { isRepeatedHeader } from "./rowKinds";

const DELIMITERS = [",", ";", "\t", "|"];
const SEPARATOR_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t ]*\n/i;
// The header is looked for in this many leading characters and non-blank rows.
const HEADER_SEARCH_LENGTH = 50_000;
const HEADER_SEARCH_ROWS = 30;

function decodeText(bytes) {
  if (hasWorkbookSignature(bytes)) throw new AppError("csvIsWorkbook");
  let text;
  try {
    text = decodeUtf8(bytes);
  } catch (cause) {
    throw new AppError("csvNotUtf8", {}, { cause });
  }
  // UTF-16 without a byte-order mark is valid UTF-8 with a NUL beside each character.
  if (text.includes("\0")) throw new AppError("csvNotUtf8");
  if (/^\s*\{\s*"format"/.test(text)) throw new AppError("csvIsBackup");
  // papaparse merges rows when line endings are mixed.
  return text.replace(/\r\n?/g, "\n");
}

// papaparse treats a quote that follows a space as text, so spaces around quoted cells are removed.
function trimQuotedCells(text, delimiter) {
  const quotedCellPattern = new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*") *`, "g");
  return text.replace(quotedCellPattern, "$1$2");
}

// Returns up to `maxRows` non-blank rows as `{ number, cells, hasQuoteError }`. Numbers start at 1.
function parseRows(text, delimiter, maxRows) {
  const rows = [];
  let number = 0;
  Papa.parse(trimQuotedCells(text, delimiter), {
    delimiter,
    newline: "\n",
    step({ data, errors }, parser) {
      number += 1;
      const cells = data.map((cell) => unescapeFormula(cell.trim()));
      if (cells.some(Boolean)) rows.push({ number, cells, hasQuoteError: errors.length > 0 });
      if (rows.length === maxRows) parser.abort();
    },
  });
  return rows;
}

// A header starts with a name column or has at least two recognised columns. Other rows score 0.
function scoreAsHeader({ cells }) {
  const fields = new Set(cells.map((cell) => matchHeading(cell)?.field).filter(Boolean));
  if (fields.size < 2 && matchHeading(cells.find(Boolean))?.field !== "name") return 0;
  return fields.size * MAX_IMPORT_COLUMNS + cells.filter(Boolean).length;
}

// Tests whether `row` consists of headings, including a name, that differ from those of `headerRow`.
function isOtherHeader(row, headerRow) {
  const cells = row.cells.filter(Boolean);
  if (cells.length < 2 || !cells.every(matchHeading)) return false;
  return (
    cells.some((cell) => matchHeading(cell).field === "name") &&
    !isRepeatedHeader(row, headerRow.cells)
  );
}

// Without recognised headings, the best delimiter splits the most rows as it splits the first.
function scoreDelimiter(rows) {
  const columnCount = rows[0]?.cells.length ?? 0;
  return (columnCount - 1) * rows.filter(({ cells }) => cells.length === columnCount).length;
}

// Returns the first of `candidates` with the highest `score`.
function findBestCandidate(candidates) {
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}

// Title rows mislead papaparse's delimiter guess, so each delimiter is scored by the headings it yields.
function detectLayout(text, delimiters) {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const attempts = delimiters.map((delimiter) => ({
    delimiter,
    rows: parseRows(sample, delimiter, HEADER_SEARCH_ROWS),
  }));
  const headerCandidates = attempts
    .flatMap(({ delimiter, rows }) =>
      rows.map((row, headerIndex) => ({ delimiter, headerIndex, score: scoreAsHeader(row) })),
    )
    .filter(({ score }) => score > 0);
  if (headerCandidates.length > 0)
    return { ...findBestCandidate(headerCandidates), isHeaderRecognised: true };

  const { delimiter } = findBestCandidate(
    attempts.map((attempt) => ({ ...attempt, score: scoreDelimiter(attempt.rows) })),
  );
  return { delimiter, headerIndex: 0, isHeaderRecognised: false };
}

// Parses CSV bytes to `{ titleRows, headerRow, rows, isHeaderRecognised }`, or throws an AppError.
export function parseCsvTable(bytes) {
  const fullText = decodeText(bytes);
  const [separatorLine = "", declaredDelimiter] = SEPARATOR_LINE_PATTERN.exec(fullText) ?? [];
  const text = fullText.slice(separatorLine.length);
  if (!/[^\s,;|"]/.test(text)) throw new AppError("csvEmpty");

  const { delimiter, headerIndex, isHeaderRecognised } = detectLayout(
    text,
    declaredDelimiter ? [declaredDelimiter] : DELIMITERS,
  );
  const firstRowIndex = headerIndex + 1;
  const allRows = parseRows(text, delimiter, firstRowIndex + MAX_IMPORT_ROWS + 1);
  const malformedRow = allRows.find((row) => row.hasQuoteError);
  if (malformedRow) throw new AppError("csvUnclosedQuote", { row: String(malformedRow.number) });

  const headerRow = allRows[headerIndex];
  const rows = allRows.slice(firstRowIndex);
  if (rows.length === 0 && isHeaderRecognised) throw new AppError("csvEmpty");
  if (rows.length > MAX_IMPORT_ROWS)
    throw new AppError("csvTooManyRows", { maxRows: MAX_IMPORT_ROWS });
  if (allRows.some(({ cells }) => cells.findLastIndex(Boolean) >= MAX_IMPORT_COLUMNS)) {
    throw new AppError("csvTooManyColumns", { maxColumns: MAX_IMPORT_COLUMNS });
  }
  const otherHeaderRow = rows.find((row) => isOtherHeader(row, headerRow));
  if (otherHeaderRow) throw new AppError("csvSecondTable", { row: String(otherHeaderRow.number) });
  return { titleRows: allRows.slice(0, headerIndex), headerRow, rows, isHeaderRecognised };
}
