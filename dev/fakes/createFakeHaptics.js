export default function createFakeHaptics() {
  const playedFeedback = [];

  return {
    playFeedback(type) {
      playedFeedback.push(type);
    },

    getPlayedFeedback: () => [...playedFeedback],
  };
}
