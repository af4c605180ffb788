import { selectEntities } from "./entityRepository";

// Soonest first, inactive tasks last.
export function selectItemTasks(db, itemId) {
  const clause = "WHERE itemId = ? ORDER BY nextDueDate NULLS LAST, rowid";
  return selectEntities(db, "tasks", clause, [itemId]);
}
