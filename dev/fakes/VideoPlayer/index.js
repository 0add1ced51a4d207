import { View } from "react-native";

/** Exposes uri as the accessibility value, where a test can read it. */
export default function VideoPlayer({
  uri,
  style,
  accessibilityLabel,
  testID,
}) {
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: uri }}
      style={style}
      testID={testID}
    />
  );
}
