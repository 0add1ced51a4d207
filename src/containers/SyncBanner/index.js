import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useSyncStatus from "~/hooks/useSyncStatus";

export default function SyncBanner({ onReview }) {
  const { t } = useTranslation();
  const { phase, itemCount, failedCount } = useSyncStatus();

  if (phase === "offline") {
    return (
      <Banner
        icon="cloud-off-outline"
        message={t("sync.banner.offline", { count: itemCount })}
        testID="offline-banner"
      />
    );
  }
  if (failedCount > 0) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={t("sync.banner.failed", { count: failedCount })}
        action={{ label: t("sync.banner.review"), onPress: onReview }}
        testID="sync-error-banner"
      />
    );
  }
  return null;
}
