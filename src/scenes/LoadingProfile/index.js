import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import BrandedScreen from "~/components/BrandedScreen";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import SkeletonList from "~/components/SkeletonList";
import useServices from "~/hooks/useServices";

/** Shown between signing in and the first copy of the user's profile. */
export default function LoadingProfile({ syncStatus }) {
  const { t } = useTranslation();
  const { retryOpening, signOut } = useServices().session.getState();
  const phase = useStore(syncStatus, (status) => status.phase);

  if (phase !== "offline" && phase !== "error") {
    return (
      <BrandedScreen isScrollable={false} testID="loading-profile-screen">
        <SkeletonList />
      </BrandedScreen>
    );
  }

  const footer = (
    <Button
      variant="text"
      label={t("shell.signOut.action")}
      onPress={signOut}
    />
  );

  return (
    <BrandedScreen footer={footer} testID="loading-profile-screen">
      {phase === "offline" ? (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t("shell.loadingProfile.offlineTitle")}
          message={t("shell.loadingProfile.offlineMessage")}
        />
      ) : (
        <ErrorState
          title={t("shell.loadingProfile.failedTitle")}
          onRetry={retryOpening}
        />
      )}
    </BrandedScreen>
  );
}
