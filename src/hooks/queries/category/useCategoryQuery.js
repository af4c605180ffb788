import { getCategoryGroups } from "@/services/itemListService";
import { QUERY_KEYS } from "../queryKeys";
import { useServiceQuery } from "../useServiceQuery";

// The last group has the id null and stands for uncategorised items.
export function useCategoryGroupsQuery() {
  return useServiceQuery(QUERY_KEYS.categoryGroups, getCategoryGroups);
}
