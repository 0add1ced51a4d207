import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import SkeletonList from "~/components/SkeletonList";
import useUserScope from "~/hooks/useUserScope";

/** What replaces tracks while the useDocuments `result` has none: loading, offline, failed, or else the empty state of `emptyProps`. */
export default function TrackPlaceholder({
  result,
  isCompact = true,
  ...emptyProps
}) {
  const { t } = useTranslation();
  const { refreshData } = useUserScope();

  if (result.isLoading) {
    return <SkeletonList rowCount={2} style={{ padding: 0 }} />;
  }
  if (result.isUnavailable) {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="cloud-off-outline"
        tone="neutral"
        title={t("tracks.unavailable.title")}
        message={t("tracks.unavailable.message")}
      />
    );
  }
  if (result.hasError) {
    return (
      <ErrorState
        isCompact={isCompact}
        title={t("tracks.loadError")}
        onRetry={refreshData}
      />
    );
  }
  return (
    <EmptyState
      isCompact={isCompact}
      icon="map-marker-path"
      tone="neutral"
      {...emptyProps}
    />
  );
}
