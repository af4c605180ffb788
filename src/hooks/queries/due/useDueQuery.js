import { getDueCounts, getDuePage } from "@/services/dueService";
import { QUERY_KEYS } from "../queryKeys";
import { usePagedQuery, useServiceQuery } from "../useServiceQuery";

export function useDuePagesQuery() {
  return usePagedQuery(QUERY_KEYS.duePages, getDuePage);
}

export function useDueCountQuery() {
  return useServiceQuery(QUERY_KEYS.dueCounts, getDueCounts, [], {
    select: ({ tasks, warranties }) => tasks + warranties,
  });
}
