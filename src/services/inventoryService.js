import { createInventoryReport } from "@/formats/report/inventoryReport";
import { countEntities } from "@/repositories/entityRepository";
import { selectInventoryTotals } from "@/repositories/inventoryRepository";
import { forEachExportBatch } from "@/repositories/itemRepository";
import { summarizeInventory } from "@/rules/inventory";
import { createPhaseOptions, createProgressTracker, raceWithAbort } from "@/utils/jobs";
import { getTemporaryPath } from "./fileStorageService";

async function selectSummary(db, grouping) {
  return summarizeInventory(await selectInventoryTotals(db, grouping));
}

// Returns item counts and values for `grouping`, which is "category" or "location".
export function getInventorySummary(context, grouping) {
  return context.runQueries((db) => selectSummary(db, grouping));
}

// Prints all unarchived items to a temporary PDF and returns `{ path }`.
export async function exportInventoryReport(context, grouping, jobOptions) {
  const { files, printer } = context.device;
  const today = context.getToday();
  const items = [];
  const summary = await context.runQueries(async (db) => {
    const { items: itemCount } = await countEntities(db);
    const advanceProgress = createProgressTracker(
      itemCount,
      createPhaseOptions(jobOptions, 0, 0.5),
    );
    await forEachExportBatch(db, async (batch) => {
      items.push(...batch.filter((item) => !item.archivedOn));
      await advanceProgress(batch.length);
    });
    return selectSummary(db, grouping);
  });

  const html = createInventoryReport({
    summary,
    items,
    grouping,
    today,
    formatters: context.formatters,
  });
  const path = getTemporaryPath(`home-inventory-${today}.pdf`);
  await files.renameFile(await raceWithAbort(printer.printToFile(html), jobOptions), path);
  return { path };
}
