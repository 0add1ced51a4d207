import { useTranslation } from "react-i18next";

import { useConfirm } from "~/components/FeedbackProvider";

import useServices from "./useServices";
import useUserScope from "./useUserScope";

/** Returns `requestSignOut()`, which asks first and warns of unsent work and a running recording. */
export default function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { session } = useServices();
  const { status, getUser } = useUserScope();

  return async function requestSignOut() {
    const { itemCount } = status.getState();
    const warnings = [
      itemCount > 0 && t("shell.signOut.unsent", { count: itemCount }),
      getUser().isRecording && t("shell.signOut.recording"),
    ].filter(Boolean);

    const isConfirmed = await confirm({
      title: t(
        itemCount > 0 ? "shell.signOut.unsentTitle" : "shell.signOut.title",
      ),
      message: warnings.join(" ") || t("shell.signOut.message"),
      confirmLabel: t("shell.signOut.action"),
      isDestructive: warnings.length > 0,
    });
    if (isConfirmed) {
      await session.getState().signOut();
    }
  };
}
