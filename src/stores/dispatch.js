import { createStore } from "zustand/vanilla";

export default function createDispatchStore() {
  return createStore(() => ({}));
}
