import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useDocument from "~/hooks/useDocument";
import useErrorMessage from "~/hooks/useErrorMessage";
import { getNfcTagQuery } from "~/network/queries/catalog";

import PHASES from "./phases";
import ScanSymbol from "./ScanSymbol";
import useTagReader from "./useTagReader";

function getResultPhase(isMatch) {
  if (isMatch === null) return "recorded";
  return isMatch ? "match" : "mismatch";
}

export default function Scanner({
  task,
  isMismatchFlagged,
  matchNote,
  nextAction,
  onScan,
  onAskDispatcher,
  onClose,
}) {
  const { t } = useTranslation();
  const { haptics, nfc } = useAdapters();
  const { identifyTag } = useActions("tasks");
  const getErrorMessage = useErrorMessage();
  const { document: expectedTag } = useDocument(
    task?.nfcTagId ? getNfcTagQuery(task.nfcTagId) : null,
  );

  async function handleRead(rawUid) {
    const scan = identifyTag(rawUid, task);
    try {
      await onScan(scan);
    } catch (error) {
      return { phase: "unsaved", errorMessage: getErrorMessage(error) };
    }
    if (!task?.nfcTagId) {
      haptics.playFeedback("success");
      AccessibilityInfo.announceForAccessibility(t("nfc.recorded.title"));
      onClose();
      return { phase: "saving" };
    }
    return { phase: getResultPhase(scan.isMatch) };
  }

  const { phase, errorMessage, restartReader } = useTagReader({
    promptMessage: t("nfc.waiting.title"),
    onRead: handleRead,
  });
  const { feedback, canRetry, isRecorded, hasSettingsLink, ...symbol } =
    PHASES[phase];
  const title = t(`nfc.${phase}.title`);
  const message = [
    errorMessage ??
      t(`nfc.${phase}.message`, {
        context: expectedTag ? "labelled" : undefined,
        label: expectedTag?.label,
      }),
    phase === "mismatch" && isMismatchFlagged && t("nfc.mismatch.flagged"),
    phase === "match" && matchNote,
  ]
    .filter(Boolean)
    .join(" ");

  useEffect(() => {
    if (feedback) haptics.playFeedback(feedback);
  }, [feedback, haptics]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [message, title]);

  const hasNextAction = isRecorded && Boolean(nextAction);
  return (
    <>
      <ScanSymbol {...symbol} />
      <Text variant="headline" weight="bold" align="center" role="heading">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
      {canRetry ? (
        <Button label={t("nfc.scanAgain")} icon="nfc" onPress={restartReader} />
      ) : null}
      {hasSettingsLink ? (
        <Button
          label={t("common.openSettings")}
          variant={phase === "disabled" ? "primary" : "tonal"}
          onPress={() => nfc.openSettings()}
        />
      ) : null}
      {hasNextAction ? (
        <Button
          label={nextAction.label}
          variant={canRetry ? "tonal" : "primary"}
          onPress={nextAction.onPress}
          testID="nfc-next-action"
        />
      ) : null}
      <Button
        label={t(symbol.isPulsing ? "common.cancel" : "common.close")}
        variant={hasNextAction && canRetry ? "text" : "tonal"}
        onPress={onClose}
        testID="nfc-close"
      />
      {onAskDispatcher && !isRecorded ? (
        <Button
          label={t(hasSettingsLink ? "nfc.askToWaive" : "nfc.askDispatcher")}
          variant="text"
          onPress={onAskDispatcher}
          testID="nfc-ask-dispatcher"
        />
      ) : null}
    </>
  );
}
