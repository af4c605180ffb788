const fs = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

// Returns the path in CHROMIUM_PATH, or else the first Chromium on PATH.
function findChromium() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) =>
        process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => fs.existsSync(candidate));
  if (executablePath) return executablePath;
  const location = configuredPath ? `at CHROMIUM_PATH=${configuredPath}` : "on PATH";
  throw new Error(`Chromium was not found ${location}. Install it, or set CHROMIUM_PATH.`);
}

module.exports = { findChromium };
