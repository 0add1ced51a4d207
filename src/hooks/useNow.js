import { useEffect, useState } from "react";

import { MINUTE_MS } from "~/lib/time";

import useAdapters from "./useAdapters";

/** The current time, refreshed every `intervalMs` and on return from the background. */
export default function useNow(intervalMs = MINUTE_MS / 2) {
  const { appState, clock } = useAdapters();
  const [nowMs, setNowMs] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = () => setNowMs(clock.getNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, clock, intervalMs]);

  return nowMs;
}
