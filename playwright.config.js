const { defineConfig } = require("@playwright/test");
const { findChromium } = require("./test/browser/chromium");

const BUILT_PREVIEW_URL = "http://localhost:8093";
// Set PREVIEW_URL to test a preview that is already running, such as the one from `npm run dev`.
const PREVIEW_URL = process.env.PREVIEW_URL;

module.exports = defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL ?? BUILT_PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    locale: "en-US",
    timezoneId: "America/New_York",
    viewport: { width: 900, height: 880 },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "tests", testDir: "test/browser" },
    { name: "screenshots", testDir: "dev/scripts" },
    { name: "bench", testDir: "bench", timeout: 0 },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: "npm run build:preview && sirv dev/dist --port 8093 --quiet",
        url: BUILT_PREVIEW_URL,
        timeout: 300_000,
      },
});
