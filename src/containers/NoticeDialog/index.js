import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import useUserScope from "~/hooks/useUserScope";

/** Shows the sync's notices, one at a time. */
export default function NoticeDialog() {
  const { t } = useTranslation();
  const { notices } = useUserScope();
  const notice = useStore(notices.state, (noticesById) =>
    Object.values(noticesById).find(({ dismissedAt }) => !dismissedAt),
  );
  if (!notice) {
    return null;
  }

  const dismissNotice = () => notices.dismissNotice(notice.id);
  return (
    <Dialog
      isOpen
      onClose={dismissNotice}
      title={t(`sync.notice.${notice.type}.title`)}
      message={t(`sync.notice.${notice.type}.message`, {
        ...notice.values,
        context: notice.values.lateReason,
      })}
      actions={<Button label={t("common.ok")} onPress={dismissNotice} />}
      testID="notice-dialog"
    />
  );
}
