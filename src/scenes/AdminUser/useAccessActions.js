import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm, useToast } from "~/components/FeedbackProvider";
import useActions from "~/hooks/useActions";
import useCurrentUser from "~/hooks/useCurrentUser";
import useRunAction from "~/hooks/useRunAction";

/** The changes to `user` that need a connection. Each reports its result in a toast. */
export default function useAccessActions(user) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const actions = useActions("admin");
  const isSelf = useCurrentUser().id === user.id;
  const [isBusy, setIsBusy] = useState(false);
  const { name } = user;

  async function runRequest(sendRequest) {
    setIsBusy(true);
    await runAction(async () => showToast(await sendRequest()));
    setIsBusy(false);
  }

  function getRoleMessage() {
    if (isSelf) {
      return t("admin.user.changeRole.self");
    }
    return t(
      `admin.user.changeRole.${user.role === "employee" ? "employee" : "message"}`,
    );
  }

  async function changeRole(role) {
    const values = { name, role: t(`shell.role.${role}`) };
    const isConfirmed =
      role !== user.role &&
      (await confirm({
        title: t("admin.user.changeRole.title", values),
        message: getRoleMessage(),
        confirmLabel: t("admin.user.changeRole.action"),
      }));
    if (isConfirmed) {
      await runRequest(async () => {
        await actions.setUserRole(user.id, role);
        return t("admin.user.changeRole.done", values);
      });
    }
  }

  async function deactivateUser() {
    const isConfirmed = await confirm({
      title: t("admin.user.deactivate.title", { name }),
      message: t(`admin.user.deactivate.${isSelf ? "self" : "message"}`),
      confirmLabel: t("admin.user.deactivate.action"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runRequest(async () => {
        await actions.setUserActive(user.id, false);
        return t("admin.user.deactivate.done", { name });
      });
    }
  }

  const reactivateUser = () =>
    runRequest(async () => {
      await actions.setUserActive(user.id, true);
      return t("admin.user.reactivate.done", { name });
    });

  const resendInvitation = () =>
    runRequest(async () => {
      const { invitationState } = await actions.resendInvitation(user.id);
      return t(`admin.user.resend.${invitationState}`, { name });
    });

  return {
    isBusy,
    changeRole,
    deactivateUser,
    reactivateUser,
    resendInvitation,
  };
}
