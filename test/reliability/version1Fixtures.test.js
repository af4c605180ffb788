// The files in test/fixtures/version1 were written by version 1.0.0 and must never be regenerated.
import fs from "node:fs";
import path from "node:path";
import { EMPTY_SEARCH } from "@/constants/search";
import { searchItems } from "@/services/searchService";
import { createTemporaryDirectory } from "../fakes/fakeFiles";
import { createTestContext, listStoredFiles } from "../support/testContext";
import { exportJsonText, restoreContent } from "../support/transfers";

const getFixturePath = (name) => path.join(__dirname, "../fixtures/version1", name);
const readFixture = (name) => fs.readFileSync(getFixturePath(name));

const { categories, items, tasks, records, attachments } = JSON.parse(readFixture("backup.json"));
const EXPECTED_DATA = {
  settings: { expiringWindowDays: 60, warrantyLeadDays: 21, appearance: "dark" },
  categories,
  items,
  tasks,
  records,
};

const readAllData = async (context) => JSON.parse(await exportJsonText(context));

function openDatabaseFixture() {
  const databasePath = path.join(createTemporaryDirectory(), "housekept.db");
  fs.copyFileSync(getFixturePath("housekept.db"), databasePath);
  return createTestContext({ databasePath });
}

test("the version 1 database opens whole", async () => {
  expect(await readAllData(await openDatabaseFixture())).toMatchObject({
    ...EXPECTED_DATA,
    attachments,
  });
});

test("the version 1 database is searchable", async () => {
  const { rows } = await searchItems(await openDatabaseFixture(), null, {
    ...EMPTY_SEARCH,
    query: "ÉTUVE sn004471",
  });
  expect(rows).toMatchObject([{ name: "Étuve 10" }]);
});

test("the version 1 JSON backup restores whole", async () => {
  const context = await createTestContext();
  await restoreContent(context, readFixture("backup.json"));
  expect(await readAllData(context)).toMatchObject(EXPECTED_DATA);
});

test("the version 1 archive restores whole, with its files", async () => {
  const context = await createTestContext();
  await restoreContent(context, readFixture("backup.zip"));
  expect(await readAllData(context)).toMatchObject({ ...EXPECTED_DATA, attachments });
  expect(await listStoredFiles(context)).toHaveLength(2);
});
