import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import useAdapters from "~/hooks/useAdapters";
import useCurrentUser from "~/hooks/useCurrentUser";
import useSignOut from "~/hooks/useSignOut";

import LocationSection from "./LocationSection";
import NotificationsSection from "./NotificationsSection";
import PasswordSection from "./PasswordSection";
import StorageSection from "./StorageSection";
import ThemeSection from "./ThemeSection";

export default function Settings() {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { role } = useCurrentUser();
  const requestSignOut = useSignOut();

  return (
    <Screen isScrollable testID="settings-screen">
      {role === "employee" ? <LocationSection /> : null}
      <NotificationsSection />
      <ThemeSection />
      <StorageSection />
      <PasswordSection />
      <Button
        variant="dangerTonal"
        icon="logout"
        label={t("shell.signOut.action")}
        onPress={requestSignOut}
        testID="settings-sign-out"
      />
      <Text variant="caption" align="center">
        {t("settings.version", { version: device.appVersion })}
      </Text>
    </Screen>
  );
}
