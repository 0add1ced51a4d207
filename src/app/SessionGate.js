import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import BrandedScreen from "~/components/BrandedScreen";
import ErrorState from "~/components/ErrorState";
import SkeletonList from "~/components/SkeletonList";
import useErrorMessage from "~/hooks/useErrorMessage";
import useServices from "~/hooks/useServices";
import SignInNavigator from "~/navigation/SignInNavigator";
import LoadingProfile from "~/scenes/LoadingProfile";
import NotEnabled from "~/scenes/NotEnabled";

import SignedInApp from "./SignedInApp";

/** Shows the part of the app that the session's phase allows. */
export default function SessionGate() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { phase, error, syncStatus, retryOpening } = useStore(
    useServices().session,
  );

  switch (phase) {
    case "ready":
      return <SignedInApp />;
    case "signedOut":
      return <SignInNavigator />;
    case "loadingProfile":
      return <LoadingProfile syncStatus={syncStatus} />;
    case "notEnabled":
      return <NotEnabled />;
    case "failed":
      return (
        <BrandedScreen>
          <ErrorState
            title={t("shell.openFailed")}
            message={getErrorMessage(error)}
            onRetry={retryOpening}
          />
        </BrandedScreen>
      );
    default:
      return (
        <BrandedScreen isScrollable={false}>
          <SkeletonList />
        </BrandedScreen>
      );
  }
}
