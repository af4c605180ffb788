import { expect } from "@playwright/test";

const IMPORT_FILE = {
  name: "Our things.csv",
  buffer: Buffer.from(
    [
      "Flat inventory,,,,,",
      "Item,Room,Date purchased,Cost,Qty,Colour",
      "Dining chair,Kitchen,03/04/2025,$89.00,4,Oak",
      "Floor lamp,Living room,05/06/2024,$120.00,1,Brass",
      "Toaster,Kitchen,2019,$35.00,1,",
      "Total,,,$244.00,,",
    ].join("\n"),
  ),
};

async function visitEmptyScreens(app, inspectScreen) {
  await inspectScreen("items-empty", app.getText("No items yet"));
  await app.openTab("Due");
  await inspectScreen("due-empty", app.getText("Nothing due"));
  await app.pressButton("Turn on alerts");
  await inspectScreen("explainer", app.getButton("Allow"));
  await app.pressButton("Not now");
  await app.setPermission("denied");
  await app.openTab("Search");
  await inspectScreen("search-empty", app.getText("No items match"));
  await app.openTab("Settings");
  await inspectScreen("settings-denied", app.getText("Alerts will not fire"));
  await app.pressButton("Categories");
  await inspectScreen("categories-empty", app.getText("No categories yet"));
  await app.goBack();
  await app.pressButton("Home inventory");
  await inspectScreen("inventory-empty", app.getText("Nothing to add up yet"));
}

async function visitItemForm(app, inspectScreen) {
  await app.pressButton("Add item");
  await inspectScreen("item-form", app.getField("Name"));
  await app.pressButton(/^Category/);
  await inspectScreen("category-sheet", app.getControl("radio", "New category…"));
  await app.pressInDialog("New category…", "radio");
  await app.setDate("Purchase date", "2024-05-10");
  await app.setDate("Warranty end date", "2024-05-01");
  await app.pressButton("Save");
  await inspectScreen("item-form-errors", app.getText("Not saved yet"));
  await app.pressButton("Scan barcode");
  await app.pressButton("Simulate scan");
  await inspectScreen("scanner", app.getText("SN-4471"));
  await app.pressButton("Use this code");
  await app.pressButton("More details");
  await app.getField("Store").focus();
  await inspectScreen("item-form-details", app.getText("A phone number"));
  await app.pressButton("Cancel");
  await inspectScreen("discard-dialog", app.getButton("Discard"));
  await app.pressInDialog("Discard");
}

async function visitItemDetail(app, inspectScreen) {
  await app.pressButton(/^Dishwasher/);
  await inspectScreen("item-detail", app.getText("20 days left"));
  await inspectScreen("item-detail-tasks", app.getButton("Options for Run a cleaning cycle"));
  await inspectScreen("item-detail-history", app.getButton("Delete item"));
  await app.pressButton(/^Receipt/);
  await inspectScreen("viewer", app.getButton("Zoom in"));
  await app.pressButton("Close");
  await app.pressButton(/^Replaced the drain pump/);
  await inspectScreen("record-form", app.getField("Cost"));
  await app.pressButton("Cancel");
  await app.pressButton("Add task");
  await app.pressButton("Clear the spray arms");
  await inspectScreen("task-form", app.getField("Title"));
  await app.saveForm();
  await app.goBack();
}

async function visitDueAndSearch(app, inspectScreen) {
  await app.openTab("Due");
  await inspectScreen("due", app.getText("3 days overdue"));
  await app.pressButton("Options for Descale");
  await inspectScreen("task-menu", app.getButton("Skip this time"));
  await app.pressInDialog("Postpone to a date…");
  await inspectScreen("postpone-form", app.getField("Next due date"));
  await app.pressButton("Cancel");
  await app.pressButton("Mark done");
  await inspectScreen("completion-form", app.getField("Completion date"));
  await app.saveForm();
  await inspectScreen("undo-message", app.getButton("Undo"));
  await app.pressButton("Undo");
  await app.openTab("Search");
  await app.fillField("Search items", "kitchen");
  await inspectScreen("search", app.getText("4 items"));
}

