import { findCurrencies } from "@/rules/currencies";
import { foldText } from "@/rules/textFolding";
import { APPEND_TO_NOTES, IGNORE_COLUMN, SYNONYMS } from "./columnSynonyms";

// Fields that several columns can fill at once.
const REPEATABLE_FIELDS = new Set(["subLocation", APPEND_TO_NOTES, IGNORE_COLUMN]);

const COMPUTED_FIELDS = ["warrantyStatus", IGNORE_COLUMN];

// Every target that the user can assign to a column.
export const COLUMN_TARGETS = [
  ...new Set([APPEND_TO_NOTES, IGNORE_COLUMN, ...Object.keys(SYNONYMS)]),
].filter((field) => field !== "warrantyStatus");

function normalizeHeading(heading) {
  return foldText(heading)
    .replace(/^hb\./, "")
    .replace(/[^a-z0-9]/g, "");
}

const MATCHES_BY_HEADING = new Map(
  Object.entries(SYNONYMS).flatMap(([field, synonyms]) =>
    synonyms.split(",").map((synonym, rank) => [normalizeHeading(synonym), { field, rank }]),
  ),
);

// Returns `{ field, rank }` or undefined. A trailing remark or currency code, as in "Cost (USD)" or
// "Price EUR", is ignored unless the whole heading is a synonym.
export function matchHeading(heading) {
  return (
    MATCHES_BY_HEADING.get(normalizeHeading(heading)) ??
    MATCHES_BY_HEADING.get(normalizeHeading(splitHeading(heading).stem))
  );
}

// Splits "Cost (USD)" or "Cost in €" into `{ stem: "Cost", suffix }`.
export function splitHeading(heading) {
  const bracketIndex = heading.search(/[([]/);
  if (bracketIndex >= 0) {
    const suffix = heading
      .slice(bracketIndex)
      .replace(/[()[\]]/g, "")
      .trim();
    return { stem: heading.slice(0, bracketIndex), suffix };
  }
  const words = heading.split(/[\s_]+/);
  if (findCurrencies(words.at(-1)).length === 0) return { stem: heading, suffix: "" };
  return { stem: words.slice(0, -1).join(" ").replace(/ in$/i, ""), suffix: words.at(-1) };
}

// Returns the field of each column. Among columns that match one field, the best-ranked one gets it.
export function mapColumns(headings) {
  const fields = headings.map(() => APPEND_TO_NOTES);
  const matches = headings
    .map((heading, index) => ({ ...matchHeading(heading), index }))
    .filter(({ field }) => field)
    .sort((first, second) => first.rank - second.rank);
  for (const { field, index } of matches) {
    if (REPEATABLE_FIELDS.has(field) || !fields.includes(field)) fields[index] = field;
  }
  // Only this app's exports have both computed columns. In any other file they are the user's data.
  const isOwnExport = COMPUTED_FIELDS.every((field) => fields.includes(field));
  return fields.map((field) =>
    COMPUTED_FIELDS.includes(field) && !isOwnExport ? APPEND_TO_NOTES : field,
  );
}

// Returns `fields` with column `columnIndex` set to `field`. A column that had it moves to the notes.
export function reassignColumn(fields, columnIndex, field) {
  return fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && !REPEATABLE_FIELDS.has(field) ? APPEND_TO_NOTES : currentField;
  });
}
