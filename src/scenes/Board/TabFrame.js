import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import EmptyState from "~/components/EmptyState";
import Fab from "~/components/Fab";
import DayState from "~/containers/DayState";

import { useBoard } from "./BoardContext";
import EmptyTeam from "./EmptyTeam";
import useBoardNavigation from "./useBoardNavigation";

/** What the tabs share: the loading, empty and no-match states, and the New task button. */
export default function TabFrame({ hasFab = true, testID, children }) {
  const { t } = useTranslation();
  const { day, dayState, team, isSearching } = useBoard();
  const { createTask } = useBoardNavigation(day);
  const isEmpty = team.rows.length + team.unassignedTasks.length === 0;
  const emptyState = isSearching ? (
    <EmptyState
      isCompact
      icon="magnify"
      tone="neutral"
      title={t("common.noMatches")}
      message={t("board.search.noMatchesHint")}
    />
  ) : (
    <EmptyTeam />
  );

  return (
    <View style={styles.frame} testID={testID}>
      <DayState dayState={dayState}>{isEmpty ? emptyState : children}</DayState>
      {hasFab && !isSearching ? (
        <Fab
          label={t("board.newTask")}
          onPress={() => createTask()}
          testID="new-task"
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
