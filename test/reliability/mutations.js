const SIGNIFICANT_TEXTS = [
  '"',
  ",",
  ";",
  "\n",
  "\r",
  "\0",
  "{",
  "]",
  "-",
  "9999",
  "null",
  "../",
  "\\ud800",
  "é",
];
const JSON_VALUES = [
  null,
  "",
  " ",
  "x",
  "\0",
  -1,
  0,
  1.5,
  1e300,
  true,
  [],
  {},
  [null],
  { toString: 1 },
  "2026-02-30",
  "9999-12-31",
  "1000-01-01T00:00:00Z",
  "x".repeat(2001),
  undefined,
];

// Returns `bytes` with one random edit.
export function mutateBytes(bytes, random) {
  const start = random.getInteger(0, bytes.length - 1);
  const end = start + random.getInteger(1, 20);
  const head = bytes.subarray(0, start);
  const editedParts = random.pickValue([
    [head, Uint8Array.of(random.getInteger(0, 255)), bytes.subarray(start + 1)],
    [head, Uint8Array.of(bytes[start] ^ 1), bytes.subarray(start + 1)],
    [head, Buffer.from(random.pickValue(SIGNIFICANT_TEXTS)), bytes.subarray(start)],
    [head, bytes.subarray(end)],
    [bytes.subarray(0, end), bytes.subarray(start)],
    [head],
  ]);
  return Buffer.concat(editedParts);
}

// Returns the JSON in `bytes` with one random value replaced or removed.
export function mutateJsonValue(bytes, random) {
  const root = JSON.parse(bytes.toString());
  const listMembers = (node) =>
    Object.entries(node).flatMap(([key, value]) => [
      { node, key },
      ...(value && typeof value === "object" ? listMembers(value) : []),
    ]);
  const { node, key } = random.pickValue(listMembers(root));
  node[key] = random.pickValue(JSON_VALUES);
  return Buffer.from(JSON.stringify(root));
}
