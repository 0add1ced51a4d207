import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import useCurrentUser from "~/hooks/useCurrentUser";
import useIsOffline from "~/hooks/useIsOffline";

import PasswordDialog from "./PasswordDialog";

export default function PasswordSection() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Card title={t("signIn.password.section")}>
      <ListRow
        icon="lock-outline"
        title={t("signIn.password.title")}
        subtitle={isOffline ? t("signIn.password.offline") : email}
        isDisabled={isOffline}
        onPress={() => setIsDialogOpen(true)}
        testID="open-password-dialog"
      />
      {isDialogOpen ? (
        <PasswordDialog email={email} onClose={() => setIsDialogOpen(false)} />
      ) : null}
    </Card>
  );
}
