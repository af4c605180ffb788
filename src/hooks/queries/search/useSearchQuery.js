import { getLocations, getUsedValues, searchItems } from "@/services/searchService";
import { QUERY_KEYS } from "../queryKeys";
import { usePagedQuery, useServiceQuery } from "../useServiceQuery";

export function useSearchPagesQuery(search) {
  return usePagedQuery(QUERY_KEYS.searchPages, searchItems, search);
}

export function useLocationsQuery(enabled) {
  return useServiceQuery(QUERY_KEYS.locations, getLocations, [], { enabled });
}

export function useUsedValuesQuery(field) {
  return useServiceQuery(QUERY_KEYS.usedValues, getUsedValues, [field]);
}
