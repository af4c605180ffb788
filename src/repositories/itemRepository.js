import { ROWS_PER_STATEMENT } from "./entityRepository";
import { ITEM_ROW_COLUMNS } from "./sqlFragments";
import { TABLES } from "./tables";

const SUGGESTION_COLUMNS = { location: "location", brand: "brand", store: "store" };

// Keyset page of categorised items in (category, name) order, after the row `lastRow`.
export function selectCategorisedItems(db, { lastRow, excludedCategoryIds, limit }) {
  return db.getAllAsync(
    `SELECT ${ITEM_ROW_COLUMNS}, category.sortKey AS categorySortKey
     FROM categories AS category CROSS JOIN items ON items.categoryId = category.id
     WHERE category.sortKey >= $categorySortKey
       AND category.id NOT IN (SELECT value FROM json_each($excludedIds) WHERE value IS NOT NULL)
       AND items.archivedOn IS NULL
       AND (items.sortKey, items.id) > (
         iif(category.sortKey = $categorySortKey, $sortKey, ''),
         iif(category.sortKey = $categorySortKey, $id, ''))
     ORDER BY category.sortKey, items.sortKey, items.id
     LIMIT $limit`,
    {
      $categorySortKey: lastRow?.categorySortKey ?? "",
      $sortKey: lastRow?.sortKey ?? "",
      $id: lastRow?.id ?? "",
      $excludedIds: JSON.stringify(excludedCategoryIds),
      $limit: limit,
    },
  );
}

// Keyset page of uncategorised items in name order, after the row `lastRow`.
export function selectUncategorisedItems(db, { lastRow, limit }) {
  return db.getAllAsync(
    `SELECT ${ITEM_ROW_COLUMNS} FROM items
     WHERE categoryId IS NULL AND archivedOn IS NULL AND (sortKey, id) > (?, ?)
     ORDER BY sortKey, id LIMIT ?`,
    [lastRow?.sortKey ?? "", lastRow?.id ?? "", limit],
  );
}

// Returns the distinct values of `field` (location, brand or store), most frequent first.
export async function selectUsedValues(db, field) {
  const column = SUGGESTION_COLUMNS[field];
  const rows = await db.getAllAsync(`
    SELECT ${column} AS value FROM items WHERE ${column} != ''
    GROUP BY ${column} ORDER BY count(*) DESC, ${column} LIMIT 1000`);
  return rows.map((row) => row.value);
}

// Returns `{ key, name }` per location. Spellings that differ in case or accents share a key.
export function selectLocations(db) {
  return db.getAllAsync(`
    SELECT locationKey AS key, min(location) AS name FROM items
    WHERE locationKey != '' GROUP BY locationKey ORDER BY locationKey`);
}

// Returns the fields that identify each item when an import looks for duplicates.
export function selectItemIdentities(db) {
  return db.getAllAsync("SELECT name, serialNumber, location, purchaseDate FROM items");
}

// Calls `handleBatch(rows)` for all items in name order, with the joined values that exports print.
export async function forEachExportBatch(db, handleBatch) {
  const statement = `
    SELECT ${TABLES.items.fields.join(", ")}, sortKey, locationKey,
      (SELECT name FROM categories WHERE id = items.categoryId) AS categoryName,
      (SELECT min(nextDueDate) FROM tasks WHERE itemId = items.id) AS nextMaintenanceDate
    FROM items WHERE (sortKey, id) > (?, ?)
    ORDER BY sortKey, id LIMIT ${ROWS_PER_STATEMENT}`;
  let batch = [];
  do {
    const lastRow = batch.at(-1);
    batch = await db.getAllAsync(statement, [lastRow?.sortKey ?? "", lastRow?.id ?? ""]);
    if (batch.length > 0) await handleBatch(batch);
  } while (batch.length === ROWS_PER_STATEMENT);
}
