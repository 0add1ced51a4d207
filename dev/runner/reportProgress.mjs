const REPORT_INTERVAL_MS = 15_000;

/** Prints `label`, and the elapsed time at intervals, until `promise` settles. */
export default async function reportProgress(label, promise) {
  const startedAtMs = Date.now();
  console.log(`${label}…`);
  const timer = setInterval(() => {
    const elapsedS = Math.round((Date.now() - startedAtMs) / 1000);
    console.log(`${label}… ${elapsedS} s`);
  }, REPORT_INTERVAL_MS);

  try {
    return await promise;
  } finally {
    clearInterval(timer);
  }
}
