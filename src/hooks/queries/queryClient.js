import { notifyManager, QueryClient } from "@tanstack/react-query";

// The default scheduler is a timer, which can delay a result by a frame.
notifyManager.setScheduler((notifyObservers) => queueMicrotask(notifyObservers));

// Data is local: it never waits for a network, and it changes only through this app's writes.
// With `gcTime` 0, a screen never opens on cached data that has since been edited or deleted.
export function createQueryClient() {
  const sharedOptions = { networkMode: "always", retry: false, gcTime: 0 };
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, staleTime: Infinity },
      mutations: sharedOptions,
    },
  });
}
