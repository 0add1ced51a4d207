import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import SkeletonList from "~/components/SkeletonList";
import useUserScope from "~/hooks/useUserScope";

/** Renders `children` once `dayState`, a result of `useTasksOfDay`, has something to show. */
export default function DayState({ dayState, children }) {
  const { t } = useTranslation();
  const { refreshData } = useUserScope();
  const { tasks, isLoading, isUnavailable, hasError } = dayState;

  if (isLoading) return <SkeletonList rowCount={5} />;
  if (hasError && tasks.length === 0) {
    return <ErrorState message={t("board.loadError")} onRetry={refreshData} />;
  }
  if (isUnavailable) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t("board.notStored.title")}
        message={t("board.notStored.message")}
        testID="day-unavailable"
      />
    );
  }
  return children;
}
