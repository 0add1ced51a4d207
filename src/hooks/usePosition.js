import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import useActions from "./useActions";
import useUserStore from "./useUserStore";

/** The newest fix of any accuracy, or null. It keeps fixes coming while the screen is focused, and never prompts. */
export default function usePosition({ mode = "balanced" } = {}) {
  const { requestFixes } = useActions("position");
  useFocusEffect(useCallback(() => requestFixes(mode), [mode, requestFixes]));
  return useUserStore("position", ({ latestFix }) => latestFix);
}
