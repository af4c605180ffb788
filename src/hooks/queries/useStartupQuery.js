import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createServiceContext } from "@/services/serviceContext";
import { getSettings } from "@/services/settingsService";
import { QUERY_KEYS } from "./queryKeys";

// Opens the database and resolves to the service context.
export function useStartupQuery(device) {
  const queryClient = useQueryClient();

  async function startServices() {
    const context = await createServiceContext(device);
    // Settings are cached before the first render, so their query never has a loading state.
    await queryClient.fetchQuery({
      queryKey: QUERY_KEYS.settings,
      queryFn: () => getSettings(context),
      gcTime: Infinity,
    });
    return context;
  }

  return useQuery({
    queryKey: QUERY_KEYS.startup,
    queryFn: startServices,
    structuralSharing: false,
  });
}
