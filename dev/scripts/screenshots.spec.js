// Captures every screen into test-results/screens/ for review, and updates the README's images.
import { test } from "../../test/browser/fixtures";
import { visitEveryScreen } from "../../test/browser/screenTour";

const ANIMATION_DURATION_MS = 350;
const HOME_BUTTON_PHONE_HEIGHT = 667;
const HOME_INDICATOR_HEIGHT = 34;
const PROFILES = [
  {
    name: "light",
    width: 390,
    height: 844,
    colorScheme: "light",
    readmeScreens: ["items", "item-detail"],
  },
  { name: "dark", width: 390, height: 844, colorScheme: "dark", readmeScreens: ["due", "search"] },
  { name: "small", width: 375, height: 667, colorScheme: "light" },
  { name: "large", width: 430, height: 932, colorScheme: "dark" },
  { name: "double-text", width: 375, height: 667, colorScheme: "light", isTextLarge: true },
];

for (const { name, width, height, colorScheme, isTextLarge, readmeScreens = [] } of PROFILES) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, colorScheme, deviceScaleFactor: 2 });

    test("captures every screen", async ({ app, page }) => {
      const session = await page.context().newCDPSession(page);
      const insets = { bottom: height > HOME_BUTTON_PHONE_HEIGHT ? HOME_INDICATOR_HEIGHT : 0 };
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
      await page.addStyleTag({ content: ".handle { visibility: hidden }" });
      if (isTextLarge) await page.getByLabel("Text at twice the size").dispatchEvent("click");
      await visitEveryScreen(app, async (screenName) => {
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({ path: `test-results/screens/${name}/${screenName}.png` });
        if (readmeScreens.includes(screenName))
          await page.screenshot({ path: `docs/images/${screenName}.png` });
      });
    });
  });
}
