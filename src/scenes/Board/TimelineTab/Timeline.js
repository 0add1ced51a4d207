import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useRef } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from "react-native-reanimated";

import HourAxis from "~/components/Gantt/HourAxis";
import useNow from "~/hooks/useNow";
import { createScale, getInitialScrollX, layoutBars } from "~/lib/gantt";
import skipMissingItems from "~/lib/skipMissingItems";
import { getDayRange } from "~/lib/time";
import { createThemedStyles } from "~/theme";

import { useBoard } from "../BoardContext";
import useBoardNavigation from "../useBoardNavigation";
import Backdrop from "./Backdrop";
import NameColumn, { NAME_COLUMN_WIDTH } from "./NameColumn";
import TimelineRow from "./TimelineRow";

/** A virtualized list of rows inside one horizontal scroll view, so all rows pan together. */
export default function Timeline() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { day, isToday, dayState, team } = useBoard();
  const nowMs = useNow();
  const boardNavigation = useBoardNavigation(day);
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x),
  );
  const scale = useMemo(() => createScale(getDayRange(day)), [day]);
  const handlers = useMemo(
    () => ({
      ...boardNavigation,
      openTeamTab: () => navigation.navigate("BoardTeam"),
    }),
    [boardNavigation, navigation],
  );
  const rows =
    team.unassignedTasks.length > 0
      ? [{ member: null, tasks: team.unassignedTasks }, ...team.rows]
      : team.rows;

  function scrollToInitialHour() {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      const { bars } = layoutBars(dayState.tasks, scale);
      const x = getInitialScrollX(scale, bars, nowMs);
      scrollRef.current.scrollTo({
        // The name column takes the width of two hours, so today shows one hour less of the past.
        x: isToday && x > 0 ? x + scale.hourWidth : x,
        animated: false,
      });
    }
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={scrollToInitialHour}
      style={styles.timeline}
    >
      <View style={{ width: NAME_COLUMN_WIDTH + scale.width }}>
        <View style={styles.axis}>
          <NameColumn scrollX={scrollX} />
          <HourAxis scale={scale} style={styles.hours} />
        </View>
        <View style={styles.body}>
          <Backdrop scale={scale} scrollX={scrollX} nowMs={nowMs} />
          <FlashList
            data={rows}
            keyExtractor={({ member }) => member?.id ?? "unassigned"}
            renderItem={skipMissingItems(({ item }) => (
              <TimelineRow
                member={item.member}
                tasks={item.tasks}
                highlightedTasks={
                  item.isNameMatch ? undefined : item.matchingTasks
                }
                scale={scale}
                scrollX={scrollX}
                handlers={handlers}
              />
            ))}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.rows}
          />
        </View>
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  timeline: { backgroundColor: colors.surface },
  axis: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  hours: { height: 32 },
  body: { flex: 1 },
  rows: { paddingBottom: sizes.fabClearance },
}));
