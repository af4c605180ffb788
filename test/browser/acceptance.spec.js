import { expect, test, TODAY } from "./fixtures";
import { addItem, addTask, completeDueTask, deleteAllData, pickBackup, startTask } from "./steps";

async function addDishwasherWithReminder(app) {
  await app.setPermission("granted");
  await addItem(app, { name: "Dishwasher" });
  await addTask(app, "Dishwasher", TODAY);
  await expect(app.getPendingAlerts()).toHaveCount(1);
}

test("1. Empty start", async ({ app }) => {
  await expect(app.getText("No items yet")).toBeVisible();
  await expect(app.getText(/sign in|account/i)).toHaveCount(0);
  await app.openTab("Due");
  await expect(app.getText("Nothing due. You're all caught up.")).toBeVisible();
});

test("2. Create an item", async ({ app }) => {
  await addItem(app, { name: "Dishwasher", category: "Kitchen", warrantyEndDate: "2026-11-30" });
  await expect(app.getButton("Kitchen, 1 item")).toBeVisible();
  await expect(app.getButton(/^Dishwasher/)).toContainText("Expiring soon");
  await app.openTab("Due");
  await expect(app.getText("Warranties expiring soon")).toBeVisible();
  await expect(app.getButton(/^Dishwasher/)).toContainText("20 days left");
});

test("3. Date validation", async ({ app }) => {
  await app.pressButton("Add item");
  await app.fillField("Name", "Dishwasher");
  await app.setDate("Purchase date", "2024-05-10");
  await app.setDate("Warranty end date", "2024-05-01");
  await app.pressButton("Save");
  const errorBox = await app.getText("can’t end before the purchase date").boundingBox();
  const fieldBox = await app.getField("Warranty end date").boundingBox();
  expect(errorBox.y - fieldBox.y).toBeGreaterThan(0);
  expect(errorBox.y - fieldBox.y).toBeLessThan(60);
});

test("4. Complete a task", async ({ app }) => {
  await addDishwasherWithReminder(app);
  await completeDueTask(app);
  await expect(app.getText("Nothing due")).toBeVisible();
  await app.openTab("Items");
  await app.pressButton(/^Dishwasher/);
  await expect(app.getText("Filter replaced")).toBeVisible();
  await expect(app.getButton("Change filter, Every 90 days, Due Feb 8, 2027")).toBeVisible();
});

test("5. Permission granted", async ({ app, page }) => {
  await addItem(app, { name: "Dishwasher" });
  await startTask(app, "Dishwasher", "2026-11-20");
  await app.getControl("switch", "Reminder").click();
  await expect(app.getText("No data leaves your phone")).toBeVisible();
  await app.pressButton("Allow");
  await page.getByRole("alertdialog").getByRole("button", { name: "Allow", exact: true }).click();
  await app.fillField("Reminder time", "18:30");
  await app.saveForm();
  await expect(app.getPendingAlerts()).toHaveText([
    /^2026-11-20 18:30 Maintenance due Change filter – Dishwasher/,
  ]);
});

test("6. Permission denied", async ({ app }) => {
  await app.setPermission("denied");
  await addItem(app, { name: "Dishwasher" });
  await startTask(app, "Dishwasher", TODAY);
  await app.getControl("switch", "Reminder").click();
  await expect(app.getText("Get reminded in time")).toBeVisible();
  await expect(app.getButton("Open Settings")).toBeVisible();
  await app.pressButton("Not now");
  await expect(app.getText("Alerts will not fire")).toBeVisible();
});

test("7. Search", async ({ app }) => {
  await addItem(app, { name: "Kettle", category: "Kitchen" });
  await addItem(app, { name: "Drill", textFields: { "Serial number": "SN-4471" } });
  await addItem(app, { name: "Sofa" });
  const results = app.getButton(/warranty: /);
  await app.openTab("Search");
  await app.fillField("Search items", "4471");
  await expect(results).toHaveText([/Drill/]);
  await app.fillField("Search items", "");
  await app.pressButton("Category");
  await app.getControl("checkbox", "Kitchen").click();
  await app.pressInDialog("Done");
  await expect(results).toHaveText([/Kettle/]);
});

test("8. CSV export", async ({ app }) => {
  await addItem(app, { name: "Cabinet", textFields: { Notes: 'Left, "blue" door' } });
  await app.openTab("Settings");
  const file = await app.shareFile("Export CSV");
  expect(file.name).toBe(`home-items-${TODAY}.csv`);
  expect(file.buffer.toString()).toContain('"Left, ""blue"" door"');
});

test("9. Backup and restore", async ({ app }) => {
  await addDishwasherWithReminder(app);
  await addItem(app, { name: "Sofa" });
  await completeDueTask(app);
  await app.openTab("Settings");
  const file = await app.shareFile("Export JSON backup");
  expect(file.name).toBe(`home-backup-${TODAY}.json`);
  await deleteAllData(app);

  await pickBackup(app, file);
  for (const counts of [/^Items: 2 from/, /^Tasks: 1 from/, /^Records: 1 from/])
    await expect(app.getControl("group", counts)).toBeVisible();
  await app.pressButton("Replace all data");
  await expect(app.getButton(/warranty: /)).toHaveText([/Dishwasher/, /Sofa/]);
  await expect(app.getPendingAlerts()).toHaveText([/^2027-02-08 09:00/]);
  await app.pressButton(/^Dishwasher/);
  await expect(app.getText("Filter replaced")).toBeVisible();
});

test("10. Bad backup", async ({ app }) => {
  await addItem(app, { name: "Dishwasher" });
  await pickBackup(app, { name: "items.csv", buffer: Buffer.from("name\nKettle") });
  await expect(app.getText("This file isn't a backup this app can read.")).toBeVisible();
  await app.pressButton("Cancel");
  await app.openTab("Items");
  await expect(app.getButton(/warranty: /)).toHaveText([/Dishwasher/]);
});

test("11. Delete all data", async ({ app }) => {
  await addDishwasherWithReminder(app);
  await deleteAllData(app);
  await expect(app.getPendingAlerts()).toHaveCount(0);
});

test("12. Delete an item", async ({ app }) => {
  await addDishwasherWithReminder(app);
  await completeDueTask(app);
  await app.openTab("Items");
  await app.pressButton(/^Dishwasher/);
  await app.pressButton("Delete item");
  await app.pressInDialog("Delete");
  await expect(app.getPendingAlerts()).toHaveCount(0);
  await app.openTab("Settings");
  const file = await app.shareFile("Export JSON backup");
  expect(JSON.parse(file.buffer)).toMatchObject({ items: [], tasks: [], records: [] });
});
