import { REQUEST_TIMEOUT_MS } from "./sendRequest";

/**
 * Resolves to `answered`, `timeout` or `error`. Any HTTP status is an answer. The
 * request names no project or document, so it is not billed.
 */
export default async function pingServer({ url, method }) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method,
      mode: "no-cors",
      cache: "no-store",
      signal: controller.signal,
    });
    await response.text();
    return "answered";
  } catch {
    return controller.signal.aborted ? "timeout" : "error";
  } finally {
    clearTimeout(timer);
  }
}
