import fs from "node:fs";
import * as fc from "fast-check";
import { getErrorText } from "@/errors/errorText";
import { deleteAllData } from "@/services/dataDeletionService";
import { savePreferences } from "@/services/preferencesService";
import { updateRecord } from "@/services/recordService";
import { previewRestore, readBackupFile } from "@/services/restoreService";
import { getSettings } from "@/services/settingsService";
import { addHousehold, householdArbitrary } from "../support/arbitraries";
import {
  addCompletion,
  addItem,
  addPopulatedItem,
  addReceipt,
  addTask,
  createTestContext,
  getRejection,
  listStoredFiles,
  readTables,
  TODAY,
} from "../support/testContext";
import { exportJsonText, readBackupContent, restoreContent } from "../support/transfers";

const UNREADABLE_MESSAGE = "This file isn't a backup this app can read.";
const TIMESTAMPS = { createdAt: "2026-01-05T10:00:00Z", updatedAt: "2026-01-05T10:00:00Z" };

// Returns a backup with only the required fields, as JSON, after `modifyBackup` has edited it.
function createMinimalBackup(modifyBackup = () => {}) {
  const item = {
    categoryId: "c",
    purchaseDate: null,
    warrantyEndDate: null,
    serialNumber: "",
    location: "",
    notes: "",
    warrantyReminderId: "old",
    ...TIMESTAMPS,
  };
  const backup = {
    format: "home-records-backup",
    schemaVersion: 1,
    exportedAt: "2026-06-01T10:00:00Z",
    settings: {
      expiringWindowDays: 60,
      warrantyRemindersOn: false,
      warrantyLeadDays: 5,
      notificationPermission: "denied",
      schemaVersion: 1,
    },
    categories: [{ id: "c", name: "Kitchen", ...TIMESTAMPS }],
    items: [
      { ...item, id: "1", name: "Kettle" },
      { ...item, id: "__proto__", name: "Oven" },
    ],
    tasks: [
      {
        id: "t'",
        itemId: "1",
        title: "Descale",
        intervalDays: 30,
        nextDueDate: "2027-01-01",
        reminderEnabled: true,
        reminderTime: "09:00",
        reminderId: "old",
        status: "Active",
        ...TIMESTAMPS,
      },
    ],
    records: [
      {
        id: "r",
        taskId: "t'",
        itemId: "1",
        completedOn: "2026-05-01",
        notes: "",
        nextDueDateSet: null,
        ...TIMESTAMPS,
      },
    ],
  };
  modifyBackup(backup);
  return JSON.stringify(backup, null, "\t");
}

let context;
beforeEach(async () => {
  context = await createTestContext();
});

// Asserts that restoring `content` changes nothing, and returns the message that the user sees.
async function getRefusalText(content) {
  await addPopulatedItem(context);
  const tablesBefore = await readTables(context);
  const error = await getRejection(restoreContent(context, content));
  expect(await readTables(context)).toEqual(tablesBefore);
  return getErrorText(error);
}

test("any household survives export, deletion and restore unchanged", async () => {
  const property = fc.asyncProperty(householdArbitrary, async (household) => {
    await deleteAllData(context);
    await addHousehold(context, household);
    await savePreferences(context, { warrantyLeadDays: household.length, appearance: "dark" });
    const tablesBefore = await readTables(context);
    const backupText = await exportJsonText(context);
    await deleteAllData(context);
    await restoreContent(context, backupText);
    expect(await readTables(context)).toEqual(tablesBefore);
  });
  await fc.assert(property, { seed: 4, numRuns: 60 });
});

