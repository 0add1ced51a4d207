import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import FilterChips from "~/components/FilterChips";
import ClusteredMap from "~/containers/ClusteredMap";
import useNow from "~/hooks/useNow";
import { getLastPosition } from "~/lib/dispatch/presence";
import { hasPin } from "~/lib/tasks/dayRules";
import { createThemedStyles } from "~/theme";

import { useBoard } from "../BoardContext";
import { MEMBER_PIN_HEIGHT, MEMBER_PIN_SPACING } from "./MemberPin";
import SelectionCard from "./SelectionCard";
import useMarkers from "./useMarkers";
import useSampledUsers from "./useSampledUsers";

const FILTERS_HEIGHT = 56;
const NO_MARKERS = [];

function selectPinnedTasks({ rows, unassignedTasks }) {
  return [
    ...unassignedTasks,
    ...rows.flatMap((row) => row.matchingTasks ?? row.tasks),
  ].filter((task) => hasPin(task) && task.status !== "cancelled");
}

function selectLocatedPeople(users, { rows }) {
  const memberIds = new Set(rows.map(({ member }) => member.id));
  return users.filter(
    (user) => user.active && memberIds.has(user.id) && getLastPosition(user),
  );
}

export default function TeamMap() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { day, isToday, team, query } = useBoard();
  const nowMs = useNow();
  const users = useSampledUsers();
  const mapRef = useRef(null);
  const [chosenFilter, setChosenFilter] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const [cardHeight, setCardHeight] = useState(0);

  const tasks = useMemo(() => selectPinnedTasks(team), [team]);
  // A position says where someone is now, so other days show only their tasks.
  const people = useMemo(
    () => (isToday ? selectLocatedPeople(users, team) : []),
    [isToday, team, users],
  );
  const filter =
    chosenFilter ?? (people.length > 0 && !query ? "people" : "all");
  const { taskMarkers, personMarkers, describeGroup } = useMarkers({
    people,
    tasks,
    selectedId,
    nowMs,
    onSelect: setSelectedId,
  });

  const shownTasks = filter === "people" ? NO_MARKERS : taskMarkers;
  const shownPeople = filter === "tasks" ? NO_MARKERS : personMarkers;
  const shownMarkers = useMemo(
    () => [...shownTasks, ...shownPeople],
    [shownPeople, shownTasks],
  );
  const isEmpty = tasks.length + people.length === 0;
  const isSelectionShown = shownMarkers.some(({ id }) => id === selectedId);

  const fitMarkers = () => mapRef.current.fitToCoordinates(shownMarkers);
  // Later updates keep the user's camera position.
  const handleContentChange = useEffectEvent(fitMarkers);
  useEffect(() => handleContentChange(), [filter, isEmpty, query]);

  const countsByFilter = {
    people: people.length,
    tasks: tasks.length,
    all: tasks.length + people.length,
  };

  return (
    <>
      <ClusteredMap
        ref={mapRef}
        accessibilityLabel={t("board.map.label")}
        initialCoordinates={shownMarkers}
        markers={shownTasks}
        overlay={{
          markers: shownPeople,
          radiusPx: MEMBER_PIN_SPACING,
          describeCluster: describeGroup,
        }}
        padding={{
          top: FILTERS_HEIGHT + MEMBER_PIN_HEIGHT / 2,
          bottom: isSelectionShown ? cardHeight : 0,
        }}
        controls={[
          !isEmpty && {
            icon: "fit-to-screen-outline",
            accessibilityLabel: t("board.map.showAll"),
            onPress: fitMarkers,
          },
        ]}
        onPress={() => setSelectedId(null)}
        style={StyleSheet.absoluteFill}
        testID="team-map"
      />
      {isEmpty ? (
        <Banner
          isRounded
          message={t(isToday ? "board.map.empty" : "board.map.emptyDay")}
          style={styles.empty}
        />
      ) : null}
      {isToday && !isEmpty ? (
        <View style={styles.filters}>
          <FilterChips
            options={Object.entries(countsByFilter).map(([value, count]) => ({
              value,
              label: t(`board.map.${value}`),
              count,
            }))}
            value={filter}
            onChange={setChosenFilter}
          />
        </View>
      ) : null}
      {isSelectionShown ? (
        <View
          onLayout={({ nativeEvent }) =>
            setCardHeight(nativeEvent.layout.height)
          }
          style={styles.selection}
        >
          <SelectionCard
            task={tasks.find(({ id }) => id === selectedId)}
            person={people.find(({ id }) => id === selectedId)}
            day={day}
            nowMs={nowMs}
          />
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  empty: { margin: spacing.lg },
  filters: { alignSelf: "flex-start", maxWidth: "100%", marginTop: spacing.xs },
  selection: {
    marginTop: "auto",
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));
