import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import useActions from "./useActions";
import useUserStore from "./useUserStore";

/** The newest fix of any accuracy, or null. It keeps fixes coming while the screen is focused, and never prompts. */
export default function usePosition({
  mode = "balanced",
  isEnabled = true,
} = {}) {
  const { requestFixes } = useActions("position");
  useFocusEffect(
    useCallback(
      () => (isEnabled ? requestFixes(mode) : undefined),
      [isEnabled, mode, requestFixes],
    ),
  );
  return useUserStore("position", ({ latestFix }) =>
    isEnabled ? latestFix : null,
  );
}
