import { useEffect, useEffectEvent, useRef } from "react";

import useAdapters from "~/hooks/useAdapters";
import createScopedLogger from "~/lib/createScopedLogger";

const logger = createScopedLogger("recorder");

/** One recording, started on mount. `onEnd` is called once, however it ends. */
export default function useRecording({ onEnd, onRecorded, onDenied, onError }) {
  const { audio, files } = useAdapters();
  const { isRecording, durationMs, startRecording, stopRecording } =
    audio.useRecorder();
  // Resolves to whether the microphone started.
  const startResult = useRef(null);
  const hasEnded = useRef(false);

  function handleError(error) {
    logger.logWarning(error.message);
    onError();
  }

  async function requestStart() {
    try {
      const { status } = await startRecording();
      if (status === "denied") onDenied();
      return status === "recording";
    } catch (error) {
      handleError(error);
      return false;
    }
  }

  async function endRecording(handleFile) {
    if (hasEnded.current) return;
    hasEnded.current = true;
    const file =
      (await startResult.current) && (await stopRecording().catch(handleError));
    onEnd();
    if (file) handleFile(file);
  }

  const beginRecording = useEffectEvent(async () => {
    startResult.current = requestStart();
    if (!(await startResult.current)) endRecording();
  });

  useEffect(() => {
    beginRecording();
  }, []);

  return {
    isRecording,
    durationMs,
    keepRecording: () => endRecording(onRecorded),
    discardRecording: () => endRecording(({ uri }) => files.deleteFile(uri)),
  };
}
