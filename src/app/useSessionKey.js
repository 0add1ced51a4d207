import { useState } from "react";

/** A React key that changes when a user's `scope` ends, but not when one opens. */
export default function useSessionKey(scope) {
  const [previous, setPrevious] = useState({ scope, key: 0 });
  if (scope !== previous.scope) {
    setPrevious({ scope, key: previous.key + (previous.scope ? 1 : 0) });
  }
  return previous.key;
}
