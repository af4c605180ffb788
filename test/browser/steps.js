import { expect } from "./fixtures";

// Multi-screen steps that several tests share. Unless noted, each starts and ends on a tab.

export async function addItem(app, { name, category, warrantyEndDate, textFields = {} }) {
  await app.pressButton("Add item");
  await app.fillField("Name", name);
  if (category) {
    await app.pressButton(/^Category/);
    await app.pressInDialog("New category…", "radio");
    await app.fillField("New category", category);
  }
  if (warrantyEndDate) await app.setDate("Warranty end date", warrantyEndDate);
  for (const [label, text] of Object.entries(textFields)) await app.fillField(label, text);
  await app.saveForm();
}

// Leaves the filled task form open.
export async function startTask(app, itemName, nextDueDate) {
  await app.pressButton(new RegExp(`^${itemName}`));
  await app.pressButton("Add task");
  await app.fillField("Title", "Change filter");
  await app.fillField("Interval in days", "90");
  await app.setDate("Next due date", nextDueDate);
}

export async function addTask(app, itemName, nextDueDate) {
  await startTask(app, itemName, nextDueDate);
  await app.saveForm();
  await app.goBack();
}

export async function completeDueTask(app) {
  await app.openTab("Due");
  await app.pressButton("Mark done");
  await app.fillField("Notes", "Filter replaced");
  await app.saveForm();
}

export async function deleteAllData(app) {
  await app.openTab("Settings");
  await app.pressButton("Delete all data");
  await app.fillField("Type DELETE to confirm", "DELETE");
  await app.pressButton("Delete all data");
  await expect(app.getText("No items yet")).toBeVisible();
}

// Leaves the restore screen open.
export async function pickBackup(app, file) {
  await app.openTab("Settings");
  await app.chooseFile(() => app.pressButton("Restore from backup"), file);
}
