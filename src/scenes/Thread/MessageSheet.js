import { findPhoneNumbers } from "@crewline/functions/domain/chat/findPhoneNumbers";
import { getExcerpt } from "@crewline/functions/domain/chat/messages";
import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ActionSheet from "~/components/ActionSheet";
import { useConfirm, useToast } from "~/components/FeedbackProvider";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useCompany from "~/hooks/useCompany";
import useIsOffline from "~/hooks/useIsOffline";
import useRunAction from "~/hooks/useRunAction";

import useDialNumber from "~/hooks/useDialNumber";

/** What can be done with the message of `row`. It is closed without a row, or when nothing can. */
export default function MessageSheet({ row, canFlag, onClose }) {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const { countryCode } = useCompany();
  const { discardMessage, flagMessageUrgent } = useActions("chat");
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const dialNumber = useDialNumber();
  const isOffline = useIsOffline();
  // A tapped notification can open another screen under the sheet.
  const isFocused = useIsFocused();

  async function copyText({ text }) {
    await clipboard.copyText(text);
    showToast(t("chat.message.copied"));
  }

  async function confirmDiscard(message) {
    const isConfirmed = await confirm({
      title: t("chat.message.deleteTitle"),
      message: t("chat.message.deleteMessage", {
        excerpt: getExcerpt(message.text) || message.attachments[0].fileName,
      }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await discardMessage(message);
  }

  function listCallActions({ text }) {
    const labelsByNumber = new Map(
      findPhoneNumbers(text, countryCode).map((match) => [
        match.phoneNumber,
        text.slice(match.startIndex, match.endIndex),
      ]),
    );
    return [...labelsByNumber].map(([phoneNumber, phone]) => ({
      icon: "phone-outline",
      label: t("chat.message.call", { phone }),
      onPress: () => dialNumber(phoneNumber),
    }));
  }

  function listActions({ message, isUrgent }) {
    const { syncState, text } = message;
    const isFlaggable = canFlag && !isUrgent && !syncState;
    // Online, a pending message may already be on its way.
    const isDiscardable = syncState === "failed" || (syncState && isOffline);
    return [
      isFlaggable && {
        icon: "alert-outline",
        label: t("chat.message.flag"),
        description: t("chat.message.flagHelp"),
        onPress: () => runAction(() => flagMessageUrgent(message)),
      },
      ...listCallActions(message),
      text && {
        icon: "content-copy",
        label: t("chat.message.copy"),
        onPress: () => runAction(() => copyText(message)),
      },
      isDiscardable && {
        icon: "trash-can-outline",
        label: t("chat.message.delete"),
        isDestructive: true,
        onPress: () => runAction(() => confirmDiscard(message)),
      },
    ].filter(Boolean);
  }

  const actions = row && isFocused ? listActions(row) : [];
  return (
    <ActionSheet
      isOpen={actions.length > 0}
      onClose={onClose}
      title={t("chat.message.options")}
      actions={actions}
    />
  );
}
