import { useTranslation } from "react-i18next";

import { useConfirm } from "~/components/FeedbackProvider";

/** Returns `confirmDiscard()`, which resolves to whether the user gives up their unsaved changes. */
export default function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t("common.discardChanges.title"),
      message: t("common.discardChanges.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.discardChanges.keepEditing"),
      isDestructive: true,
    });
}
