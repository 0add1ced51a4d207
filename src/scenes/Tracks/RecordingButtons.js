import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import { useConfirm, useToast } from "~/components/FeedbackProvider";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useRunAction from "~/hooks/useRunAction";
import useTrackRecording from "~/hooks/useTrackRecording";
import useUserScope from "~/hooks/useUserScope";
import { useFormatters } from "~/lib/format";
import { useTheme } from "~/theme";

export default function RecordingButtons() {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { haptics } = useAdapters();
  const { stores } = useUserScope();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const recording = useTrackRecording();
  const { requestAccess } = useActions("permissions");
  const { startRecording, resumeRecording, stopRecording } =
    useActions("tracks");

  async function runWithAccess(action) {
    await requestAccess("recording");
    if (await runAction(action)) {
      haptics.playFeedback("success");
    }
  }

  async function requestStop() {
    const { trackId, startedAt, isInterrupted } = recording;
    const isConfirmed = await confirm({
      title: t(
        isInterrupted
          ? "tracks.stopDialog.finishTitle"
          : "tracks.stopDialog.title",
      ),
      message: t("tracks.stopDialog.message", { time: formatTime(startedAt) }),
      confirmLabel: t(
        isInterrupted ? "tracks.actions.finish" : "tracks.actions.stop",
      ),
    });
    if (
      isConfirmed &&
      (await runAction(stopRecording)) &&
      !stores.tracks.getState().isStorageFull
    ) {
      haptics.playFeedback("success");
      showToast(t("tracks.saved"), {
        action: {
          label: t("tracks.actions.view"),
          onPress: () => navigation.navigate("TrackMap", { trackId }),
        },
      });
    }
  }

  if (!recording) {
    return (
      <Button
        icon="record-circle-outline"
        label={t("tracks.actions.start")}
        onPress={() => runWithAccess(startRecording)}
        testID="start-recording"
      />
    );
  }
  if (recording.isInterrupted) {
    return (
      <ButtonRow>
        <Button
          variant="tonal"
          icon="flag-checkered"
          label={t("tracks.actions.finish")}
          onPress={requestStop}
          style={{ minHeight: sizes.mainAction }}
          testID="finish-recording"
        />
        <Button
          icon="play"
          label={t("tracks.actions.resume")}
          onPress={() => runWithAccess(resumeRecording)}
          testID="resume-recording"
        />
      </ButtonRow>
    );
  }
  return (
    <Button
      variant="danger"
      icon="stop"
      label={t("tracks.actions.stop")}
      onPress={requestStop}
      testID="stop-recording"
    />
  );
}
