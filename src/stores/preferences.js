import { createStore } from "zustand/vanilla";

import { SECTIONS } from "~/storage/storageKeys";

const DEFAULT_PREFERENCES = { themeMode: "system", accuracyMode: "high" };

/** Settings of the phone, shared by everyone who signs in on it. */
export default function createPreferencesStore({ deviceStorage }) {
  return createStore((set) => ({
    ...DEFAULT_PREFERENCES,

    async loadState() {
      set(
        Object.fromEntries(
          await deviceStorage.readSection(SECTIONS.preferences),
        ),
      );
    },

    async setPreference(name, value) {
      await deviceStorage.writeValue(SECTIONS.preferences, name, value);
      set({ [name]: value });
    },
  }));
}
