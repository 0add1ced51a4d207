import {
  MAX_MESSAGE_LENGTH,
  normalizeMessageText,
} from "@crewline/functions/domain/chat/messages";
import { getThreadId } from "@crewline/functions/domain/chat/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import AudioRecorderSheet from "~/containers/AudioRecorderSheet";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useRunAction from "~/hooks/useRunAction";
import useUserStore from "~/hooks/useUserStore";
import { EMPTY_DRAFT } from "~/stores/chat/createDraftActions";
import { createThemedStyles } from "~/theme";

import AttachButton from "./AttachButton";
import DraftFiles from "./DraftFiles";
import MessageField from "./MessageField";

const COUNTER_THRESHOLD = 200;

function LengthCounter({ remainingCount }) {
  const { t } = useTranslation();
  if (remainingCount > COUNTER_THRESHOLD) return null;

  const isTooLong = remainingCount < 0;
  return (
    <Text
      variant="caption"
      color={isTooLong ? "danger" : "secondary"}
      align="center"
      aria-live="polite"
    >
      {t(`chat.composer.${isTooLong ? "tooLong" : "remaining"}`, {
        count: Math.abs(remainingCount),
      })}
    </Text>
  );
}

export default function Composer({ address }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useAdapters();
  const runAction = useRunAction();
  const { attachFile, detachFile, sendDraft, updateDraft } = useActions("chat");
  const draft = useUserStore(
    "chat",
    (state) => state.draftsByThreadId[getThreadId(address)] ?? EMPTY_DRAFT,
  );
  const [isRecording, setIsRecording] = useState(false);
  const text = normalizeMessageText(draft.text);
  const remainingCount = MAX_MESSAGE_LENGTH - text.length;
  const hasContent = text !== "" || draft.files.length > 0;

  async function sendMessage() {
    await sendDraft(address);
    haptics.playFeedback(draft.isUrgent ? "impact" : "selection");
  }

  return (
    <>
      <DraftFiles
        files={draft.files}
        onRemove={(file) => runAction(() => detachFile(address, file))}
      />
      <LengthCounter remainingCount={remainingCount} />
      <View style={styles.row}>
        <AttachButton address={address} />
        <MessageField
          draft={draft}
          onChange={(changes) => updateDraft(address, changes)}
        />
        {hasContent ? (
          <IconButton
            variant="primary"
            icon="send"
            accessibilityLabel={t("chat.composer.send")}
            isDisabled={remainingCount < 0}
            onPress={() => runAction(sendMessage)}
            testID="send-message"
          />
        ) : (
          <IconButton
            key="record"
            variant="primary"
            icon="microphone"
            accessibilityLabel={t("chat.composer.record")}
            onPress={() => setIsRecording(true)}
            testID="record-voice"
          />
        )}
      </View>
      <AudioRecorderSheet
        isOpen={isRecording}
        onClose={() => setIsRecording(false)}
        onRecorded={(file) => runAction(() => attachFile({ address }, file))}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
}));
