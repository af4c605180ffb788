// Renders assets/icon.svg to the app icon and, with rounded corners, to the splash image.
const fs = require("node:fs");
const path = require("node:path");
const { chromium } = require("@playwright/test");
const { findChromium } = require("../../test/browser/chromium");

const ASSET_DIRECTORY = path.join(__dirname, "../../assets");
const OUTPUTS = [
  { fileName: "icon.png", size: 1024, cornerRadius: "0" },
  { fileName: "splash.png", size: 420, cornerRadius: "22.5%" },
];

async function renderIcons() {
  const svg = fs.readFileSync(path.join(ASSET_DIRECTORY, "icon.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, cornerRadius } of OUTPUTS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; border-radius: ${cornerRadius} }</style>${svg}`,
    );
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, fileName),
      omitBackground: cornerRadius !== "0",
    });
  }
  await browser.close();
}

renderIcons();
