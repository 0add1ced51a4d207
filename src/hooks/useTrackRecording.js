import useUserStore from "./useUserStore";

/** The track that this phone is recording, or null. */
export default function useTrackRecording() {
  return useUserStore("tracks", ({ recording }) => recording);
}
