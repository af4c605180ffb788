import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useCallback, useId, useState } from "react";
import { useServiceContext } from "@/contexts/ServicesContext";

// Runs `service(context, ...args)`.
export function useServiceQuery(key, service, args = [], options = {}) {
  const context = useServiceContext();
  return useQuery({
    queryKey: [...key, ...args],
    queryFn: () => service(context, ...args),
    ...options,
  });
}

// Like useServiceQuery, with a result that belongs to the calling component alone.
export function useSnapshotQuery(key, service, args, options) {
  return useServiceQuery([...key, useId()], service, args, options);
}

// Runs `service(context, cursor, filter)` per page. When `filter` changes, the previous pages stay
// visible until the new ones arrive, and a late result for an older filter is never displayed.
export function usePagedQuery(key, service, filter = null) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: [...key, filter],
    queryFn: ({ pageParam }) => service(context, pageParam, filter),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
  });

  // Requesting a page would cancel a refetch in progress and leave stale rows, so it waits for that.
  const { refetch, fetchNextPage } = query;
  const loadNextPage = useCallback(async () => {
    if (queryClient.isFetching({ queryKey: key })) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }, [queryClient, key, refetch, fetchNextPage]);

  return { query, pages: query.data?.pages, loadNextPage };
}

// Runs a long `job(context, jobOptions)` that is aborted when `queryKey` changes or the caller unmounts.
export function useProgressQuery(queryKey, job, options = {}) {
  const context = useServiceContext();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => job(context, { signal, onProgress: setProgress }),
    structuralSharing: false,
    ...options,
  });
  return { query, progress };
}
