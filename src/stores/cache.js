import { createStore } from "zustand/vanilla";

export default function createCacheStore() {
  return createStore(() => ({}));
}
