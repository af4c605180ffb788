import { selectCategoryGroups } from "@/repositories/categoryRepository";
import { selectCategorisedItems, selectUncategorisedItems } from "@/repositories/itemRepository";

const PAGE_SIZE = 60;

export function getCategoryGroups(context) {
  return context.runQueries(selectCategoryGroups);
}

// Returns the page of the grouped item list that follows `cursor` (null for the first page).
// The first page includes `groups`, so headers and rows come from one snapshot.
export function getItemPage(context, cursor, collapsedCategoryIds) {
  return context.runQueries(async (db) => {
    const isCursorUncategorised = cursor?.categoryId === null;
    const rows = isCursorUncategorised
      ? []
      : await selectCategorisedItems(db, {
          lastRow: cursor,
          excludedCategoryIds: collapsedCategoryIds,
          limit: PAGE_SIZE,
        });
    if (rows.length < PAGE_SIZE && !collapsedCategoryIds.includes(null)) {
      const page = {
        lastRow: isCursorUncategorised ? cursor : null,
        limit: PAGE_SIZE - rows.length,
      };
      rows.push(...(await selectUncategorisedItems(db, page)));
    }
    return {
      groups: cursor ? null : await selectCategoryGroups(db),
      collapsedCategoryIds,
      rows,
      nextCursor: rows.length === PAGE_SIZE ? rows.at(-1) : null,
    };
  });
}
