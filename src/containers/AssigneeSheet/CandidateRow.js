import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ListRow from "~/components/ListRow";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";
import { getDayRange, toDateKey } from "~/lib/time";

function describeFreeRange({ fromMs, untilMs }, task, { t, formatters }) {
  // A neighbouring task of another day sets no bound worth naming.
  const hasStart =
    fromMs !== null && fromMs > getDayRange(task.scheduledDate).startMs;
  const hasEnd =
    untilMs !== null && untilMs < getDayRange(toDateKey(task.plannedEnd)).endMs;
  if (hasStart && hasEnd) {
    return t("board.assignee.freeRange", {
      range: formatters.formatTimeRange(fromMs, untilMs),
    });
  }
  if (hasStart) {
    return t("board.assignee.freeFrom", {
      time: formatters.formatTime(fromMs),
    });
  }
  return hasEnd
    ? t("board.assignee.freeUntil", { time: formatters.formatTime(untilMs) })
    : t("board.assignee.freeAllDay");
}

function describeAvailability(candidate, task, { t, formatters }) {
  const { overlappingTask, freeRange, openTaskCount } = candidate;
  if (overlappingTask) {
    const { title, plannedStart, plannedEnd } = overlappingTask;
    const range = formatters.formatTimeRange(plannedStart, plannedEnd);
    return {
      tone: "warning",
      text: t("board.assignee.busy", { range, title }),
    };
  }
  if (freeRange) {
    return {
      tone: "success",
      text: describeFreeRange(freeRange, task, { t, formatters }),
    };
  }
  return {
    tone: "secondary",
    text: t("board.assignee.openTasks", { count: openTaskCount }),
  };
}

export default function CandidateRow({ candidate, task, isOffDuty, onPress }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { user, originKind, distanceM } = candidate;
  const isCurrent = user.id === task.assigneeId;
  const availability = describeAvailability(candidate, task, { t, formatters });
  const details = [
    originKind &&
      t(`board.assignee.${originKind}`, {
        distance: formatters.formatDistanceKm(distanceM),
      }),
    isOffDuty && t("board.assignee.offDuty"),
    user.invitationState !== "accepted" && t("board.assignee.invited"),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <ListRow
      role="radio"
      aria-checked={isCurrent}
      avatarName={user.name}
      title={user.name}
      subtitle={
        <View>
          <Text variant="caption" color={availability.tone} numberOfLines={2}>
            {availability.text}
          </Text>
          {details ? <Text variant="caption">{details}</Text> : null}
        </View>
      }
      trailing={
        isCurrent ? (
          <Pill tone="primary" label={t("board.assignee.current")} />
        ) : null
      }
      hasChevron={false}
      onPress={onPress}
      testID={`candidate-${user.id}`}
    />
  );
}
