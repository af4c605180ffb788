export function encodeUtf8(text) {
  return new TextEncoder().encode(text);
}

// Strips a byte-order mark, and throws a TypeError on invalid UTF-8.
export function decodeUtf8(bytes) {
  return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
}
