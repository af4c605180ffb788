// At up to 4 bytes per code point, this stays below the file system's 255-byte name limit.
const MAX_STEM_LENGTH = 60;
// Path separators, URL delimiters, characters that Windows forbids, control and bidirectional codes.
const UNSAFE_CHARACTERS_PATTERN = /[/\\:*?"<>|%#[\]{}^`\0-\x1f\u202a-\u202e\u2066-\u2069]/g;

// Builds a file name from user-entered `stem` that cannot be read as a path or a hidden file.
export function createFileName(stem, extension) {
  const safeStem = stem
    .replace(UNSAFE_CHARACTERS_PATTERN, " ")
    .replace(/\s+/g, " ")
    .replace(/^[ .]+/, "");
  const shortStem = Array.from(safeStem).slice(0, MAX_STEM_LENGTH).join("").trim();
  return `${shortStem || "file"}.${extension}`;
}

export function removeExtension(fileName) {
  return fileName.replace(/\.\w+$/, "");
}
