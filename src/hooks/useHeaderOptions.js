import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";

/**
 * Sets the header's `title`, `subtitle` and `actions`. An action is
 * `{ icon, label, onPress, badgeCount, testID }`; falsy entries are skipped.
 */
export default function useHeaderOptions(options) {
  const navigation = useNavigation();
  // The navigator memoizes each scene, so setting options does not render it again.
  useLayoutEffect(() => navigation.setOptions(options));
}
