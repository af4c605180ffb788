import fs from "node:fs";
import path from "node:path";
import { DEFAULT_PREFERENCES } from "@/constants/settings";
import { openConnection } from "@/database/connection";
import { MIGRATIONS } from "@/database/migrations";
import { exportJsonBackup } from "@/services/backupService";
import { deleteAllData } from "@/services/dataDeletionService";
import { deleteItem } from "@/services/itemService";
import { savePreferences } from "@/services/preferencesService";
import { createServiceContext } from "@/services/serviceContext";
import { getSettings } from "@/services/settingsService";
import { createTemporaryDirectory } from "../fakes/fakeFiles";
import {
  addItem,
  addPopulatedItem,
  createTestContext,
  getPendingAlerts,
  listStoredFiles,
  readTables,
} from "../support/testContext";
import { restoreGeneratedItems } from "../support/transfers";

let context;
let databasePath;
beforeEach(async () => {
  databasePath = path.join(createTemporaryDirectory(), "test.db");
  context = await createTestContext({ databasePath });
});

describe("the connection", () => {
  test("a new database has the default settings", async () => {
    expect(await getSettings(context)).toEqual({
      ...DEFAULT_PREFERENCES,
      notificationPermission: "unknown",
      schemaVersion: 1,
    });
  });

  test("a failed write does not affect overlapping ones", async () => {
    await Promise.allSettled(["A", "", "B"].map((name) => addItem(context, { name })));
    expect((await readTables(context)).items).toMatchObject([{ name: "A" }, { name: "B" }]);
  });

  test("a later migration is applied to existing data", async () => {
    await addItem(context);
    await context.alerts.getAlertStatus();
    const migration = "ALTER TABLE items ADD COLUMN colour TEXT DEFAULT 'white'";
    await openConnection(context.device.openDatabase, [...MIGRATIONS, migration]);
    expect(await readTables(context)).toMatchObject({
      settings: [{ schemaVersion: MIGRATIONS.length + 1 }],
      items: [{ name: "Dishwasher", colour: "white" }],
    });
  });

  test("a database from a newer version is refused and left untouched", async () => {
    await context.device.db.execAsync("PRAGMA user_version = 99");
    const bytesBefore = fs.readFileSync(databasePath);
    await expect(createServiceContext(context.device)).rejects.toMatchObject({
      code: "databaseTooNew",
    });
    expect(fs.readFileSync(databasePath).equals(bytesBefore)).toBe(true);
  });

  test("a deleted item's text is not in the database file", async () => {
    const item = await addItem(context, { notes: "Safe code 90210" });
    await deleteItem(context, item.id);
    expect(fs.readFileSync(databasePath).includes("90210")).toBe(false);
  });
});

describe("deleting all data", () => {
  test("leaves the tables as in a fresh install", async () => {
    const freshTables = await readTables(context);
    await addPopulatedItem(context);
    await savePreferences(context, { expiringWindowDays: 90, appearance: "dark" });
    await deleteAllData(context);
    expect(await readTables(context)).toEqual(freshTables);
  });

  test("leaves no pending or delivered alert", async () => {
    await addPopulatedItem(context);
    const [firstAlert] = await getPendingAlerts(context);
    context.device.reminders.deliverAlert(firstAlert.id);
    await deleteAllData(context);
    expect(context.device.reminders.getState()).toMatchObject({ pending: [], delivered: [] });
  });

  test("leaves no attachment or export", async () => {
    await addPopulatedItem(context);
    const exported = await exportJsonBackup(context);
    await deleteAllData(context);
    expect(await listStoredFiles(context)).toEqual([]);
    expect(await context.device.files.hasFile(exported.path)).toBe(false);
  });

  test("leaves no deleted text in the database file", async () => {
    const hasUserText = () =>
      /sn-\d|kitchen|descale/i.test(fs.readFileSync(databasePath, "latin1"));
    await restoreGeneratedItems(context, 2000);
    expect(hasUserText()).toBe(true);
    await deleteAllData(context);
    expect(hasUserText()).toBe(false);
  });
});
