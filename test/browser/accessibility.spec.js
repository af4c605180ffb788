import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./fixtures";
import { visitEveryScreen } from "./screenTour";

const FAILING_IMPACTS = ["serious", "critical"];

async function findViolations(page) {
  // The page under an open dialog is dimmed and inactive, so only the dialog is checked.
  const isDialogOpen = (await page.getByRole("dialog").count()) > 0;
  // Legacy mode runs in the page itself, which is several times quicker and suffices without frames.
  const { violations } = await new AxeBuilder({ page })
    .include(isDialogOpen ? '[role="dialog"]' : "main")
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: "reduce" } });

    test("axe finds nothing serious or critical on any screen", async ({ app, page }) => {
      test.slow();
      await visitEveryScreen(app, async (screenName) => {
        // Polling lets a label that is still fading reach its final colour.
        await expect.poll(() => findViolations(page), screenName).toEqual([]);
      });
    });
  });
}
