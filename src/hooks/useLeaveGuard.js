import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "~/components/FeedbackProvider";

/**
 * Asks before leaving the screen while `hasChanges`. Returns `allowLeaving`, to
 * call after a save and before navigating away.
 */
export default function useLeaveGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: t("common.discardChanges.title"),
        message: t("common.discardChanges.message"),
        confirmLabel: t("common.discard"),
        cancelLabel: t("common.discardChanges.keepEditing"),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
