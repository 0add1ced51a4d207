import { useMemo } from "react";

import useTasksOfDay from "~/hooks/useTasksOfDay";
import useUserStore from "~/hooks/useUserStore";
import buildTeam from "~/lib/dispatch/buildTeam";
import searchTeam from "~/lib/dispatch/searchTeam";
import { useFormatters } from "~/lib/format";

import useDebouncedValue from "./useDebouncedValue";

const SEARCH_DELAY_MS = 120;

/** The day's tasks by employee. Statuses and positions are left to each row, so their updates stop there. */
export default function useBoardData({ day, isToday, searchText }) {
  const { compareText } = useFormatters();
  const dayState = useTasksOfDay({ day });
  const members = useUserStore("dispatch", (state) => state.members);
  // Not useDeferredValue: FlashList mutates its layout while rendering, and throws after an interrupted render.
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  const sortedMembers = useMemo(
    () =>
      [...members].sort((left, right) => compareText(left.name, right.name)),
    [members, compareText],
  );
  const wholeTeam = useMemo(
    () => buildTeam(sortedMembers, dayState.tasks),
    [sortedMembers, dayState.tasks],
  );
  const team = useMemo(
    () => (query ? searchTeam(wholeTeam, query) : wholeTeam),
    [wholeTeam, query],
  );

  return { day, isToday, dayState, team, query, isSearching: query !== "" };
}
