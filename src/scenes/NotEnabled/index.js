import { useTranslation } from "react-i18next";

import BrandedScreen from "~/components/BrandedScreen";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import useServices from "~/hooks/useServices";

export default function NotEnabled() {
  const { t } = useTranslation();
  const { getEmail, retryOpening, signOut } = useServices().session.getState();

  const footer = (
    <>
      <Button label={t("shell.notEnabled.checkAgain")} onPress={retryOpening} />
      <Button
        variant="text"
        label={t("shell.signOut.action")}
        onPress={signOut}
      />
    </>
  );

  return (
    <BrandedScreen footer={footer} testID="not-enabled-screen">
      <EmptyState
        icon="account-lock-outline"
        tone="warning"
        title={t("shell.notEnabled.title")}
        message={t("shell.notEnabled.message", { email: getEmail() })}
      />
    </BrandedScreen>
  );
}
