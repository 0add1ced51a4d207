import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import { useToast } from "~/components/FeedbackProvider";
import CodeForm from "~/containers/CodeForm";
import PasswordForm from "~/containers/PasswordForm";
import useServices from "~/hooks/useServices";

/** Firebase changes a password only after a recent sign-in, which a mailed code provides. */
export default function PasswordDialog({ email, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { requestCode, signInWithToken, setPassword } =
    useServices().signIn.getState();
  const [pendingPassword, setPendingPassword] = useState(null);

  async function savePassword(password) {
    await setPassword(password);
    onClose();
    showToast(t("signIn.password.saved"));
  }

  async function saveOrRequestCode(password) {
    try {
      await savePassword(password);
    } catch (error) {
      if (error.reason !== "recentSignInRequired") {
        throw error;
      }
      await requestCode(email);
      setPendingPassword(password);
    }
  }

  async function saveWithToken(token) {
    await signInWithToken(token);
    await savePassword(pendingPassword);
  }

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t(
        pendingPassword
          ? "signIn.password.confirmTitle"
          : "signIn.password.title",
      )}
      message={
        pendingPassword && t("signIn.password.confirmMessage", { email })
      }
      testID="password-dialog"
    >
      {pendingPassword ? (
        <CodeForm
          email={email}
          submitLabel={t("signIn.password.save")}
          onVerified={saveWithToken}
        />
      ) : (
        <PasswordForm
          submitLabel={t("signIn.password.save")}
          onSubmit={saveOrRequestCode}
        />
      )}
      <Button variant="text" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}
