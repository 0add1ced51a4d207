import { createStore } from "zustand/vanilla";

export default function createTracksStore() {
  return createStore(() => ({}));
}
