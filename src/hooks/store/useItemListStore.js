import { create } from "zustand";
import { toggleValue } from "@/utils/arrays";

// A null id stands for the uncategorised group.
export const useItemListStore = create(() => ({ collapsedCategoryIds: [] }));

export function toggleCollapsedCategory(categoryId) {
  useItemListStore.setState(({ collapsedCategoryIds }) => ({
    collapsedCategoryIds: toggleValue(collapsedCategoryIds, categoryId),
  }));
}
