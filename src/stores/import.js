import { createStore } from "zustand/vanilla";

export default function createImportStore() {
  return createStore(() => ({}));
}
