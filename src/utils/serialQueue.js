// Returns a function that runs async jobs one at a time, in order. A rejection affects only its caller.
export function createSerialQueue() {
  let lastJob = Promise.resolve();
  return function enqueueJob(job) {
    const result = lastJob.then(job);
    lastJob = result.then(
      () => {},
      () => {},
    );
    return result;
  };
}
