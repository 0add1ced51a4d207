import { createStore } from "zustand/vanilla";

import selectBestFix from "~/location/selectBestFix";

export default function createPositionStore({ adapters }) {
  return createStore((set, get) => ({
    recentFixes: [],

    /** The best fix of the last 30 s, or null. It never waits for GPS. */
    getBestFix: () => selectBestFix(get().recentFixes, adapters.clock.getNow()),
  }));
}
