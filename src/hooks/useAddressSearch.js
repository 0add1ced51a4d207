import { MAX_QUERY_LENGTH } from "@crewline/functions/domain/import/limits";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import useErrorMessage from "./useErrorMessage";
import useIsOffline from "./useIsOffline";
import useUserScope from "./useUserScope";

const DEBOUNCE_DELAY_MS = 300;
const MIN_QUERY_LENGTH = 3;
const NO_RESULTS = [];

/**
 * Searches the gazetteer for `text` once typing pauses. `phase` is `idle`,
 * `offline`, `loading`, `failed`, `empty` or `found`, and `message` is the
 * sentence for `offline`, `failed` and `empty`.
 */
export default function useAddressSearch(text) {
  const { t } = useTranslation();
  const { network } = useUserScope();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const [answer, setAnswer] = useState(null);

  const query = text.trim().slice(0, MAX_QUERY_LENGTH);
  const phase = getPhase({ query, isOffline, answer });

  useEffect(() => {
    if (phase !== "loading") return undefined;
    let isStale = false;
    const timer = setTimeout(async () => {
      const response = await network
        .callFunction("searchAddresses", { query })
        .catch((error) => ({ error }));
      if (!isStale) setAnswer({ query, ...response });
    }, DEBOUNCE_DELAY_MS);
    return () => {
      isStale = true;
      clearTimeout(timer);
    };
  }, [network, phase, query]);

  function getMessage() {
    if (phase === "failed") return getErrorMessage(answer.error);
    return phase === "offline" || phase === "empty"
      ? t(`map.search.${phase}`)
      : null;
  }

  return {
    phase,
    results: phase === "found" ? answer.results : NO_RESULTS,
    isLoading: phase === "loading",
    message: getMessage(),
    retrySearch: () => setAnswer(null),
  };
}

function getPhase({ query, isOffline, answer }) {
  if (query.length < MIN_QUERY_LENGTH) return "idle";
  if (isOffline) return "offline";
  if (answer?.query !== query) return "loading";
  if (answer.error) return "failed";
  return answer.results.length > 0 ? "found" : "empty";
}
