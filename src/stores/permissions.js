import { createStore } from "zustand/vanilla";

export default function createPermissionsStore() {
  return createStore(() => ({}));
}
