import { findTagUidError } from "@crewline/functions/domain/nfc/normalizeTagUid";
import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from "react";

import useAdapters from "~/hooks/useAdapters";

const WAITING = { phase: "waiting" };
// The user may have turned NFC on, or the system ended the session, while the app was away.
const PHASES_RESUMED_ON_RETURN = ["disabled", "cancelled", "failed"];

/**
 * Reads one tag while the app is in the foreground. `onRead(rawUid)` resolves to
 * the next state. `phase` is `waiting`, `saving`, `unusable`, the adapter's
 * status, or the one that `onRead` gave.
 */
export default function useTagReader({ promptMessage, onRead }) {
  const { appState, nfc } = useAdapters();
  const [state, setState] = useState(WAITING);
  const isActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  const shouldRead = isActive && state.phase === "waiting";

  const handleResult = useEffectEvent(async ({ status, uid }) => {
    if (status !== "scanned") {
      setState({ phase: status });
    } else if (findTagUidError(uid)) {
      setState({ phase: "unusable" });
    } else {
      setState({ phase: "saving" });
      setState(await onRead(uid));
    }
  });
  const scanTag = useEffectEvent((signal) =>
    nfc.scanTag({ promptMessage, signal }),
  );

  useEffect(() => {
    if (!shouldRead) return undefined;
    const controller = new AbortController();
    scanTag(controller.signal).then(
      (result) => controller.signal.aborted || handleResult(result),
    );
    return () => controller.abort();
  }, [shouldRead]);

  useEffect(
    () =>
      appState.subscribe(() =>
        setState((current) =>
          PHASES_RESUMED_ON_RETURN.includes(current.phase) ? WAITING : current,
        ),
      ),
    [appState],
  );

  return { ...state, restartReader: () => setState(WAITING) };
}
