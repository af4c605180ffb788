const fs = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

// Returns the path in CHROMIUM_PATH, or else the first Chromium on PATH.
function findChromium() {
  const { CHROMIUM_PATH, PATH } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => fs.existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error(
    `Chromium is missing: ${CHROMIUM_PATH ? `CHROMIUM_PATH=${CHROMIUM_PATH} does not exist` : "it is not on PATH"}. ` +
      "Install Chromium, or set CHROMIUM_PATH to its executable.",
  );
}

module.exports = { findChromium };