async function visitSettings(app, inspectScreen) {
  await app.openTab("Settings");
  await inspectScreen("settings", app.getButton("Home inventory"));
  await inspectScreen("settings-end", app.getText("Housekept 1.0.0"));
  await app.pressButton("Home inventory");
  await inspectScreen("inventory", app.getText("12 items"));
  await app.goBack();
  await app.pressButton("Categories");
  await inspectScreen("categories", app.getButton("Add category"));
  await app.pressButton(/^Appliances/);
  await inspectScreen("category-form", app.getButton("Delete category"));
  await app.pressButton("Cancel");
  await app.goBack();
  await app.pressButton(/^Appearance/);
  await inspectScreen("appearance", app.getControl("radio", "Dark"));
  await app.goBack();
  await app.pressButton(/^Remind me/);
  await inspectScreen("lead-time-form", app.getField("Days before the end"));
  await app.pressButton("Cancel");
  await app.pressButton("Delete all data");
  await inspectScreen("delete-all", app.getText("This can’t be undone"));
  await app.pressButton("Cancel");
}

async function visitTransferScreens(app, inspectScreen) {
  const backupFile = await app.shareFile("Export JSON backup");
  await app.chooseFile(() => app.pressButton("Restore from backup"), IMPORT_FILE);
  await inspectScreen("restore-error", app.getButton("Choose another file"));
  await app.chooseFile(() => app.pressButton("Choose another file"), backupFile);
  await inspectScreen("restore", app.getButton("Replace all data"));
  await app.pressButton("Cancel");
  await app.chooseFile(() => app.pressButton("Import CSV"), IMPORT_FILE);
  await inspectScreen("import", app.getButton("Import 2 items"));
  await inspectScreen("import-columns", app.getButton("Item, Name"));
  await app.pressButton("Cancel");
}

// Fills every text to its length limit.
async function visitLongTexts(app, inspectScreen) {
  const createText = (length) =>
    "A very long description of a thing ".repeat(60).slice(0, length - 1) + "x";
  await app.openTab("Items");
  await app.pressButton(/^Dishwasher/);
  await app.pressButton("Edit");
  await app.fillField("Name", createText(80));
  await app.fillField("Serial number", "W".repeat(60));
  await app.fillField("Location", createText(60));
  await app.fillField("Notes", createText(2000));
  await app.saveForm();
  await inspectScreen("long-detail", app.getControl("heading", createText(80)));
  await app.pressButton(/^Clean the filter, Every/);
  await app.fillField("Title", createText(80));
  await app.saveForm();
  await app.pressButton("Delete item");
  await inspectScreen("long-dialog", app.getButton("Delete"));
  await app.pressInDialog("Cancel");
  await app.goBack();
  await inspectScreen("long-items", app.getButton(/^Appliances/));
  await app.openTab("Due");
  await inspectScreen("long-due", app.getText("3 days overdue"));
}

// Opens every screen and calls `onScreen(name)` once it has rendered.
export async function visitEveryScreen(app, onScreen) {
  async function inspectScreen(name, expectedElement) {
    await expect(expectedElement).toBeVisible();
    await expectedElement.scrollIntoViewIfNeeded();
    await onScreen(name);
  }

  await visitEmptyScreens(app, inspectScreen);
  await app.setPermission("granted");
  await app.loadSampleHousehold();
  await inspectScreen("items", app.getButton(/^Dishwasher/));
  await visitItemForm(app, inspectScreen);
  await visitItemDetail(app, inspectScreen);
  await visitDueAndSearch(app, inspectScreen);
  await visitSettings(app, inspectScreen);
  await visitTransferScreens(app, inspectScreen);
  await visitLongTexts(app, inspectScreen);
}
