import { findCurrencies } from "@/rules/currencies";
import { foldText } from "@/rules/textFolding";
import { APPEND_TO_NOTES, IGNORE_COLUMN, SYNONYMS } from "./columnSynonyms";

// Fields that several columns can fill at once.
const REPEATABLE_FIELDS = new Set(["subLocation", APPEND_TO_NOTES, IGNORE_COLUMN]);

const FORMAT_HINT_PATTERN =
  /^(?:[dmy]+[-/.][dmy]+[-/.][dmy]+|optional|required|each|inc.* (?:tax|vat))$/i;
const COMPUTED_FIELDS = ["warrantyStatus", IGNORE_COLUMN];

// Every target that the user can assign to a column.
export const COLUMN_TARGETS = [
  ...new Set([APPEND_TO_NOTES, IGNORE_COLUMN, ...Object.keys(SYNONYMS)]),
].filter((field) => field !== "warrantyStatus");

// Delimiters are kept, so that a line split on the wrong one does not match as a single heading.
function normalizeHeading(heading) {
  return foldText(heading)
    .replace(/^hb\./, "")
    .replace(/#$/, "no")
    .replace(/[^a-z0-9,;|\t]|,$/g, "");
}

const MATCHES_BY_HEADING = new Map(
  Object.entries(SYNONYMS).flatMap(([field, synonyms]) =>
    synonyms.split(",").map((synonym, rank) => [normalizeHeading(synonym), { field, rank }]),
  ),
);

// Returns `{ field, rank }` or undefined. A suffix is ignored only if it gives a currency or a format,
// because others change the meaning, as in "Warranty (start date)".
export function matchHeading(heading) {
  const match = MATCHES_BY_HEADING.get(normalizeHeading(heading));
  if (match) return match;
  const { stem, suffix } = splitHeading(heading);
  const isSuffixNeutral = findCurrencies(suffix).length > 0 || FORMAT_HINT_PATTERN.test(suffix);
  return isSuffixNeutral ? MATCHES_BY_HEADING.get(normalizeHeading(stem)) : undefined;
}

// Splits "Cost (USD)" or "Cost in €" into `{ stem: "Cost", suffix }`.
export function splitHeading(heading) {
  const bracketIndex = heading.search(/[([]/);
  if (bracketIndex >= 0) {
    const suffix = heading
      .slice(bracketIndex)
      .replace(/[([](?:in )?|[)\]]/gi, "")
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
