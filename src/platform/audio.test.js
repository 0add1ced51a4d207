import { renderHook } from "@testing-library/react-native";
import * as ExpoAudio from "expo-audio";

import audio from "./audio";

jest.mock("expo-file-system", () => ({
  File: jest.fn(() => ({ name: "a.m4a", size: 700 })),
}));
jest.mock("expo-audio", () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: jest.fn(),
  useAudioPlayerStatus: (player) => player,
  useAudioRecorder: jest.fn(),
  useAudioRecorderState: (recorder) => recorder.getStatus(),
}));

function renderRecorder(permission) {
  const status = { isRecording: false, durationMillis: 3200 };
  const nativeRecorder = {
    uri: "file:///cache/a.m4a",
    getStatus: () => ({ ...status }),
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: async () => Object.assign(status, { durationMillis: 0 }),
  };
  ExpoAudio.setAudioModeAsync.mockClear();
  ExpoAudio.useAudioRecorder.mockReturnValue(nativeRecorder);
  ExpoAudio.requestRecordingPermissionsAsync.mockResolvedValue(permission);
  return {
    nativeRecorder,
    recorder: renderHook(audio.useRecorder).result.current,
  };
}

function renderPlayer(status) {
  const nativePlayer = { ...status, play: jest.fn(), seekTo: jest.fn() };
  ExpoAudio.useAudioPlayer.mockReturnValue(nativePlayer);
  return {
    nativePlayer,
    player: renderHook(() => audio.usePlayer("file:///a.m4a")).result.current,
  };
}

test("returns a microphone denial as a result", async () => {
  const { recorder } = renderRecorder({ granted: false, canAskAgain: true });
  expect(await recorder.startRecording()).toEqual({
    status: "denied",
    canAskAgain: true,
  });
});

test("allows recording in the audio mode before it records", async () => {
  const { recorder, nativeRecorder } = renderRecorder({ granted: true });
  nativeRecorder.record.mockImplementation(() => {
    expect(ExpoAudio.setAudioModeAsync).toHaveBeenCalledWith({
      allowsRecording: true,
      playsInSilentMode: true,
    });
  });
  await recorder.startRecording();
  expect(nativeRecorder.record).toHaveBeenCalled();
});

test("returns the recording with the duration it had before stopping", async () => {
  const { recorder } = renderRecorder({ granted: true });
  expect(await recorder.stopRecording()).toMatchObject({
    kind: "audio",
    durationMs: 3200,
    sizeBytes: 700,
  });
});

test("reports the playback position in milliseconds", () => {
  const { player } = renderPlayer({
    playing: true,
    currentTime: 1.5,
    duration: 4,
  });
  expect(player).toMatchObject({
    isPlaying: true,
    positionMs: 1500,
    durationMs: 4000,
  });
});

test.each([
  [4, [[0]]],
  [2, []],
])(
  "rewinds only a finished file (position %s s of 4 s)",
  async (currentTime, expectedCalls) => {
    const { player, nativePlayer } = renderPlayer({ currentTime, duration: 4 });
    await player.startPlayback();
    expect(nativePlayer.seekTo.mock.calls).toEqual(expectedCalls);
  },
);
