const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];
const INTERRUPTED_EXIT_CODE = 130;

/** A failure that the user can fix. Only its message is printed. */
export class CommandError extends Error {}

/**
 * Runs `main({ addCleanup })`, whose result is the exit code. The registered
 * cleanups run when `main` ends or throws, and on Ctrl-C.
 */
export default async function runCommand(main) {
  const cleanups = [];
  const interruption = new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
    }
  });

  let exitCode = 1;
  try {
    const addCleanup = (cleanup) => cleanups.push(cleanup);
    exitCode = await Promise.race([main({ addCleanup }), interruption]);
  } catch (error) {
    const isUsageError =
      error instanceof CommandError || /^ERR_PARSE_ARGS/.test(error.code);
    console.error(isUsageError ? error.message : error);
  }

  while (cleanups.length > 0) await cleanups.pop()();
  process.exit(exitCode);
}
