import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import useUserScope from "~/hooks/useUserScope";

/** Tells a screen reader when sync stops working and when it has caught up, but not about routine sends. */
export default function useSyncAnnouncements() {
  const { t } = useTranslation();
  const { status } = useUserScope();

  useEffect(() => {
    let announcedPhase = "synced";
    return status.subscribe(({ phase, itemCount, failedCount }) => {
      if (phase !== "syncing" && phase !== announcedPhase) {
        announcedPhase = phase;
        const count = phase === "error" ? failedCount : itemCount;
        AccessibilityInfo.announceForAccessibility(
          t(`sync.phase.${phase}`, { count }),
        );
      }
    });
  }, [status, t]);
}
