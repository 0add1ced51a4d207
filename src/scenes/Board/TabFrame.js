import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import EmptyState from "~/components/EmptyState";
import Fab from "~/components/Fab";
import DayState from "~/containers/DayState";
import Placeholder from "~/containers/DayState/Placeholder";

import { useBoard } from "./BoardContext";
import EmptyTeam from "./EmptyTeam";
import useBoardNavigation from "./useBoardNavigation";

function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon="magnify"
      tone="neutral"
      title={t("common.noMatches")}
      message={t("board.search.noMatchesHint")}
    />
  );
}

/** What the tabs share: the loading, empty and no-match states, and the New task button. */
export default function TabFrame({ hasFab = true, testID, children }) {
  const { t } = useTranslation();
  const { day, isToday, dayState, team, isSearching } = useBoard();
  const { createTask } = useBoardNavigation(day);
  const isEmpty = team.rows.length + team.unassignedTasks.length === 0;
  // Today's statuses and positions are worth showing without its tasks.
  const hasOnlyPeople =
    isToday && dayState.isUnavailable && (!isEmpty || isSearching);
  const emptyState = isSearching ? <NoMatches /> : <EmptyTeam />;
  const content = isEmpty ? <Placeholder>{emptyState}</Placeholder> : children;

  return (
    <View style={styles.frame} testID={testID}>
      {hasOnlyPeople ? (
        <>
          <Banner message={t("board.notStored.today")} />
          <View style={styles.frame}>{content}</View>
        </>
      ) : (
        <DayState dayState={dayState}>{content}</DayState>
      )}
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
