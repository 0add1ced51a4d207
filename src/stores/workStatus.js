import { createStore } from "zustand/vanilla";

export default function createWorkStatusStore() {
  return createStore(() => ({}));
}
