import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Screen from "~/components/Screen";
import SearchField from "~/components/SearchField";
import TopTabs from "~/components/TopTabs";
import DayControls from "~/containers/DayControls";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useSelectedDay from "~/hooks/useSelectedDay";
import { createStyles } from "~/theme";

import { BoardContext } from "./BoardContext";
import MapTab from "./MapTab";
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
  const styles = useStyles();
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
        icon: isSearchOpen ? "magnify-close" : "magnify",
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
        <View style={styles.search}>
          <SearchField
            autoFocus
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("board.search.placeholder")}
            testID="board-search"
          />
        </View>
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

const useStyles = createStyles(({ colors, spacing }) => ({
  search: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
