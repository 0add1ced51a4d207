import { createStore } from "zustand/vanilla";

import getBackoffDelayMs from "~/lib/async/getBackoffDelayMs";

// Probes are frequent only while the screen is on, for about the first 5 minutes of an outage.
const MAX_FAST_PROBE_COUNT = 200;
const MAX_FAST_PROBE_DELAY_MS = 2000;
const MAX_SLOW_PROBE_DELAY_MS = 15_000;

/**
 * Tracks whether the phone has a network (`isConnected`) and whether the server
 * answers over it (`isReachable`). While it does not, reading `probePath` with
 * backoff finds the moment that it does again.
 */
export default function createConnection({ adapters, network, probePath }) {
  const state = createStore(() => ({ isConnected: true, isReachable: true }));
  let activeProbe = null;
  let probeTimer;
  let failureCount = 0;
  let isDisposed = false;

  function getProbeDelayMs() {
    const isFast =
      adapters.appState.isActive() && failureCount <= MAX_FAST_PROBE_COUNT;
    return getBackoffDelayMs(
      failureCount,
      isFast ? MAX_FAST_PROBE_DELAY_MS : MAX_SLOW_PROBE_DELAY_MS,
    );
  }

  function reportUnreachable() {
    if (isDisposed) {
      return;
    }
    failureCount += 1;
    clearTimeout(probeTimer);
    probeTimer = setTimeout(verifyConnection, getProbeDelayMs());
    state.setState({ isReachable: false });
  }

  function reportReachable() {
    failureCount = 0;
    clearTimeout(probeTimer);
    if (!state.getState().isReachable) {
      network.restartListeners();
      state.setState({ isReachable: true });
    }
  }

  async function probeServer() {
    const error = await network.readDocument(probePath).then(
      () => null,
      (readError) => readError,
    );
    activeProbe = null;
    if (isDisposed || !state.getState().isConnected) {
      return;
    }
    if (error?.reason === "unreachable") {
      reportUnreachable();
    } else {
      reportReachable();
    }
  }

  async function verifyConnection() {
    if (!isDisposed && state.getState().isConnected) {
      activeProbe ??= probeServer();
      await activeProbe;
    }
  }

  function handleConnectivity(isConnected) {
    if (isConnected && !state.getState().isConnected) {
      failureCount = 0;
      network.restartListeners();
      state.setState({ isConnected, isReachable: true });
    } else if (!isConnected) {
      clearTimeout(probeTimer);
      network.pauseListeners();
      state.setState({ isConnected });
    }
    verifyConnection();
  }

  // A previous user's session may have ended offline, with the listeners paused.
  network.restartListeners();
  const unsubscribers = [
    adapters.connectivity.subscribe(handleConnectivity),
    adapters.appState.subscribe((isActive) => isActive && verifyConnection()),
  ];

  return {
    state,
    reportUnreachable,
    verifyConnection,
    isOnline: () =>
      state.getState().isConnected && state.getState().isReachable,

    dispose() {
      isDisposed = true;
      clearTimeout(probeTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
