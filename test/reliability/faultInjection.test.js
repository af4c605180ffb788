import { openConnection } from "@/database/connection";
import { MIGRATIONS } from "@/database/migrations";
import { getErrorText } from "@/errors/errorText";
import { deleteAttachment } from "@/services/attachmentService";
import { deleteCategory, saveCategory } from "@/services/categoryService";
import { deleteAllData } from "@/services/dataDeletionService";
import { deleteUnusedFiles } from "@/services/fileStorageService";
import { deleteItem, setItemArchived } from "@/services/itemService";
import { savePreferences } from "@/services/preferencesService";
import { deleteRecord, logRepair, undoCompletion, updateRecord } from "@/services/recordService";
import { deleteTask, skipTask } from "@/services/taskService";
import { createFakeDevice } from "../fakes/fakeDevice";
import { injectFault } from "../support/faultInjection";
import { findIntegrityProblems, NO_INTEGRITY_PROBLEMS } from "../support/integrity";
import {
  addCompletion,
  addItem,
  addPopulatedItem,
  addReceipt,
  addTask,
  createTestContext,
  readTables,
  TODAY,
} from "../support/testContext";
import {
  exportArchiveBytes,
  exportJsonText,
  importCsv,
  restoreContent,
} from "../support/transfers";

// Sequential ids make every run of a write produce identical rows.
let mockIdCount = 0;
jest.mock("uuid", () => ({ v4: () => `id-${(mockIdCount += 1)}` }));

const backups = {};
beforeAll(async () => {
  const source = await createTestContext();
  await addPopulatedItem(source, "Oven");
  await addPopulatedItem(source, "Kettle");
  backups.json = await exportJsonText(source);
  backups.archive = await exportArchiveBytes(source);
});

const WRITES = {
  "saving an item with a new category and copied tasks": (context, { item }) =>
    addItem(context, { categoryName: "Tools", sourceItemId: item.id }),
  "archiving an item": (context, { item }) =>
    setItemArchived(context, { itemId: item.id, isArchived: true }),
  "deleting an item": (context, { item }) => deleteItem(context, item.id),
  "saving a task": (context, { item }) => addTask(context, { itemId: item.id }),
  "skipping a task": (context, { task }) => skipTask(context, task.id),
  "deleting a task": (context, { task }) => deleteTask(context, task.id),
  "completing a task": (context, { task }) =>
    addCompletion(context, task, { nextDueDateSet: null }),
  "undoing a completion": (context, { completion }) => undoCompletion(context, completion),
  "logging a repair": (context, { item }) =>
    logRepair(context, { itemId: item.id, title: "Pump", completedOn: TODAY }),
  "correcting a record": (context, { completion }) =>
    updateRecord(context, { id: completion.record.id, notes: "New" }),
  "deleting a record": (context, { completion }) => deleteRecord(context, completion.record.id),
  "saving a category": (context) => saveCategory(context, { name: "Tools" }),
  "deleting a category": (context, { item }) => deleteCategory(context, item.categoryId),
  "saving a preference": (context) => savePreferences(context, { warrantyLeadDays: 3 }),
  "adding an attachment": (context, { item }) => addReceipt(context, item.id),
  "deleting an attachment": (context, { receipt }) => deleteAttachment(context, receipt),
  "importing a CSV file": (context) => importCsv(context, "Name,Category\nA,Tools\nB,Garden"),
  "restoring a JSON backup": (context) => restoreContent(context, backups.json),
  "restoring an archive": (context) => restoreContent(context, backups.archive),
  "deleting all data": (context) => deleteAllData(context),
};

async function runWriteWithFault(runWrite, failingIndex) {
  mockIdCount = 100;
  const context = await createTestContext();
  const existingData = await addPopulatedItem(context);
  await context.alerts.getAlertStatus();
  const tablesBefore = await readTables(context);

  const fault = injectFault(context.device, failingIndex);
  const [{ reason: error }] = await Promise.allSettled([runWrite(context, existingData)]);
  await context.alerts.getAlertStatus();
  fault.stopInjecting();
  return { context, fault, error, tablesBefore, tables: await readTables(context) };
}

test.each(Object.entries(WRITES))(
  "%s is all or nothing, whichever call fails",
  async (_name, runWrite) => {
    const cleanRun = await runWriteWithFault(runWrite, Infinity);
    expect(cleanRun.tables).not.toEqual(cleanRun.tablesBefore);

    let rejectionCount = 0;
    for (let failingIndex = 0; ; failingIndex += 1) {
      const { context, fault, error, tablesBefore, tables } = await runWriteWithFault(
        runWrite,
        failingIndex,
      );
      if (!fault.wasInjected) break;

      expect(tables).toEqual(error ? tablesBefore : cleanRun.tables);
      if (error) {
        rejectionCount += 1;
        expect(getErrorText(error)).toMatch(/^That couldn’t be saved|^This file isn't a backup/);
      }
      // The next launch's cleanup.
      await deleteUnusedFiles(context);
      expect(await findIntegrityProblems(context)).toEqual(NO_INTEGRITY_PROBLEMS);
    }
    expect(rejectionCount).toBeGreaterThanOrEqual(3);
  },
);

test("deleting all data reports a file that could not be deleted", async () => {
  const context = await createTestContext();
  await addPopulatedItem(context);
  jest.spyOn(context.device.files, "deleteFile").mockRejectedValue(new Error("Injected failure"));
  expect(await deleteAllData(context)).toEqual({ isComplete: false });
});

test("migrations are all or nothing, whichever statement fails", async () => {
  const migrations = [...MIGRATIONS, "ALTER TABLE items ADD COLUMN colour TEXT"];
  let failingIndex = 0;
  for (; ; failingIndex += 1) {
    const device = createFakeDevice();
    const fault = injectFault(device, failingIndex);
    const [{ status }] = await Promise.allSettled([
      openConnection(device.openDatabase, migrations),
    ]);
    if (!fault.wasInjected) break;

    expect(status).toBe("rejected");
    expect(await device.db.getAllAsync("SELECT name FROM sqlite_schema")).toEqual([]);
    expect(await device.db.getFirstAsync("PRAGMA user_version")).toEqual({ user_version: 0 });
  }
  expect(failingIndex).toBeGreaterThan(migrations.length);
});
