const NON_ASCII_PATTERN = /[^\t\n\r -~]/;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, zero-width and variation marks.
const IGNORED_MARKS_PATTERN = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0652\ufe0e\ufe0f\u00ad\u200b]/g;
const QUOTES_PATTERN = /["`‘’‚‛“”„‟«»‹›′″ʼ´]/g;
const DASHES_PATTERN = /[\u2010-\u2015\u2212]/g;
// Letters that Unicode does not decompose.
const BASE_LETTERS = { ł: "l", ø: "o", đ: "d", ð: "d", ħ: "h", ŧ: "t", æ: "ae", œ: "oe", þ: "th" };
const BASE_LETTERS_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

// Folds case in every script. The round trip through upper case expands "ß" and "ẞ" to "ss".
export function foldCase(text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text.toLowerCase().toUpperCase().toLowerCase().replace(/ς/g, "σ").normalize("NFC");
}

// Folds case, accents, quotation marks and dashes.
export function foldText(text) {
  const textWithPlainQuotes = text.replace(QUOTES_PATTERN, "'");
  if (!NON_ASCII_PATTERN.test(textWithPlainQuotes)) return textWithPlainQuotes.toLowerCase();
  return foldCase(textWithPlainQuotes.normalize("NFKD").replace(IGNORED_MARKS_PATTERN, ""))
    .replace(BASE_LETTERS_PATTERN, (letter) => BASE_LETTERS[letter])
    .replace(DASHES_PATTERN, "-");
}

// Returns a key whose binary order is natural order: each number is prefixed with its digit count.
export function createSortKey(text) {
  return foldText(text).replace(
    /0*(\d+)/g,
    (_match, digits) => String(digits.length).padStart(2, "0") + digits,
  );
}

// Tests whether `text` contains the lower-case ASCII `phrase`, or its plural, as whole words.
export function containsPhrase(text, phrase) {
  const words = ` ${foldText(text).replace(/[^a-z0-9]+/g, " ")} `;
  return ["", "s", "es"].some((suffix) => words.includes(` ${phrase}${suffix} `));
}
