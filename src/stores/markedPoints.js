import { createStore } from "zustand/vanilla";

export default function createMarkedPointsStore() {
  return createStore(() => ({}));
}
