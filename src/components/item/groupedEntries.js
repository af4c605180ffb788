// Flattens the loaded `pages` into list entries: each category's header, then its items.
export function createGroupedEntries(pages) {
  const { groups, collapsedCategoryIds } = pages[0];
  const rowsByCategory = new Map(groups.map(({ id }) => [id, []]));
  for (const page of pages) {
    for (const row of page.rows) rowsByCategory.get(row.categoryId)?.push(row);
  }

  const entries = [];
  for (const group of groups.filter(({ itemCount }) => itemCount > 0)) {
    const isCollapsed = collapsedCategoryIds.includes(group.id);
    const rows = rowsByCategory.get(group.id);
    entries.push({ type: "header", key: `category:${group.id ?? ""}`, group, isCollapsed });
    rows.forEach((item, index) => {
      entries.push({
        type: "item",
        key: `item:${item.id}`,
        item,
        isLast: index === group.itemCount - 1,
      });
    });
    // Later categories are listed once this one is fully loaded.
    if (!isCollapsed && rows.length < group.itemCount) break;
  }
  return entries;
}
