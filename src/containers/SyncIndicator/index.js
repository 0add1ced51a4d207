import { useTranslation } from "react-i18next";

import ListRow from "~/components/ListRow";
import useNow from "~/hooks/useNow";
import useSyncStatus from "~/hooks/useSyncStatus";
import { useFormatters } from "~/lib/format";

const APPEARANCE_BY_PHASE = {
  synced: { icon: "cloud-check-outline", tone: "success" },
  syncing: { icon: "sync", tone: "primary" },
  offline: { icon: "cloud-off-outline", tone: "neutral" },
  error: { icon: "alert-circle-outline", tone: "danger" },
};

export default function SyncIndicator({ onPress, testID }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const nowMs = useNow();
  const { phase, itemCount, failedCount, lastSyncedAt } = useSyncStatus();

  function describeLastSync() {
    if (lastSyncedAt === null) {
      return t("sync.neverSynced");
    }
    return t("sync.lastSynced", {
      time: formatRecentTime(lastSyncedAt, nowMs),
    });
  }

  return (
    <ListRow
      {...APPEARANCE_BY_PHASE[phase]}
      title={t(`sync.phase.${phase}`, {
        count: phase === "error" ? failedCount : itemCount,
      })}
      subtitle={describeLastSync()}
      onPress={onPress}
      testID={testID}
    />
  );
}
