import { keepPreviousData } from "@tanstack/react-query";
import { getInventorySummary } from "@/services/inventoryService";
import { QUERY_KEYS } from "../queryKeys";
import { useServiceQuery } from "../useServiceQuery";

export function useInventorySummaryQuery(grouping) {
  return useServiceQuery(QUERY_KEYS.inventorySummary, getInventorySummary, [grouping], {
    placeholderData: keepPreviousData,
  });
}
