import { MAX_IMPORT_MEGABYTES } from "@/constants/limits";
import { parseCsvTable } from "@/formats/import/csvTable";
import { createImportPlan } from "@/formats/import/importPlan";
import { convertRow } from "@/formats/import/rowConversion";
import { upsertEntities } from "@/repositories/entityRepository";
import { selectItemIdentities } from "@/repositories/itemRepository";
import { foldCase } from "@/rules/textFolding";
import { createProgressTracker, splitIntoBatches } from "@/utils/jobs";
import { assignCategories } from "./categoryService";
import { createIdentity } from "./entityIdentity";
import { assertSizeWithinLimit } from "./fileStorageService";

const ROWS_PER_BATCH = 500;

export async function readCsvFile(context, path) {
  const { files } = context.device;
  assertSizeWithinLimit(await files.getFileSize(path), MAX_IMPORT_MEGABYTES, "csvTooLarge");
  return parseCsvTable(await files.readFile(path));
}

function getIdentityKey({ name, serialNumber, location, purchaseDate }) {
  return foldCase(`${name}\0${serialNumber.trim()}\0${location.trim()}\0${purchaseDate}`);
}

// Splits `rows` by whether they are stored already. Each stored item matches at most one row.
async function partitionByPresence(db, rows) {
  const unmatchedCounts = new Map();
  for (const key of (await selectItemIdentities(db)).map(getIdentityKey)) {
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }
  const newRows = [];
  const presentRows = [];
  for (const row of rows) {
    const key = getIdentityKey(row.item);
    if (unmatchedCounts.get(key) > 0) {
      unmatchedCounts.set(key, unmatchedCounts.get(key) - 1);
      presentRows.push(row);
    } else {
      newRows.push(row);
    }
  }
  return { newRows, presentRows };
}

// Converts `table` under the user's `choices` and classifies every row. It writes nothing.
export async function previewImport(context, table, choices, jobOptions) {
  const defaults = { today: context.getToday(), currency: context.device.locale.currency };
  const plan = createImportPlan(table, choices, defaults);
  const advanceProgress = createProgressTracker(plan.rows.length, jobOptions);
  const results = [];
  for (const batch of splitIntoBatches(plan.rows, ROWS_PER_BATCH)) {
    results.push(...batch.map((row) => convertRow(row, plan)));
    await advanceProgress(batch.length);
  }
  const validRows = results.filter((result) => result.item);
  return {
    plan,
    validRows,
    problemRows: results.filter((result) => result.problems),
    ...(await context.runQueries((db) => partitionByPresence(db, validRows))),
  };
}

// Inserts the preview's valid rows that are not stored yet, and returns their count.
export function importItems(context, { validRows }, jobOptions) {
  return context.commitChanges(async (db) => {
    const { newRows } = await partitionByPresence(db, validRows);
    const advanceProgress = createProgressTracker(newRows.length, jobOptions);
    for (const batch of splitIntoBatches(newRows, ROWS_PER_BATCH)) {
      const items = batch.map(({ item }) => ({ ...item, ...createIdentity(context) }));
      await upsertEntities(
        db,
        "items",
        await assignCategories(context, db, items),
        advanceProgress,
      );
    }
    return newRows.length;
  });
}
