/** Raised by the phone itself during a foreground-only recording, and when a recording ends on its own. */
export default {
  getRoute: () => ({ name: "Tracks" }),
};
