import { AppError } from "@/errors/AppError";

// Creates the progress counter of a long job with `totalUnits` of work. The returned function reports
// progress, yields to the event loop so that the UI can render, and throws once `signal` is aborted.
export function createProgressTracker(totalUnits, { onProgress, signal } = {}) {
  let completedUnits = 0;
  return async function advanceProgress(unitCount) {
    completedUnits += unitCount;
    if (onProgress) {
      onProgress(Math.min(1, completedUnits / totalUnits));
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    if (signal?.aborted) throw new AppError("cancelled");
  };
}

// Returns job options that map one phase's progress onto the range `start` to `end` of the whole job.
export function createPhaseOptions({ onProgress, signal } = {}, start, end) {
  return {
    signal,
    onProgress: onProgress && ((fraction) => onProgress(start + fraction * (end - start))),
  };
}

// Settles like `promise`, or rejects as soon as `signal` is aborted. For work that cannot be interrupted.
export function raceWithAbort(promise, { signal } = {}) {
  return new Promise((resolve, reject) => {
    signal?.addEventListener("abort", () => reject(new AppError("cancelled")));
    promise.then(resolve, reject);
  });
}

export function splitIntoBatches(values, batchSize) {
  const batches = [];
  for (let start = 0; start < values.length; start += batchSize) {
    batches.push(values.slice(start, start + batchSize));
  }
  return batches;
}
