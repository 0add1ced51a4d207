import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import SkeletonList from "~/components/SkeletonList";
import useUserScope from "~/hooks/useUserScope";

import Placeholder from "./Placeholder";

/** Renders `children` once `dayState`, a result of `useTasksOfDay`, has something to show. */
export default function DayState({ dayState, children }) {
  const { t } = useTranslation();
  const { refreshData } = useUserScope();
  const { tasks, isLoading, isUnavailable, hasError } = dayState;

  if (isLoading) return <SkeletonList rowCount={5} />;
  if (hasError && tasks.length === 0) {
    return (
      <Placeholder>
        <ErrorState title={t("board.loadError")} onRetry={refreshData} />
      </Placeholder>
    );
  }
  if (isUnavailable) {
    return (
      <Placeholder>
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t("board.notStored.title")}
          message={t("board.notStored.message")}
          testID="day-unavailable"
        />
      </Placeholder>
    );
  }
  return children;
}
