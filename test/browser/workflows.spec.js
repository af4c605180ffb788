import { expect, test, TODAY } from "./fixtures";
import { addItem, addTask, completeDueTask, deleteAllData, pickBackup } from "./steps";

async function addReceipt(app, buffer) {
  await addItem(app, { name: "Dishwasher" });
  await app.pressButton(/^Dishwasher/);
  await app.pressButton("Add receipt");
  await app.chooseFile(() => app.pressInDialog("Library"), {
    name: "till.jpg",
    mimeType: "image/jpeg",
    buffer,
  });
}

// Opens the item's receipt and returns the bytes that the viewer displays.
async function readDisplayedReceipt(app) {
  await app.pressButton(/^Receipt, /);
  const bytes = await app.getControl("img", /^Receipt/).evaluate(async (image) => {
    await image.decode();
    return [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())];
  });
  await app.pressButton("Close");
  return Buffer.from(bytes);
}

test("an item, its task and its history survive a reload", async ({ app, page }) => {
  await addItem(app, { name: "Dishwasher", category: "Kitchen", warrantyEndDate: "2026-11-30" });
  await addTask(app, "Dishwasher", TODAY);
  await completeDueTask(app);
  await page.reload();
  await app.pressButton(/^Dishwasher/);
  for (const text of ["Kitchen", "20 days left", "Due Feb 8, 2027", "Filter replaced"])
    await expect(app.getText(text)).toBeVisible();
});

test("a swipe on a due task opens Complete task and nothing else", async ({ app, page }) => {
  await app.loadSampleHousehold();
  await app.openTab("Due");
  const { x, y } = await app.getButton(/^Descale/).boundingBox();
  await page.mouse.move(x + 180, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 30, { steps: 10 });
  await page.mouse.up();
  await expect(app.getControl("heading", "Complete task")).toBeVisible();
  await app.pressButton("Cancel");
  await expect(app.getControl("heading", "Maintenance due")).toBeVisible();
});

test("each further item in the same room takes its name and one tap", async ({ app, page }) => {
  await app.pressButton("Add item");
  await app.fillField("Location", "Garage");
  await app.pressButton(/^Category/);
  await app.pressInDialog("New category…", "radio");
  await app.fillField("New category", "Tools");
  await app.getField("Name").focus();
  for (const name of ["Drill", "Saw", "Vice"]) {
    await page.keyboard.type(name);
    await app.pressButton("Save and add another");
    await expect(app.getText(`“${name}” saved`)).toBeVisible();
    await expect(app.getField("Name")).toBeFocused();
  }
  await app.pressButton("Done");
  await expect(app.getButton("Tools, 3 items")).toBeVisible();
  await expect(app.getButton(/, Garage, /)).toHaveCount(3);
});

test("a receipt has the same bytes after backup, deletion and restore", async ({ app, page }) => {
  await addReceipt(app, await page.screenshot({ type: "jpeg" }));
  const originalBytes = await readDisplayedReceipt(app);
  await app.goBack();
  await app.openTab("Settings");
  const archive = await app.shareFile("Export backup with files");
  await deleteAllData(app);

  await pickBackup(app, archive);
  await app.pressButton("Replace all data");
  await expect(app.getText("Backup restored")).toBeVisible();
  await page.reload();
  await app.pressButton(/^Dishwasher/);
  expect((await readDisplayedReceipt(app)).equals(originalBytes)).toBe(true);
});

test("an image is stored without its metadata", async ({ app, page }) => {
  const jpeg = await page.screenshot({ type: "jpeg" });
  const metadata = Buffer.from("Exif\0\0GPSLatitude");
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, metadata.length + 2]);
  await addReceipt(
    app,
    Buffer.concat([jpeg.subarray(0, 2), segmentHeader, metadata, jpeg.subarray(2)]),
  );
  expect((await readDisplayedReceipt(app)).includes("GPSLatitude")).toBe(false);
});

test("the claim sheet shows the item's facts and its receipt", async ({ app, page }) => {
  await app.loadSampleHousehold();
  await app.pressButton(/^Dishwasher/);
  await app.pressButton("Share claim sheet");
  const sheet = page.getByTitle("Printed page").contentFrame();
  await expect(sheet.getByText("SN-4471-0923")).toBeVisible();
  await expect(sheet.getByRole("img", { name: "Till receipt.jpg" })).toHaveJSProperty(
    "naturalWidth",
    640,
  );
});

test("a second tab says that the preview is already open", async ({ app }) => {
  const secondPage = await app.page.context().newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByText("open in another tab")).toBeVisible();
});

test.describe("in Honolulu", () => {
  test.use({ timezoneId: "Pacific/Honolulu" });

  test("1 March stays 1 March in the detail, the form, the CSV and the backup", async ({ app }) => {
    await addItem(app, { name: "Dishwasher", warrantyEndDate: "2026-03-01" });
    await app.pressButton(/^Dishwasher/);
    await expect(app.getText("Mar 1, 2026")).toBeVisible();
    await app.pressButton("Edit");
    await expect(app.getField("Warranty end date")).toHaveValue("2026-03-01");
    await app.saveForm();
    await app.goBack();
    await app.openTab("Settings");
    for (const exportName of ["Export CSV", "Export JSON backup"]) {
      expect((await app.shareFile(exportName)).buffer.toString()).toContain("2026-03-01");
    }
  });
});
