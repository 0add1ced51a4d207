import useSyncStatus from "./useSyncStatus";

export default function useIsOffline() {
  return useSyncStatus(({ phase }) => phase === "offline");
}
