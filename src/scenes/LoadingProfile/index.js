import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import BrandedScreen from "~/components/BrandedScreen";
import EmptyState from "~/components/EmptyState";
import SkeletonList from "~/components/SkeletonList";
import useServices from "~/hooks/useServices";

/** Shown between signing in and the first copy of the user's profile. */
export default function LoadingProfile({ syncStatus }) {
  const { t } = useTranslation();
  const { signOut } = useServices().session.getState();
  const isOffline = useStore(syncStatus, ({ phase }) => phase === "offline");

  return (
    <BrandedScreen isScrollable={isOffline} testID="loading-profile-screen">
      {isOffline ? (
        <EmptyState
          icon="cloud-off-outline"
          title={t("shell.loadingProfile.offlineTitle")}
          message={t("shell.loadingProfile.offlineMessage")}
          action={{ label: t("shell.signOut.action"), onPress: signOut }}
        />
      ) : (
        <SkeletonList />
      )}
    </BrandedScreen>
  );
}
