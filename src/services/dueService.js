import { countDueRows, selectDueTasks, selectExpiringItems } from "@/repositories/dueRepository";
import { selectDateBounds } from "./settingsService";

const PAGE_SIZE = 40;

export function getDueCounts(context) {
  return context.runQueries(async (db) => {
    const { lastUpcomingDate, expiringRange } = await selectDateBounds(context, db);
    return countDueRows(db, lastUpcomingDate, expiringRange);
  });
}

// Returns the page that follows `cursor`. Due tasks come first; expiring items fill the remainder.
export function getDuePage(context, cursor) {
  return context.runQueries(async (db) => {
    const { lastUpcomingDate, expiringRange } = await selectDateBounds(context, db);
    const tasks = cursor?.lastItem
      ? []
      : await selectDueTasks(db, lastUpcomingDate, { lastRow: cursor?.lastTask, limit: PAGE_SIZE });
    const items = await selectExpiringItems(db, expiringRange, {
      lastRow: cursor?.lastItem,
      limit: PAGE_SIZE - tasks.length,
    });
    const isPageFull = tasks.length + items.length === PAGE_SIZE;
    const nextCursor = isPageFull ? { lastTask: tasks.at(-1), lastItem: items.at(-1) } : null;
    return { tasks, items, nextCursor };
  });
}
