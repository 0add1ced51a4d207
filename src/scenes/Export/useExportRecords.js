import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";

import useActions from "~/hooks/useActions";
import useIsOffline from "~/hooks/useIsOffline";
import useSyncStatus from "~/hooks/useSyncStatus";

/**
 * Loads the tasks or workdays of `period` from the server, again on each return
 * to the screen or to the network, and when the queue becomes empty. A null
 * `period` loads nothing.
 */
export default function useExportRecords(kind, period) {
  const { fetchTasks, fetchWorkdays } = useActions("export");
  const isOffline = useIsOffline();
  const hasUnsentChanges = useSyncStatus(({ itemCount }) => itemCount > 0);
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  const request = useMemo(
    () => ({ kind, period, attemptCount, hasUnsentChanges }),
    [attemptCount, hasUnsentChanges, kind, period],
  );

  useEffect(() => {
    if (!request.period || isOffline || !isFocused) {
      return undefined;
    }
    let isCurrent = true;
    const fetchRecords = request.kind === "tasks" ? fetchTasks : fetchWorkdays;
    fetchRecords(request.period).then(
      (records) => isCurrent && setResult({ request, records }),
      (error) => isCurrent && setResult({ request, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [fetchTasks, fetchWorkdays, isFocused, isOffline, request]);

  const { records, error } = result?.request === request ? result : {};
  return {
    records,
    error,
    hasUnsentChanges,
    retryLoading: () => setAttemptCount(attemptCount + 1),
  };
}
