const GROUPINGS = {
  category: { key: "categoryId", name: "categories.name", sortKey: "categories.sortKey" },
  location: {
    key: "locationKey",
    name: "nullif(min(location), '')",
    sortKey: "nullif(locationKey, '')",
  },
};

// Returns one row per group and currency for unarchived items. Unpriced items have a null currency.
export function selectInventoryTotals(db, grouping) {
  const { key, name, sortKey } = GROUPINGS[grouping];
  return db.getAllAsync(`
    SELECT ${key} AS key, ${name} AS name, currency,
      count(*) AS itemCount, total(priceMinor) AS amountMinor
    FROM items LEFT JOIN categories ON categories.id = items.categoryId
    WHERE archivedOn IS NULL
    GROUP BY ${key}, currency
    ORDER BY ${sortKey} NULLS LAST, currency`);
}
