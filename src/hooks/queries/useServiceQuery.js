import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useId, useState } from "react";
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

// Runs `service(context, ...args, cursor)` per page. When `args` change, the previous pages stay
// visible until the new ones arrive, and a late result for older `args` is never displayed.
export function usePagedQuery(key, service, args = []) {
  const context = useServiceContext();
  return useInfiniteQuery({
    queryKey: [...key, ...args],
    queryFn: ({ pageParam }) => service(context, ...args, pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
  });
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
