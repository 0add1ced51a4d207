import { useState } from "react";
import { useTranslation } from "react-i18next";

import Screen from "~/components/Screen";
import TopTabs from "~/components/TopTabs";
import DayControls from "~/containers/DayControls";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useSelectedDay from "~/hooks/useSelectedDay";

import { BoardContext } from "./BoardContext";
import MapTab from "./MapTab";
import SearchBar from "./SearchBar";
import TeamTab from "./TeamTab";
import TimelineTab from "./TimelineTab";
import useBoardData from "./useBoardData";

const TABS = [
  { name: "BoardTeam", key: "team", component: TeamTab },
  { name: "BoardTimeline", key: "timeline", component: TimelineTab },
  { name: "BoardMap", key: "map", component: MapTab },
];

export default function Board() {
  const { t } = useTranslation();
  const selection = useSelectedDay();
  const { day, isToday } = selection;
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  const board = useBoardData({ day, isToday, searchText });

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setSearchText("");
  }

  useHeaderOptions({
    subtitle: selection.label,
    actions: [
      {
        icon: isSearchOpen ? "close" : "magnify",
        label: t(isSearchOpen ? "board.search.close" : "board.search.open"),
        onPress: toggleSearch,
        testID: "toggle-search",
      },
      selection.headerAction,
    ],
  });

  return (
    <Screen testID="board-screen">
      <DayControls selection={selection} />
      {isSearchOpen ? (
        <SearchBar
          value={searchText}
          onChangeText={setSearchText}
          onClose={toggleSearch}
        />
      ) : null}
      <BoardContext value={board}>
        <TopTabs
          tabs={TABS.map(({ key, ...tab }) => ({
            ...tab,
            title: t(`board.tabs.${key}`),
            testID: `board-tab-${key}`,
          }))}
        />
      </BoardContext>
    </Screen>
  );
}
