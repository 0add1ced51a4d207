// With the request timeout of 10 s, a silent network shows as offline within 15 s.
const HEARTBEAT_INTERVAL_MS = 4000;

/**
 * Pings the server while the app is in the foreground and online, because an idle
 * listener does not notice a network that drops every packet. Returns the function that stops it.
 */
export default function startHeartbeat({ appState, network, connection }) {
  let timer;
  let isStopped = false;

  async function checkServer() {
    const outcome = await network.pingServer();
    // The OS suspends requests in the background, so a timeout there proves nothing.
    if (isStopped || !appState.isActive()) {
      return;
    }
    if (outcome === "timeout") {
      connection.reportUnreachable();
    } else if (outcome === "error") {
      connection.verifyConnection();
    }
  }

  async function runHeartbeat() {
    if (appState.isActive() && connection.isOnline()) {
      await checkServer();
    }
    if (!isStopped) {
      timer = setTimeout(runHeartbeat, HEARTBEAT_INTERVAL_MS);
    }
  }

  timer = setTimeout(runHeartbeat, HEARTBEAT_INTERVAL_MS);
  return function stopHeartbeat() {
    isStopped = true;
    clearTimeout(timer);
  };
}
