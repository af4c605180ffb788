import { generateBackup } from "../support/generatedBackup";
import { createAppDriver } from "./appDriver";
import { expect, test, TODAY } from "./fixtures";
import { addItem, addTask, pickBackup } from "./steps";

const MAX_MOUNTED_ROWS = 100;

async function startRestore(app, itemCount) {
  const buffer = Buffer.from(JSON.stringify(generateBackup({ itemCount, today: TODAY })));
  await pickBackup(app, { name: "large.json", buffer });
  await app.pressButton("Replace all data");
}

// Returns the accessible name of the row in the middle of the phone.
function getCentralRowName(app) {
  return app.phone.evaluate((phone) => {
    const { x, y, width, height } = phone.getBoundingClientRect();
    return document.elementFromPoint(x + width / 2, y + height / 2).closest("button")?.ariaLabel;
  });
}

test("with 5,000 items, the list keeps its position after a visit to an item", async ({
  app,
  page,
}) => {
  await app.loadGeneratedItems();
  await app.phone.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await page.waitForTimeout(100);
    expect(await getCentralRowName(app)).toMatch(/^[M-Z]/);
  }).toPass({ intervals: [0] });
  await page.waitForTimeout(500);
  const rowName = await getCentralRowName(app);

  await app.phone.click();
  await expect(app.getButton("Share claim sheet")).toBeVisible();
  await app.goBack();
  await expect.poll(() => getCentralRowName(app)).toBe(rowName);
  expect(await app.getButton(/warranty: /).count()).toBeLessThan(MAX_MOUNTED_ROWS);
});

test("collapsing a category beyond the first page keeps its header in view", async ({
  app,
  page,
}) => {
  await startRestore(app, 400);
  await expect(app.getText("Backup restored")).toBeVisible();
  const header = app.getButton(/^Heating, /);
  await app.phone.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(header).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await header.click();
  await expect(app.getButton(/^Kitchen, /)).toBeAttached();
  await expect(header).toHaveAttribute("aria-expanded", "false");
  await expect(header).toBeInViewport();
});

test("closing the page during a large restore keeps the old data and alerts", async ({
  app,
  page,
}) => {
  await app.setPermission("granted");
  await addItem(app, { name: "Dishwasher" });
  await addTask(app, "Dishwasher", "2026-11-20");
  await startRestore(app, 20_000);

  // At 20%, the transaction has written several megabytes of rows.
  await page.waitForFunction(
    () =>
      document.querySelector('[aria-label="Restoring…"][role="progressbar"]')?.ariaValueNow >= 20,
  );
  await page.close();

  const reopenedApp = createAppDriver(await page.context().newPage());
  await reopenedApp.page.goto("/");
  await expect(reopenedApp.getButton(/warranty: /)).toHaveText([/Dishwasher/]);
  await expect(reopenedApp.getPendingAlerts()).toHaveText([/^2026-11-20 09:00/]);
});
