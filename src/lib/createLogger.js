/** Returns a logger whose lines start with `[scope]`. */
export default function createLogger(scope) {
  const prefix = `[${scope}]`;
  return {
    logWarning: (message, ...details) =>
      console.warn(prefix, message, ...details),
    logError: (message, ...details) =>
      console.error(prefix, message, ...details),
  };
}
