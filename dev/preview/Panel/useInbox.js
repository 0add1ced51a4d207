import { useEffect, useState } from "react";

import { PORTS } from "../../ports.mjs";

const POLL_INTERVAL_MS = 2000;
const MAX_ENTRY_COUNT = 5;

/** Polls a list on the dev backend. Returns its newest entries, or null while it is unreachable. */
export default function useInbox(path) {
  const [entries, setEntries] = useState([]);

  useEffect(() => {
    function fetchEntries() {
      fetch(`http://${window.location.hostname}:${PORTS.backend}${path}`)
        .then((response) => response.json())
        .then((allEntries) =>
          setEntries(allEntries.slice(-MAX_ENTRY_COUNT).reverse()),
        )
        .catch(() => setEntries(null));
    }
    fetchEntries();
    const timer = setInterval(fetchEntries, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);

  return entries;
}
