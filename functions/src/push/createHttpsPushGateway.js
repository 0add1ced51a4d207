const DEFAULT_TIMEOUT_MS = 10_000;
const HTTP_GONE = 410;

/**
 * The production PushGateway. `getSettings` returns `{ url, secret }`, and is
 * called per request because a secret is readable only while a function runs.
 * With an empty `url` nothing is sent.
 */
export default function createHttpsPushGateway(
  getSettings,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
) {
  return {
    /** The endpoint needs no registration, so it can reach any token. */
    register: async () => ({ isDeliverable: Boolean(getSettings().url) }),

    async send({ to, title, body, priority, data }) {
      const { url, secret } = getSettings();
      if (!url) {
        return { isTokenExpired: false };
      }
      assertEncrypted(new URL(url));
      const response = await fetch(url, {
        method: "POST",
        headers: {
          Authorization: `Bearer ${secret}`,
          "Content-Type": "application/json",
        },
        body: JSON.stringify({ to, title, body, priority, data }),
        redirect: "error",
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok && response.status !== HTTP_GONE) {
        throw new Error(`push gateway answered status ${response.status}`);
      }
      return { isTokenExpired: response.status === HTTP_GONE };
    },
  };
}

/** The secret and the message text must not cross a network in clear text. */
function assertEncrypted({ protocol, hostname }) {
  if (protocol !== "https:" && hostname !== "127.0.0.1") {
    throw new Error(`PUSH_GATEWAY_URL has protocol ${protocol}, not https:`);
  }
}
