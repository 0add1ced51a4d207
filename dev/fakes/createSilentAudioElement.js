const DURATION_S = 4;

/** The subset of HTMLAudioElement that the fake player uses, for hosts without audio output. */
export default function createSilentAudioElement() {
  return {
    paused: true,
    currentTime: 0,
    duration: DURATION_S,
    error: null,
    async play() {
      this.paused = false;
    },
    pause() {
      this.paused = true;
    },
  };
}
