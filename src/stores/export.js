import { createStore } from "zustand/vanilla";

export default function createExportStore() {
  return createStore(() => ({}));
}
