import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.5;

/** Whether the phone's text size is so large that texts in a row must stack instead. */
export default function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
