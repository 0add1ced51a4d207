import { createStore } from "zustand/vanilla";

export default function createTasksStore() {
  return createStore(() => ({}));
}
