import { selectLocations, selectUsedValues } from "@/repositories/itemRepository";
import { countMatchingItems, selectMatchingItems } from "@/repositories/searchRepository";
import { splitSearchTerms } from "@/rules/search";
import { selectDateBounds } from "./settingsService";

const PAGE_SIZE = 24;

// Returns the page of matches that follows `cursor`. The first page also holds `matchCount`,
// and the `search` and `terms` that it answers.
export function searchItems(context, cursor, search) {
  const terms = splitSearchTerms(search.query);
  return context.runQueries(async (db) => {
    const hasDateFilter = search.hasDueMaintenance || search.warrantyStatuses.length > 0;
    const dateBounds = hasDateFilter ? await selectDateBounds(context, db) : {};
    const criteria = { ...search, terms, ...dateBounds };
    const rows = await selectMatchingItems(db, criteria, { lastRow: cursor, limit: PAGE_SIZE });
    const nextCursor = rows.length === PAGE_SIZE ? rows.at(-1) : null;
    if (cursor) return { rows, nextCursor };

    // Counting resumes where the page ended, so the index is scanned once in total.
    const remainingCount = nextCursor ? await countMatchingItems(db, criteria, nextCursor) : 0;
    return { rows, nextCursor, search, terms, matchCount: rows.length + remainingCount };
  });
}

export function getLocations(context) {
  return context.runQueries(selectLocations);
}

export function getUsedValues(context, field) {
  return context.runQueries((db) => selectUsedValues(db, field));
}
