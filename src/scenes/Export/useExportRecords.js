import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";

import useActions from "~/hooks/useActions";
import useIsOffline from "~/hooks/useIsOffline";

/**
 * Loads the tasks or workdays of `period`, again on each return to the screen or
 * to the network. Returns `{ records, error, retryLoading }`; a null `period` loads nothing.
 */
export default function useExportRecords(kind, period) {
  const { fetchTasks, fetchWorkdays } = useActions("export");
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  const request = useMemo(
    () => ({ kind, period, attemptCount }),
    [attemptCount, kind, period],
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
    retryLoading: () => setAttemptCount(attemptCount + 1),
  };
}
