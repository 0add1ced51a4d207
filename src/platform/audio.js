import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
  useAudioRecorder,
  useAudioRecorderState,
} from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";

import describeMediaFile from "./describeMediaFile";

const STATUS_INTERVAL_MS = 250;
// A finished player can report a position slightly before its duration.
const END_TOLERANCE_S = 0.1;

function useRecorder() {
  // The screen lock would move the app to the background, which ends the recording.
  useKeepAwake();
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const { isRecording, durationMillis } = useAudioRecorderState(
    recorder,
    STATUS_INTERVAL_MS,
  );

  async function startRecording() {
    const { granted, canAskAgain } = await requestRecordingPermissionsAsync();
    if (!granted) {
      return { status: "denied", canAskAgain };
    }
    // iOS throws on record() unless the audio mode allows recording.
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // Passing options makes iOS allocate a new file instead of overwriting the last one.
    await recorder.prepareToRecordAsync(RecordingPresets.HIGH_QUALITY);
    recorder.record();
    return { status: "recording" };
  }

  async function stopRecording() {
    // stop() resets durationMillis.
    const durationMs = recorder.getStatus().durationMillis;
    await recorder.stop();
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
    });
    return describeMediaFile({
      uri: recorder.uri,
      kind: "audio",
      mimeType: "audio/mp4",
      durationMs,
    });
  }

  return {
    isRecording,
    durationMs: durationMillis,
    startRecording,
    stopRecording,
  };
}

function usePlayer(uri) {
  const player = useAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
  const { playing, currentTime, duration, error } =
    useAudioPlayerStatus(player);

  async function startPlayback() {
    await setAudioModeAsync({ playsInSilentMode: true });
    // expo-audio does not rewind at the end of the file.
    if (
      player.duration > 0 &&
      player.currentTime >= player.duration - END_TOLERANCE_S
    ) {
      await player.seekTo(0);
    }
    player.play();
  }

  return {
    isPlaying: playing,
    positionMs: Math.round(currentTime * 1000),
    durationMs: Math.round((duration || 0) * 1000),
    hasError: Boolean(error),
    startPlayback,
    pausePlayback: () => player.pause(),
    seekTo: (positionMs) => player.seekTo(positionMs / 1000),
  };
}

export default { useRecorder, usePlayer };
