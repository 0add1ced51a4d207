import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import SkeletonList from "~/components/SkeletonList";
import useUserScope from "~/hooks/useUserScope";

/** What the list shows in place of the day's tasks. `dayState` comes from `useTasksOfDay`. */
export default function EmptyDay({
  dayState,
  statusFilter,
  isCompact,
  onClearFilter,
  onBackToToday,
}) {
  const { t } = useTranslation();
  const { refreshData } = useUserScope();

  if (dayState.isLoading) {
    return <SkeletonList shape="task" />;
  }
  if (dayState.tasks.length > 0) {
    return (
      <EmptyState
        icon="filter-variant"
        tone="neutral"
        title={t("tasks.noMatch.title")}
        message={t("tasks.noMatch.message", {
          status: t(`common.taskStatus.${statusFilter}`),
        })}
        action={{ label: t("tasks.noMatch.action"), onPress: onClearFilter }}
      />
    );
  }
  if (dayState.hasError) {
    return <ErrorState title={t("tasks.loadError")} onRetry={refreshData} />;
  }
  const stateKey = dayState.isUnavailable ? "unavailable" : "empty";
  return (
    <EmptyState
      icon={dayState.isUnavailable ? "cloud-off-outline" : "calendar-check"}
      tone={dayState.isUnavailable ? "neutral" : "primary"}
      title={t(`tasks.${stateKey}.title`)}
      message={t(`tasks.${stateKey}.message`)}
      isCompact={isCompact}
      action={
        onBackToToday && {
          label: t("common.backToToday"),
          onPress: onBackToToday,
        }
      }
    />
  );
}
