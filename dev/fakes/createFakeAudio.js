import { useEffect, useRef, useState } from "react";

import createSilentAudioElement from "./createSilentAudioElement";

const RECORDER_INTERVAL_MS = 1000;
const IDLE_PLAYER_STATUS = {
  isPlaying: false,
  positionMs: 0,
  durationMs: 0,
  hasError: false,
};

function readPlayerStatus({ paused, currentTime, duration, error }) {
  return {
    isPlaying: !paused,
    positionMs: Math.round(currentTime * 1000),
    durationMs: Number.isFinite(duration) ? Math.round(duration * 1000) : 0,
    hasError: Boolean(error),
  };
}

export default function createFakeAudio({ media, permissions, host }) {
  const createAudioElement =
    host.createAudioElement ?? createSilentAudioElement;
  const playedUris = [];

  function useRecorder() {
    const [isRecording, setIsRecording] = useState(false);
    const [durationMs, setDurationMs] = useState(0);
    const startedAtRef = useRef(0);

    useEffect(() => {
      if (!isRecording) {
        return undefined;
      }
      const timer = setInterval(
        () => setDurationMs(Date.now() - startedAtRef.current),
        RECORDER_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, [isRecording]);

    async function startRecording() {
      const { status, canAskAgain } =
        await permissions.requestPermission("microphone");
      if (status !== "granted") {
        return { status: "denied", canAskAgain };
      }
      startedAtRef.current = Date.now();
      setIsRecording(true);
      return { status: "recording" };
    }

    async function stopRecording() {
      setIsRecording(false);
      setDurationMs(0);
      const { file } = await media.captureMedia("audio", {
        durationMs: Date.now() - startedAtRef.current,
      });
      return file;
    }

    return { isRecording, durationMs, startRecording, stopRecording };
  }

  function usePlayer(uri) {
    const elementRef = useRef(null);
    const [status, setStatus] = useState(IDLE_PLAYER_STATUS);

    useEffect(() => {
      if (!uri) {
        return undefined;
      }
      const element = createAudioElement(uri, () =>
        setStatus(readPlayerStatus(element)),
      );
      elementRef.current = element;
      return () => {
        element.pause();
        elementRef.current = null;
      };
    }, [uri]);

    function updateElement(applyChange) {
      if (elementRef.current) {
        applyChange(elementRef.current);
        setStatus(readPlayerStatus(elementRef.current));
      }
    }

    return {
      ...status,
      startPlayback: async () =>
        updateElement((element) => {
          playedUris.push(uri);
          // A failure to play is reported through hasError, as in the real adapter.
          element.play().catch(() => {});
        }),
      pausePlayback: () => updateElement((element) => element.pause()),
      seekTo: async (positionMs) =>
        updateElement((element) => {
          element.currentTime = positionMs / 1000;
        }),
    };
  }

  return { useRecorder, usePlayer, getPlayedUris: () => [...playedUris] };
}
