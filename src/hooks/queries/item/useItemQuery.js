import { keepPreviousData } from "@tanstack/react-query";
import { useCallback } from "react";
import { getItemDetail, getItem } from "@/services/itemDetailService";
import { getItemPage } from "@/services/itemListService";
import { toggleCollapsedCategory, useItemListStore } from "../../store/useItemListStore";
import { QUERY_KEYS } from "../queryKeys";
import { usePagedQuery, useServiceQuery, useSnapshotQuery } from "../useServiceQuery";

function getVisibleItemPage(context, cursor) {
  return getItemPage(context, cursor, useItemListStore.getState().collapsedCategoryIds);
}

// The collapsed categories are not part of the key: a new key would restart at the first page and
// lose the scroll position, whereas a refetch reloads as many pages as were loaded.
export function useItemPagesQuery() {
  const pagedQuery = usePagedQuery(QUERY_KEYS.itemPages, getVisibleItemPage);
  const { refetch } = pagedQuery.query;
  const toggleCategory = useCallback(
    (categoryId) => {
      toggleCollapsedCategory(categoryId);
      refetch();
    },
    [refetch],
  );
  return { ...pagedQuery, toggleCategory };
}

export function useItemDetailQuery(itemId, recordLimit) {
  return useServiceQuery(QUERY_KEYS.itemDetail, getItemDetail, [itemId, recordLimit], {
    placeholderData: keepPreviousData,
  });
}

export function useItemSnapshotQuery(itemId) {
  return useSnapshotQuery(QUERY_KEYS.itemSnapshot, getItem, [itemId], { enabled: Boolean(itemId) });
}
