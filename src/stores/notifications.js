import { createStore } from "zustand/vanilla";

export default function createNotificationsStore() {
  return createStore(() => ({}));
}
