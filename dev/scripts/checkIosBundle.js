// Checks the output of `npm run build:ios`.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.join(__dirname, "../../dist");
const MAX_BYTECODE_BYTES = 5_500_000;
// Three weights of Inter and one icon font.
const EXPECTED_FONT_COUNT = 4;

const readJson = (fileName) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName)));

const { bundle, assets } = readJson("metadata.json").fileMetadata.ios;
const { sources } = readJson(`${bundle}.map`);
const byteSize = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;

assert.ok(sources.includes("/src/device/reminders.js"), "The bundle lacks the native adapters");
assert.deepEqual(
  sources.filter((source) => /^\/(dev|test|bench)\/|\/react-native-web\//.test(source)),
  [],
);
assert.equal(assets.filter(({ ext }) => ext === "ttf").length, EXPECTED_FONT_COUNT);
assert.ok(byteSize < MAX_BYTECODE_BYTES, `byteSize=${byteSize} exceeds ${MAX_BYTECODE_BYTES}`);
console.log(`iPhone bundle: ${byteSize} bytes of bytecode, no development code`);
