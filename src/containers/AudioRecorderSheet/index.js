import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import { useToast } from "~/components/FeedbackProvider";
import IconCircle from "~/components/IconCircle";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import useAdapters from "~/hooks/useAdapters";
import useMediaDenialPrompt from "~/hooks/useMediaDenialPrompt";
import { useFormatters } from "~/lib/format";
import { MINUTE_MS } from "~/lib/time";
import { createThemedStyles } from "~/theme";

import useRecording from "./useRecording";

// At the recorder's 128 kbit/s, 45 minutes take 41 MB of the 50 MB limit.
const MAX_DURATION_MS = 45 * MINUTE_MS;

/** Records from the moment that it opens, and passes the file to `onRecorded`. Only Discard drops a recording. */
export default function AudioRecorderSheet({ isOpen, ...props }) {
  return isOpen ? <ActiveRecorder {...props} /> : null;
}

function ActiveRecorder({ onClose, onRecorded }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatElapsed } = useFormatters();
  const { appState } = useAdapters();
  const showToast = useToast();
  const explainDenial = useMediaDenialPrompt();
  const { isRecording, durationMs, keepRecording, discardRecording } =
    useRecording({
      onEnd: onClose,
      onRecorded,
      onDenied: () => explainDenial("microphone"),
      onError: () => showToast(t("attachments.recorder.failed")),
    });

  // The microphone stops in the background, so the recording so far is kept.
  const handleInterruption = useEffectEvent(
    () => isRecording && keepRecording(),
  );
  useEffect(
    () => appState.subscribe((isActive) => isActive || handleInterruption()),
    [appState],
  );

  const isAtLimit = durationMs >= MAX_DURATION_MS;
  useEffect(() => {
    if (isAtLimit) handleInterruption();
  }, [isAtLimit]);

  return (
    <Sheet isOpen onClose={keepRecording} testID="audio-recorder">
      <View style={styles.display}>
        <IconCircle icon="microphone" size={88} isSolid={isRecording} />
        <Text variant="display">{formatElapsed(durationMs)}</Text>
        <Text variant="secondary" aria-live="polite">
          {t(
            isRecording
              ? "attachments.recorder.recording"
              : "attachments.recorder.starting",
          )}
        </Text>
      </View>
      <Button
        icon="stop"
        label={t("attachments.recorder.stop")}
        isDisabled={!isRecording}
        onPress={keepRecording}
      />
      <Button
        variant="dangerText"
        label={t("common.discard")}
        onPress={discardRecording}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  display: {
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
