import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { ScrollView, View } from "react-native";

import HourAxis from "~/components/Gantt/HourAxis";
import HourGrid from "~/components/Gantt/HourGrid";
import NowLine from "~/components/Gantt/NowLine";
import TaskBar from "~/components/Gantt/TaskBar";
import {
  createScale,
  getInitialScrollX,
  getLanesHeight,
  layoutBars,
} from "~/lib/gantt";
import { getDayRange } from "~/lib/time";
import { createThemedStyles } from "~/theme";

// Half of a fourth lane stays visible, which shows that the lanes scroll.
const MAX_VISIBLE_LANE_COUNT = 3.3;

export default function GanttStrip({
  dateKey,
  tasks,
  nowMs,
  getTaskNumber = (task) => tasks.indexOf(task) + 1,
  selectedTaskId,
  onPressTask,
  style,
  testID = "gantt-strip",
}) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const scale = useMemo(() => createScale(getDayRange(dateKey)), [dateKey]);
  const { bars, laneCount } = useMemo(
    () => layoutBars(tasks, scale),
    [tasks, scale],
  );
  const hasBars = bars.length > 0;

  function scrollToInitialHour() {
    scrollRef.current?.scrollTo({
      x: getInitialScrollX(scale, bars, nowMs),
      animated: false,
    });
  }

  // Later task updates and clock ticks keep the user's scroll position.
  const handleDayLoad = useEffectEvent(scrollToInitialHour);
  useEffect(() => handleDayLoad(), [dateKey, hasBars]);

  return (
    <View style={[styles.strip, style]} testID={testID}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
      >
        <View style={{ width: scale.width }}>
          <View onLayout={scrollToInitialHour}>
            <HourAxis scale={scale} />
          </View>
          <ScrollView
            nestedScrollEnabled
            alwaysBounceVertical={false}
            style={styles.lanes}
          >
            <View style={{ height: getLanesHeight(laneCount) }}>
              <HourGrid scale={scale} />
              <NowLine scale={scale} nowMs={nowMs} />
              {bars.map((bar) => (
                <TaskBar
                  key={bar.task.id}
                  bar={bar}
                  label={getTaskNumber(bar.task)}
                  isSelected={bar.task.id === selectedTaskId}
                  onPress={onPressTask}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  strip: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  lanes: { maxHeight: getLanesHeight(MAX_VISIBLE_LANE_COUNT) },
}));
