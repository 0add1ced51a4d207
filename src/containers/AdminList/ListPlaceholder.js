import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import SkeletonList from "~/components/SkeletonList";
import useUserScope from "~/hooks/useUserScope";

/** What a screen shows while the useDocuments `result` has no documents: loading, offline, failed, or else `children`. */
export default function ListPlaceholder({ result, children }) {
  const { t } = useTranslation();
  const { refreshData } = useUserScope();

  if (result.isLoading) {
    return <SkeletonList style={styles.skeleton} />;
  }
  if (result.isUnavailable) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t("admin.unavailable.title")}
        message={t("admin.unavailable.message")}
      />
    );
  }
  if (result.hasError) {
    return <ErrorState title={t("admin.loadError")} onRetry={refreshData} />;
  }
  return children;
}

const styles = StyleSheet.create({ skeleton: { padding: 0 } });
