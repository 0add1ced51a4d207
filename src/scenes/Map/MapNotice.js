import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useUserScope from "~/hooks/useUserScope";
import { createThemedStyles } from "~/theme";

/** The highest-priority notice while no pin is selected, or null. */
export default function MapNotice({
  hasError,
  isLoading,
  isUnavailable,
  isRequestedPinMissing,
  hasHint,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { refreshData } = useUserScope();

  const notice = [
    hasError && {
      tone: "danger",
      message: t("map.failed"),
      action: { label: t("common.retry"), onPress: refreshData },
    },
    isLoading && { icon: "timer-sand", message: t("map.loading") },
    isUnavailable && {
      icon: "cloud-off-outline",
      message: t("map.unavailable"),
    },
    isRequestedPinMissing && { message: t("map.taskWithoutPin") },
    hasHint && {
      tone: "primary",
      icon: "gesture-tap-hold",
      message: t("map.hint"),
    },
  ].find(Boolean);

  return notice ? (
    <Banner isRounded style={styles.notice} testID="map-notice" {...notice} />
  ) : null;
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  notice: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    boxShadow: shadows.floating,
  },
}));
