import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";
import { TASK_STATUS_APPEARANCE } from "~/components/statusAppearance";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { useFormatters } from "~/lib/format";
import { BAR_HEIGHT, getLaneY } from "~/lib/gantt";
import { createThemedStyles, useTheme } from "~/theme";

// Separates the bars of consecutive tasks.
const INSET = 1;
const MIN_WIDTH_FOR_ICON_AND_LABEL = 52;
const MIN_WIDTH_FOR_TITLE = 140;

/** Shows `label`, the status icon and the task's title, as far as the bar's width allows. */
export default function TaskBar({
  bar,
  label,
  isSelected = false,
  offsetY = 0,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes, tones } = useTheme();
  const { formatTime } = useFormatters();
  const { task, x, width, laneIndex } = bar;
  const { tone, icon } = TASK_STATUS_APPEARANCE[task.status];
  const isCancelled = task.status === "cancelled";
  const color = isCancelled ? tones[tone].text : tones[tone].onSolid;
  const hasTitle = width >= MIN_WIDTH_FOR_TITLE;
  const text = [label, hasTitle && task.title].filter(Boolean).join("  ");
  const slopX = Math.max(0, (sizes.touchTarget - width) / 2 + INSET);
  const slopY = (sizes.touchTarget - BAR_HEIGHT) / 2;

  return (
    <Touchable
      accessibilityLabel={t("common.gantt.bar", {
        title: task.title,
        start: formatTime(task.plannedStart),
        end: formatTime(task.plannedEnd),
        status: t(`common.taskStatus.${task.status}`),
      })}
      aria-selected={isSelected}
      hitSlop={{ top: slopY, bottom: slopY, left: slopX, right: slopX }}
      onPress={() => onPress?.(task)}
      style={[
        styles.bar,
        {
          left: x + INSET,
          width: width - 2 * INSET,
          top: offsetY + getLaneY(laneIndex),
          backgroundColor: isCancelled
            ? tones[tone].container
            : tones[tone].text,
        },
        hasTitle && styles.wide,
        bar.isClippedStart && styles.clippedStart,
        bar.isClippedEnd && styles.clippedEnd,
        isSelected && styles.selected,
      ]}
      testID={`gantt-bar-${task.id}`}
    >
      {!label || width >= MIN_WIDTH_FOR_ICON_AND_LABEL ? (
        <Icon name={icon} size={14} color={color} />
      ) : null}
      {text ? (
        <Text
          variant="small"
          weight="bold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.text}
        >
          {text}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bar: {
    position: "absolute",
    height: BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  wide: { justifyContent: "flex-start", paddingHorizontal: spacing.sm },
  clippedStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  clippedEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  selected: {
    outlineStyle: "solid",
    outlineWidth: 2,
    outlineOffset: 1,
    outlineColor: colors.text,
  },
  text: { flexShrink: 1 },
}));
