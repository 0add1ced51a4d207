import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import LatenessPill from "~/components/LatenessPill";
import { TASK_STATUS_APPEARANCE } from "~/components/statusAppearance";
import SyncMark from "~/components/SyncMark";
import TaskStatusPill from "~/components/TaskStatusPill";
import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";
import {
  createThemedStyles,
  useIsLargeText,
  useIsNarrow,
  useTheme,
} from "~/theme";

import TimeColumn from "./TimeColumn";

function TaskCard({
  task,
  number,
  day,
  nowMs,
  distanceM,
  caption,
  isHighlighted,
  onPress,
  style,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatDistanceKm } = useFormatters();
  const isLargeText = useIsLargeText();
  const isStacked = useIsNarrow();
  const isCancelled = task.status === "cancelled";
  const { tone } = TASK_STATUS_APPEARANCE[task.status];

  return (
    <Card
      isHighlighted={isHighlighted}
      onPress={onPress && (() => onPress(task))}
      style={[styles.card, style]}
      testID={`task-card-${task.id}`}
    >
      {isStacked ? null : <TimeColumn task={task} day={day} />}
      <View style={[styles.rule, { backgroundColor: tones[tone].text }]} />
      <View style={styles.body}>
        {isStacked ? <TimeColumn task={task} day={day} isRow /> : null}
        <View style={styles.line}>
          {number ? (
            <Text variant="title" color="secondary" style={styles.rigid}>
              {number}
            </Text>
          ) : null}
          <Text
            variant="title"
            color={isCancelled ? "secondary" : "text"}
            numberOfLines={isLargeText ? 3 : 2}
            style={[styles.shrinking, isCancelled && styles.struck]}
          >
            {task.title}
          </Text>
        </View>
        {caption ? (
          <Text variant="caption" weight="semiBold" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
        <View style={styles.line}>
          <Text
            variant="caption"
            numberOfLines={isLargeText ? 2 : 1}
            style={styles.shrinking}
          >
            {task.address ?? t("tasks.card.noAddress")}
          </Text>
          {Number.isFinite(distanceM) ? (
            <Text variant="caption" weight="semiBold" style={styles.rigid}>
              {formatDistanceKm(distanceM)}
            </Text>
          ) : null}
        </View>
        <View style={styles.footer}>
          <View style={styles.pills}>
            <TaskStatusPill status={task.status} />
            {nowMs ? <LatenessPill task={task} nowMs={nowMs} /> : null}
          </View>
          <SyncMark syncState={task.syncState} />
          {task.nfcTagId ? (
            <Icon
              name="nfc"
              size={18}
              color="secondary"
              accessibilityLabel={t("tasks.card.hasTag")}
            />
          ) : null}
          {task.formTemplateId ? (
            <Icon
              name="clipboard-text-outline"
              size={18}
              color="secondary"
              accessibilityLabel={t("tasks.card.hasForm")}
            />
          ) : null}
        </View>
      </View>
    </Card>
  );
}

export default memo(TaskCard);

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { flexDirection: "row", gap: spacing.md },
  rule: { width: 4, borderRadius: radii.pill },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: "row", gap: spacing.sm },
  shrinking: { flexShrink: 1 },
  rigid: { flexShrink: 0 },
  struck: { textDecorationLine: "line-through" },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: spacing.xs,
  },
  pills: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 6 },
}));
