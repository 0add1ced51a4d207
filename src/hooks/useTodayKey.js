import useUserStore from "./useUserStore";

/** Today's dateKey. It renders again only when the date changes. */
export default function useTodayKey() {
  return useUserStore("tasks", ({ todayKey }) => todayKey);
}
