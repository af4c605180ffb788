import { keepPreviousData } from "@tanstack/react-query";
import { getItemDetail, getItem } from "@/services/itemDetailService";
import { getItemPage } from "@/services/itemListService";
import { QUERY_KEYS } from "../queryKeys";
import { usePagedQuery, useServiceQuery, useSnapshotQuery } from "../useServiceQuery";

export function useItemPagesQuery(collapsedCategoryIds) {
  return usePagedQuery(QUERY_KEYS.itemPages, getItemPage, collapsedCategoryIds);
}

export function useItemDetailQuery(itemId, recordLimit) {
  return useServiceQuery(QUERY_KEYS.itemDetail, getItemDetail, [itemId, recordLimit], {
    placeholderData: keepPreviousData,
  });
}

export function useItemSnapshotQuery(itemId) {
  return useSnapshotQuery(QUERY_KEYS.itemSnapshot, getItem, [itemId], { enabled: Boolean(itemId) });
}
