import { TASK_ALERT_PREFIX, WARRANTY_ALERT_PREFIX } from "@/rules/alertPlan";
import { TASK_ITEM_NOT_ARCHIVED } from "./sqlFragments";

const REMINDER_ID_COLUMNS = [
  { tableName: "tasks", column: "reminderId", prefix: TASK_ALERT_PREFIX },
  { tableName: "items", column: "warrantyReminderId", prefix: WARRANTY_ALERT_PREFIX },
];

// Returns the first `limit` tasks whose reminder is later than `date` at `time`.
export function selectSoonestReminderTasks(db, { date, time }, limit) {
  return db.getAllAsync(
    `SELECT id, itemId, title, nextDueDate, reminderTime, reminderEnabled,
       (SELECT name FROM items WHERE id = tasks.itemId) AS itemName
     FROM tasks
     WHERE (nextDueDate, reminderTime) > (?, ?) AND reminderEnabled AND ${TASK_ITEM_NOT_ARCHIVED}
     ORDER BY nextDueDate, reminderTime, id LIMIT ?`,
    [date, time, limit],
  );
}

// Returns the first `limit` items whose warranty ends on or after `firstEndDate`.
export function selectSoonestWarranties(db, firstEndDate, limit) {
  return db.getAllAsync(
    `SELECT id, name, warrantyEndDate FROM items
     WHERE archivedOn IS NULL AND warrantyEndDate >= ?
     ORDER BY warrantyEndDate, sortKey, id LIMIT ?`,
    [firstEndDate, limit],
  );
}

export async function selectReminderIds(db) {
  const statements = REMINDER_ID_COLUMNS.map(
    ({ tableName, column }) =>
      `SELECT ${column} AS id FROM ${tableName} WHERE ${column} IS NOT NULL`,
  );
  const rows = await db.getAllAsync(statements.join(" UNION ALL "));
  return rows.map((row) => row.id);
}

// Stores each of `alertIds` on the row that it belongs to and clears every other reminder id.
export async function replaceReminderIds(db, alertIds) {
  for (const { tableName, column, prefix } of REMINDER_ID_COLUMNS) {
    const rowIds = JSON.stringify(
      alertIds.filter((id) => id.startsWith(prefix)).map((id) => id.slice(prefix.length)),
    );
    await db.runAsync(
      `UPDATE ${tableName} SET ${column} = NULL
       WHERE ${column} IS NOT NULL AND id NOT IN (SELECT value FROM json_each(?))`,
      [rowIds],
    );
    await db.runAsync(
      `UPDATE ${tableName} SET ${column} = ? || id
       WHERE ${column} IS NULL AND id IN (SELECT value FROM json_each(?))`,
      [prefix, rowIds],
    );
  }
}
