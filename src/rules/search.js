import { foldText } from "./textFolding";

// Searched in addition to the name, in the order that matches are shown.
const SECONDARY_FIELDS = ["serialNumber", "model", "brand", "location", "store", "notes"];
const IDENTIFIER_FIELDS = new Set(["serialNumber", "model"]);
const IDENTIFIER_SEPARATORS_PATTERN = /[\s\-./:_]/g;
const MIN_CODE_LENGTH = 4;
const EXCERPT_PREFIX_LENGTH = 16;
const EXCERPT_LENGTH = 70;

// Identifiers are also indexed without separators, so that "sn4471" matches "SN-4471".
function foldField(item, field) {
  const foldedText = foldText(item[field]);
  if (!IDENTIFIER_FIELDS.has(field)) return foldedText;
  const compactText = foldedText.replace(IDENTIFIER_SEPARATORS_PATTERN, "");
  return compactText === foldedText ? foldedText : `${foldedText} ${compactText}`;
}

// Builds the value of the `searchText` column.
export function createSearchText(item) {
  return ["name", ...SECONDARY_FIELDS]
    .filter((field) => item[field])
    .map((field) => foldField(item, field))
    .join(" ");
}

export function splitSearchTerms(query) {
  return [...new Set(foldText(query).split(/[\s\0]+/))].filter(Boolean);
}

// Returns the spellings that match `term`. A hyphenated code such as "sn-4471" also matches "SN4471".
export function getTermVariants(term) {
  const compactTerm = term.replace(/-/g, "");
  const isHyphenatedCode =
    compactTerm !== term && compactTerm.length >= MIN_CODE_LENGTH && /\d/.test(term);
  return isHyphenatedCode ? [term, compactTerm] : [term];
}

// Folding changes the length of a string, so the source index is found by binary search.
function findSourceIndex(characters, foldedIndex) {
  let low = 0;
  let high = characters.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (foldText(characters.slice(0, middle).join("")).length < foldedIndex) low = middle + 1;
    else high = middle;
  }
  return low;
}

function createExcerpt(text, term) {
  if (text.length <= EXCERPT_LENGTH) return text;
  const characters = Array.from(text);
  const matchIndex = findSourceIndex(characters, foldText(text).indexOf(term));
  const earliestStart = Math.max(0, matchIndex - EXCERPT_PREFIX_LENGTH);
  const wordStart = characters.indexOf(" ", earliestStart) + 1;
  const canStartAtWord = earliestStart > 0 && wordStart > 0 && wordStart <= matchIndex;
  const start = canStartAtWord ? wordStart : earliestStart;
  const end = start + EXCERPT_LENGTH;
  const excerpt = characters.slice(start, end).join("");
  return `${start > 0 ? "…" : ""}${excerpt}${end < characters.length ? "…" : ""}`;
}

// Returns `{ field, text }` for each field that accounts for a term missing from the name.
export function findSecondaryMatches(item, terms) {
  const foldedName = foldText(item.name);
  const matchesByField = new Map();
  for (const term of terms) {
    const containsTerm = (text) => getTermVariants(term).some((variant) => text.includes(variant));
    if (containsTerm(foldedName)) continue;
    const field = SECONDARY_FIELDS.find((candidate) => containsTerm(foldField(item, candidate)));
    if (field && !matchesByField.has(field)) {
      const text = createExcerpt(item[field].replace(/\s+/g, " "), term);
      matchesByField.set(field, { field, text });
    }
  }
  return [...matchesByField.values()];
}
