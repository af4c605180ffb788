import { ITEM_ROW_COLUMNS, TASK_ITEM_NOT_ARCHIVED } from "./sqlFragments";

const TASK_IS_DUE = `nextDueDate <= ? AND ${TASK_ITEM_NOT_ARCHIVED}`;
const WARRANTY_IS_EXPIRING = "archivedOn IS NULL AND warrantyEndDate BETWEEN ? AND ?";

// Keyset page of the tasks due by `lastUpcomingDate`, soonest first, after the row `lastRow`.
export function selectDueTasks(db, lastUpcomingDate, { lastRow, limit }) {
  const { nextDueDate = "", reminderTime = "", id = "" } = lastRow ?? {};
  return db.getAllAsync(
    `SELECT tasks.id, itemId, title, nextDueDate, reminderTime, intervalDays, intervalMonths,
       anchorDate, items.name AS itemName, items.location
     FROM tasks CROSS JOIN items ON items.id = tasks.itemId
     WHERE ${TASK_IS_DUE} AND (nextDueDate, reminderTime, tasks.id) > (?, ?, ?)
     ORDER BY nextDueDate, reminderTime, tasks.id LIMIT ?`,
    [lastUpcomingDate, nextDueDate, reminderTime, id, limit],
  );
}

// Keyset page of the items whose warranty ends in the range, soonest first, after the row `lastRow`.
export function selectExpiringItems(db, { firstDate, lastDate }, { lastRow, limit }) {
  const { warrantyEndDate = firstDate, sortKey = "", id = "" } = lastRow ?? {};
  return db.getAllAsync(
    `SELECT ${ITEM_ROW_COLUMNS} FROM items
     WHERE ${WARRANTY_IS_EXPIRING} AND (warrantyEndDate, sortKey, id) > (?, ?, ?)
     ORDER BY warrantyEndDate, sortKey, id LIMIT ?`,
    [warrantyEndDate, lastDate, warrantyEndDate, sortKey, id, limit],
  );
}

// Returns `{ tasks, warranties }`, the row count of each section of the Due tab.
export function countDueRows(db, lastUpcomingDate, { firstDate, lastDate }) {
  return db.getFirstAsync(
    `SELECT (SELECT count(*) FROM tasks WHERE ${TASK_IS_DUE}) AS tasks,
            (SELECT count(*) FROM items WHERE ${WARRANTY_IS_EXPIRING}) AS warranties`,
    [lastUpcomingDate, firstDate, lastDate],
  );
}
