import { useTranslation } from "react-i18next";

import { useConfirm } from "~/components/FeedbackProvider";

import useAdapters from "./useAdapters";

/** Returns `explainDenial("camera" | "microphone")`, which says what still works and offers the phone's settings. */
export default function useMediaDenialPrompt() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const confirm = useConfirm();

  return async function explainDenial(permissionName) {
    const shouldOpenSettings = await confirm({
      title: t(`attachments.permission.${permissionName}.title`),
      message: t(`attachments.permission.${permissionName}.message`),
      confirmLabel: t("common.openSettings"),
    });
    if (shouldOpenSettings) await links.openAppSettings();
  };
}
