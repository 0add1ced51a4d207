import { createStore } from "zustand/vanilla";

export default function createChatStore() {
  return createStore(() => ({}));
}
