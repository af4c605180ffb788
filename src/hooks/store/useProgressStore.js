import { create } from "zustand";
import { AppError } from "@/errors/AppError";

// The state of the progress dialog.
export const useProgressStore = create(() => ({
  isRunning: false,
  label: "",
  fraction: 0,
  cancelJob: null,
}));

// Runs `job({ signal, onProgress })` while the progress dialog shows. Only one job runs at a time.
export async function runWithProgress(label, job) {
  if (useProgressStore.getState().isRunning) throw new AppError("cancelled");
  const controller = new AbortController();
  useProgressStore.setState({
    isRunning: true,
    label,
    fraction: 0,
    cancelJob: () => controller.abort(),
  });
  try {
    return await job({
      signal: controller.signal,
      onProgress: (fraction) => useProgressStore.setState({ fraction }),
    });
  } finally {
    useProgressStore.setState({ isRunning: false });
  }
}
