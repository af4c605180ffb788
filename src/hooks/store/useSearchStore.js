import { create } from "zustand";
import { EMPTY_SEARCH } from "@/constants/search";

// The Search tab's text and filters.
export const useSearchStore = create(() => EMPTY_SEARCH);

export function updateSearch(changes) {
  useSearchStore.setState(changes);
}

export function resetSearch() {
  useSearchStore.setState(EMPTY_SEARCH);
}

export function removeCategoryFilter(categoryId) {
  useSearchStore.setState(({ categoryIds }) => ({
    categoryIds: categoryIds.filter((id) => id !== categoryId),
  }));
}
