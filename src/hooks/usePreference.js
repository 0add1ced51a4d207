import { useStore } from "zustand";

import useServices from "./useServices";

/** Returns `[value, saveValue]`. */
export default function usePreference(name) {
  const { preferences } = useServices();
  const value = useStore(preferences, (state) => state[name]);
  return [
    value,
    (newValue) => preferences.getState().setPreference(name, newValue),
  ];
}
