import { useTranslation } from "react-i18next";

import BrandedScreen from "~/components/BrandedScreen";
import ErrorState from "~/components/ErrorState";

export default function CrashScreen({ resetError }) {
  const { t } = useTranslation();
  return (
    <BrandedScreen testID="crash-screen">
      <ErrorState
        title={t("shell.crash.title")}
        message={t("shell.crash.message")}
        onRetry={resetError}
      />
    </BrandedScreen>
  );
}
