import { selectEntities } from "./entityRepository";

const NO_LIMIT = -1;

// Newest first.
export function selectItemRecords(db, itemId, limit = NO_LIMIT) {
  const clause = "WHERE itemId = ? ORDER BY completedOn DESC, createdAt DESC, rowid DESC LIMIT ?";
  return selectEntities(db, "records", clause, [itemId, limit]);
}

// Returns `{ currency, amountMinor }` for each currency in the item's history.
export function selectCostTotals(db, itemId) {
  return db.getAllAsync(
    `SELECT currency, total(costMinor) AS amountMinor FROM records
     WHERE itemId = ? AND costMinor IS NOT NULL GROUP BY currency ORDER BY currency`,
    [itemId],
  );
}

export async function findLastCompletionDate(db, taskId) {
  const statement = "SELECT max(completedOn) AS completedOn FROM records WHERE taskId = ?";
  const { completedOn } = await db.getFirstAsync(statement, [taskId]);
  return completedOn;
}
