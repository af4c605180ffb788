import { selectEntities } from "./entityRepository";

export function selectCategories(db) {
  return selectEntities(db, "categories", "ORDER BY sortKey");
}

// Returns every category with its count of unarchived items, then the uncategorised group (id null).
export function selectCategoryGroups(db) {
  return db.getAllAsync(`
    SELECT id, name, icon,
      (SELECT count(*) FROM items WHERE categoryId IS category.id AND archivedOn IS NULL) AS itemCount
    FROM (
      SELECT id, name, icon, sortKey FROM categories UNION ALL SELECT NULL, NULL, NULL, NULL
    ) AS category
    ORDER BY sortKey NULLS LAST`);
}
