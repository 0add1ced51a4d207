import TrackPhasePill from "~/components/TrackPhasePill";
import useTrackRecording from "~/hooks/useTrackRecording";

/** The side menu's mark of a track in progress. */
export default function TrackRecordingPill() {
  const recording = useTrackRecording();
  if (!recording) return null;

  return (
    <TrackPhasePill
      phase={recording.isInterrupted ? "paused" : "recording"}
      testID="recording-pill"
    />
  );
}
