import { useTranslation } from "react-i18next";

import { useFormatters } from "~/lib/format";
import { getLatenessMs } from "~/lib/tasks/dayRules";
import { toDateKey } from "~/lib/time";

import useMember from "./useMember";

function describeLateTask({ task }, { t, formatters, nowMs }) {
  const latenessMs = getLatenessMs(task, nowMs);
  const day = formatters.formatDay(task.scheduledDate, nowMs);
  const isFromToday =
    latenessMs > 0 && toDateKey(nowMs - latenessMs) === toDateKey(nowMs);
  return {
    title: isFromToday
      ? t("board.attention.late", {
          duration: formatters.formatDuration(latenessMs),
        })
      : t("board.attention.overdue"),
    summaryParts: [task.title, !isFromToday && day],
    detail: t("board.attention.detail.late", {
      time: task.plannedStart
        ? formatters.formatDateTime(task.plannedStart, nowMs)
        : day,
      status: t(`common.taskStatus.${task.status}`),
    }),
  };
}

function describeMissingPosition({ user }, { t, formatters, nowMs }) {
  return {
    title: t("board.attention.noPosition"),
    summaryParts: [
      user.lastPositionAt &&
        t("board.attention.lastPosition", {
          age: formatters.formatAge(user.lastPositionAt, nowMs),
        }),
    ],
    detail: t("board.attention.detail.noPosition"),
  };
}

const FLAG_DESCRIBERS = {
  problem: ({ problemKind, note }, { t }) => ({
    title: t(`board.attention.problem.${problemKind}`),
    detail: note && t("board.attention.detail.problem", { note }),
  }),
  wrongTag: ({ expectedTagLabel, scannedTagLabel }, { t }) => ({
    title: t("board.attention.wrongTag"),
    detail: t(
      `board.attention.detail.${scannedTagLabel ? "wrongTag" : "unknownTag"}`,
      { expectedTagLabel, scannedTagLabel },
    ),
  }),
  offSiteStart: ({ verdict, distanceM }, { t, formatters }) => ({
    title: t(`board.attention.offSiteStart.${verdict}`, {
      distance: formatters.formatDistanceKm(distanceM ?? 0),
    }),
    detail: t("board.attention.detail.offSiteStart"),
  }),
  lateWork: ({ lateReason }, { t }) => ({
    title: t(`board.attention.lateWork.${lateReason}`),
    detail: t("board.attention.detail.lateWork"),
  }),
};

function describeFlag({ flag }, context) {
  const { formatters, nowMs } = context;
  return {
    ...FLAG_DESCRIBERS[flag.kind](flag.detail, context),
    summaryParts: [flag.taskTitle, formatters.formatRecentTime(flag.at, nowMs)],
  };
}

const DESCRIBERS = {
  late: describeLateTask,
  noPosition: describeMissingPosition,
};

/** Returns the `title`, one-line `summary` and longer `detail` of an attention item. */
export default function useAttentionText(item, nowMs) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const member = useMember(item.userId);
  const describeItem = DESCRIBERS[item.kind] ?? describeFlag;
  const { title, summaryParts, detail } = describeItem(item, {
    t,
    formatters,
    nowMs,
  });
  const userName = item.flag?.userName ?? member?.name ?? t("board.unassigned");
  return {
    title,
    detail,
    summary: [userName, ...summaryParts].filter(Boolean).join(" · "),
  };
}
