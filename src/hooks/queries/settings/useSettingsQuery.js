import { getEntityCounts, getSettings } from "@/services/settingsService";
import { QUERY_KEYS } from "../queryKeys";
import { useServiceQuery } from "../useServiceQuery";

// Returns the settings, which useStartupQuery has already loaded.
export function useSettings() {
  return useServiceQuery(QUERY_KEYS.settings, getSettings).data;
}

export function useEntityCountsQuery() {
  return useServiceQuery(QUERY_KEYS.entityCounts, getEntityCounts);
}
