import { getTermVariants } from "@/rules/search";
import { ITEM_ROW_COLUMNS } from "./sqlFragments";

// A condition is `[sql, ...params]`. These mirror getWarrantyStatus for the same expiring range.
const WARRANTY_CONDITIONS = {
  active: ({ lastDate }) => ["(lifetimeWarranty OR warrantyEndDate > ?)", lastDate],
  expiring: ({ firstDate, lastDate }) => ["warrantyEndDate BETWEEN ? AND ?", firstDate, lastDate],
  expired: ({ firstDate }) => ["warrantyEndDate < ?", firstDate],
  none: () => ["(warrantyEndDate IS NULL AND NOT lifetimeWarranty)"],
};

function joinConditions(conditions, operator) {
  return [
    `(${conditions.map(([sql]) => sql).join(` ${operator} `)})`,
    ...conditions.flatMap(([, ...params]) => params),
  ];
}

// Every filtered column is in the index `items_by_name`, so only matching rows touch the table.
function createSourceClause(criteria, lastRow) {
  const conditions = [[criteria.isArchived ? "archivedOn IS NOT NULL" : "archivedOn IS NULL"]];
  if (lastRow) conditions.push(["(sortKey, id) > (?, ?)", lastRow.sortKey, lastRow.id]);
  if (criteria.categoryIds.length > 0) {
    const alternatives = criteria.categoryIds.map((id) => ["categoryId IS ?", id]);
    conditions.push(joinConditions(alternatives, "OR"));
  }
  if (criteria.warrantyStatuses.length > 0) {
    const alternatives = criteria.warrantyStatuses.map((status) =>
      WARRANTY_CONDITIONS[status](criteria.expiringRange),
    );
    conditions.push(joinConditions(alternatives, "OR"));
  }
  if (criteria.locationKey) conditions.push(["locationKey = ?", criteria.locationKey]);
  if (criteria.hasDueMaintenance) {
    const sql =
      "id IN (SELECT itemId FROM tasks INDEXED BY tasks_by_due_date WHERE nextDueDate <= ?)";
    conditions.push([sql, criteria.lastUpcomingDate]);
  }
  for (const term of criteria.terms) {
    const alternatives = getTermVariants(term).map((variant) => ["instr(searchText, ?)", variant]);
    conditions.push(joinConditions(alternatives, "OR"));
  }

  const [whereSql, ...params] = joinConditions(conditions, "AND");
  return { sql: `FROM items INDEXED BY items_by_name WHERE ${whereSql}`, params };
}

// Keyset page of the items that match `criteria`, in name order, after the row `lastRow`.
export function selectMatchingItems(db, criteria, { lastRow, limit }) {
  const { sql, params } = createSourceClause(criteria, lastRow);
  return db.getAllAsync(
    `SELECT ${ITEM_ROW_COLUMNS}, serialNumber, brand, model, store, notes
     ${sql} ORDER BY sortKey, id LIMIT ?`,
    [...params, limit],
  );
}

// Counts the matches that sort after `lastRow`.
export async function countMatchingItems(db, criteria, lastRow) {
  const { sql, params } = createSourceClause(criteria, lastRow);
  const { matchCount } = await db.getFirstAsync(`SELECT count(*) AS matchCount ${sql}`, params);
  return matchCount;
}
