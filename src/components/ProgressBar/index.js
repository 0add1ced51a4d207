import { View } from "react-native";

import { createThemedStyles, useTheme } from "~/theme";

export default function ProgressBar({
  progress,
  tone = "primary",
  accessibilityLabel,
  style,
  testID,
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  // "0 of 0" gives NaN, which counts as no progress.
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
      testID={testID}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: tones[tone].text },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: "100%", borderRadius: radii.pill },
}));
