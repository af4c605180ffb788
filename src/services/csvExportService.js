import { createCsvHeader, createCsvRows } from "@/formats/csvExport";
import { encodeUtf8 } from "@/formats/utf8";
import { countEntities } from "@/repositories/entityRepository";
import { forEachExportBatch } from "@/repositories/itemRepository";
import { createProgressTracker } from "@/utils/jobs";
import { getTemporaryPath } from "./fileStorageService";
import { selectDateBounds } from "./settingsService";

// Writes all items, archived ones included, to a temporary CSV file and returns `{ path }`.
export async function exportCsv(context, { isDetailed }, jobOptions) {
  const { files } = context.device;
  const path = getTemporaryPath(
    `home-items-${isDetailed ? "detailed-" : ""}${context.getToday()}.csv`,
  );
  const appendText = (text) => files.appendBytes(path, encodeUtf8(text));

  await context.runQueries(async (db) => {
    const { expiringRange } = await selectDateBounds(context, db);
    const advanceProgress = createProgressTracker((await countEntities(db)).items, jobOptions);
    await files.createFile(path);
    await appendText(createCsvHeader(isDetailed));
    await forEachExportBatch(db, async (items) => {
      await appendText(createCsvRows(items, isDetailed, expiringRange));
      await advanceProgress(items.length);
    });
  });
  return { path };
}
