import { useWindowDimensions } from "react-native";

import useIsLargeText from "./useIsLargeText";

const MIN_REGULAR_WIDTH = 360;

/** Whether a line holds few characters, because the window is narrow or the text is large. */
export default function useIsNarrow() {
  const { width } = useWindowDimensions();
  return useIsLargeText() || width < MIN_REGULAR_WIDTH;
}
