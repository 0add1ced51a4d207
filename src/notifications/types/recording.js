/** Raised by the phone itself when a recording ends on its own. */
export default {
  getRoute: () => ({ name: "Tracks" }),
};
