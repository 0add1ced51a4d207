/** Returns `runSerially(job)`, which starts each job after the previous one has settled. */
export default function createSerialRunner() {
  let previousJob = Promise.resolve();
  return function runSerially(job) {
    const result = previousJob.then(job);
    // The caller receives the rejection through `result`.
    previousJob = result.catch(() => {});
    return result;
  };
}
