import { isAssignable } from "@crewline/functions/domain/tasks/assignees";
import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";

import TaskBar from "~/components/Gantt/TaskBar";
import getSlotStart from "~/lib/dispatch/getSlotStart";
import { getLanesHeight, layoutBars } from "~/lib/gantt";
import { createThemedStyles } from "~/theme";

import NameColumn from "./NameColumn";
import RowLabel from "./RowLabel";

const VERTICAL_PADDING = 6;
// Unassigned tasks can overlap by the hundred. The Team tab lists them all.
const MAX_UNASSIGNED_LANE_COUNT = 4;

function TimelineRow({
  member,
  tasks,
  highlightedTasks,
  scale,
  scrollX,
  handlers,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const touchXRef = useRef(null);
  const { bars, laneCount } = layoutBars(tasks, scale);
  const maxLaneCount = member ? laneCount : MAX_UNASSIGNED_LANE_COUNT;
  const visibleBars = bars.filter(({ laneIndex }) => laneIndex < maxLaneCount);
  const minHeight =
    getLanesHeight(Math.min(laneCount, maxLaneCount)) + 2 * VERTICAL_PADDING;

  function createTaskAtTouch() {
    // A screen reader presses without a touch, and gets the default time.
    const touchX = touchXRef.current;
    touchXRef.current = null;
    handlers.createTask({
      assigneeId: member?.id,
      plannedStart:
        touchX === null
          ? undefined
          : getSlotStart(scale, touchX, member ? tasks : []),
    });
  }

  return (
    <View style={styles.row}>
      <NameColumn scrollX={scrollX}>
        <RowLabel
          member={member}
          tasks={tasks}
          hiddenCount={bars.length - visibleBars.length}
          onPress={() =>
            member ? handlers.openEmployee(member.id) : handlers.openTeamTab()
          }
        />
      </NameColumn>
      <View style={{ width: scale.width, minHeight }}>
        <Pressable
          role="button"
          aria-label={t(
            `board.timeline.${member ? "addTask" : "addUnassignedTask"}`,
            { name: member?.name },
          )}
          disabled={Boolean(member) && !isAssignable(member)}
          onPressIn={({ nativeEvent }) => {
            touchXRef.current = nativeEvent.locationX;
          }}
          onPress={createTaskAtTouch}
          style={({ pressed }) => [
            StyleSheet.absoluteFill,
            pressed && styles.pressed,
          ]}
          testID={`timeline-slots-${member?.id ?? "unassigned"}`}
        />
        {visibleBars.map((bar) => (
          <TaskBar
            key={bar.task.id}
            bar={bar}
            offsetY={VERTICAL_PADDING}
            isSelected={highlightedTasks?.includes(bar.task)}
            onPress={handlers.openTask}
          />
        ))}
      </View>
    </View>
  );
}

/** Each change to the day gives every row a new `tasks` array, so its elements are compared. */
function arePropsEqual({ tasks, ...props }, { tasks: newTasks, ...newProps }) {
  return shallow(tasks, newTasks) && shallow(props, newProps);
}

export default memo(TimelineRow, arePropsEqual);

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  pressed: { backgroundColor: tones.primary.container },
}));
