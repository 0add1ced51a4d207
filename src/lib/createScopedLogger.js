/** Returns a logger whose lines start with `[scope]`. */
export default function createScopedLogger(scope) {
  const prefix = `[${scope}]`;
  return {
    logWarning: (message, ...details) =>
      console.warn(prefix, message, ...details),
    logError: (message, ...details) =>
      console.error(prefix, message, ...details),
  };
}
