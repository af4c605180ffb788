import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useMessages } from "@/contexts/MessageContext";
import { useServiceContext } from "@/contexts/ServicesContext";
import { runWithProgress } from "../store/useProgressStore";
import { LIVE_DATA_KEY } from "./queryKeys";

export function useLiveDataRefresh() {
  const queryClient = useQueryClient();
  return useCallback(() => {
    queryClient.invalidateQueries({ queryKey: LIVE_DATA_KEY });
  }, [queryClient]);
}

// Runs the write `service(context, input)` for a form, which displays errors itself.
export function useFormMutation(service, options = {}) {
  const context = useServiceContext();
  const refreshLiveData = useLiveDataRefresh();
  return useMutation({
    mutationFn: (input) => service(context, input),
    onSettled: refreshLiveData,
    ...options,
  });
}

// Runs the write `service(context, input)` and shows a failure as a message.
export function useActionMutation(service, { fallbackErrorCode, ...options } = {}) {
  const { showError } = useMessages();
  return useFormMutation(service, {
    onError(error) {
      if (error.code !== "cancelled") showError(error, fallbackErrorCode);
    },
    ...options,
  });
}

// Runs the long write `service(context, input, jobOptions)` behind the progress dialog.
export function useProgressMutation(progressLabel, service, options) {
  return useActionMutation(
    (context, input) =>
      runWithProgress(progressLabel, (jobOptions) => service(context, input, jobOptions)),
    options,
  );
}

// Runs `createFile(context, input, jobOptions)` behind the progress dialog, then opens the share sheet
// for the `path` of its result. No success is reported: sharing and cancelling are indistinguishable.
export function useShareMutation(progressLabel, createFile, options) {
  async function createAndShareFile(context, input) {
    const result = await runWithProgress(progressLabel, (jobOptions) =>
      createFile(context, input, jobOptions),
    );
    await context.device.shareFile(result.path);
    return result;
  }
  return useActionMutation(createAndShareFile, {
    fallbackErrorCode: "exportFailed",
    onSettled: undefined,
    ...options,
  });
}