describe("an accepted backup", () => {
  test.each([
    ["only the required fields", createMinimalBackup()],
    ["a byte-order mark and CRLF", `\ufeff${createMinimalBackup().replaceAll("\n", "\r\n")}`],
    [
      "a loosely written timestamp",
      createMinimalBackup((backup) => (backup.exportedAt = "2026-06-01 10:00:00+0200")),
    ],
    ["unknown keys", createMinimalBackup(({ items }) => Object.assign(items[0], { colour: {} }))],
    ["a record without a task", createMinimalBackup(({ records }) => (records[0].taskId = null))],
    [
      "a date two days after the export",
      createMinimalBackup(({ items }) => (items[0].purchaseDate = "2026-06-03")),
    ],
    [
      "a category named Uncategorised",
      createMinimalBackup(({ categories }) => (categories[0].name = "Uncategorised")),
    ],
  ])("may have %s", async (_name, content) => {
    await restoreContent(context, content);
    expect(await readTables(context)).toMatchObject({
      items: [{ name: "Kettle" }, { name: "Oven" }],
      tasks: [{}],
      records: [{}],
    });
  });

  test("brings its settings but not the old device's permission", async () => {
    await restoreContent(context, createMinimalBackup());
    expect(await getSettings(context)).toMatchObject({
      expiringWindowDays: 60,
      notificationPermission: "granted",
    });
  });

  test("may have been exported after the clock was set back", async () => {
    await addItem(context, { purchaseDate: TODAY });
    context.device.clock.setLocalTime("2020-01-01T12:00");
    await expect(restoreContent(context, await exportJsonText(context))).resolves.toBeUndefined();
  });

  test("may hold a record whose date was corrected past its next due date", async () => {
    const { record } = await addCompletion(context, await addTask(context), {
      completedOn: "2026-01-01",
      nextDueDateSet: "2026-02-01",
    });
    await updateRecord(context, { id: record.id, completedOn: TODAY });
    await expect(restoreContent(context, await exportJsonText(context))).resolves.toBeUndefined();
  });
});

describe("a refused file", () => {
  test.each([
    ["CSV", "name,category\nKettle,Kitchen"],
    ["empty", ""],
    ["JSON null", "null"],
    ["truncated", createMinimalBackup().slice(0, -20)],
    ["of another format", createMinimalBackup((backup) => (backup.format = "other"))],
    ["of a newer version", createMinimalBackup((backup) => (backup.schemaVersion = 2))],
  ])("that is %s gets the standard message", async (_name, content) => {
    expect(await getRefusalText(content)).toBe(UNREADABLE_MESSAGE);
  });

  test.each([
    ["Item 2, name: This is required.", ({ items }) => (items[1].name = " ")],
    [
      "Item 1 (“Kettle”), purchaseDate: This isn’t a real date.",
      ({ items }) => (items[0].purchaseDate = "2026-02-30"),
    ],
    [
      "Item 1 (“Kettle”), purchaseDate: This date can’t be in the future.",
      ({ items }) => (items[0].purchaseDate = "2026-06-04"),
    ],
    ["Item 2 (“Oven”), id: The same id is used twice.", ({ items }) => (items[1].id = "1")],
    ["Item 3: This is required.", ({ items }) => items.push(null)],
    [
      "Category 2 (“KITCHEN”), name: Another category has this name.",
      ({ categories }) => categories.push({ id: "d", name: "KITCHEN", ...TIMESTAMPS }),
    ],
    [
      "Task 1 (“Descale”), itemId: It refers to an id that is missing from the file.",
      ({ tasks }) => (tasks[0].itemId = "9"),
    ],
    [
      "Record 1 (“r”), taskId: Its task belongs to another item.",
      ({ records }) => (records[0].itemId = "__proto__"),
    ],
    ["Backup, tasks: This is required.", (backup) => delete backup.tasks],
  ])("names the cause: %s", async (expectedCause, modifyBackup) => {
    expect(await getRefusalText(createMinimalBackup(modifyBackup))).toBe(
      `${UNREADABLE_MESSAGE}\n${expectedCause}`,
    );
  });

  test("above 150 MB is not read", async () => {
    const { files } = context.device;
    const { path } = context.device.createPickedFile("{");
    fs.truncateSync(files.resolvePath(path), 150_000_001);
    const readFileSpy = jest.spyOn(files, "readFile");
    await expect(readBackupFile(context, path)).rejects.toMatchObject({ code: "backupTooLarge" });
    expect(readFileSpy).not.toHaveBeenCalled();
  });
});

describe("files on the device", () => {
  test("are kept for restored items, even if added after the backup", async () => {
    const { item } = await addPopulatedItem(context);
    const backupText = await exportJsonText(context);
    await addReceipt(context, item.id);
    await restoreContent(context, backupText);
    expect((await readTables(context)).attachments).toHaveLength(2);
    expect(await listStoredFiles(context)).toHaveLength(2);
  });

  test("the preview counts those that are missing and those that would be removed", async () => {
    const otherContext = await createTestContext();
    await addPopulatedItem(otherContext, "Oven");
    const { item } = await addPopulatedItem(context);
    await addReceipt(context, item.id);
    const backup = await readBackupContent(context, await exportJsonText(otherContext));
    expect(await previewRestore(context, backup)).toMatchObject({
      missingFileCount: 1,
      removedFileCount: 2,
      restoredCounts: { attachments: 0 },
    });
  });
});
