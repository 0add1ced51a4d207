import { useStore } from "zustand";

import useUserScope from "./useUserScope";

/** Selects from `{ phase, itemCount, failedCount, lastSyncedAt }`. */
export default function useSyncStatus(selector) {
  return useStore(useUserScope().status, selector);
}
