import { View } from "react-native";

import IconCircle from "~/components/IconCircle";
import { createStyles, useTheme } from "~/theme";

/** The view inside a map Marker. It is round, so the Marker's anchor is its centre. */
export default function MapPin({
  label,
  icon,
  clusterCount,
  tone = "primary",
  isSelected = false,
  isMuted = false,
  style,
  testID,
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  const pinTone = isMuted ? "neutral" : tone;
  const isLarge = isSelected || Boolean(clusterCount);

  return (
    <View
      testID={testID}
      style={[
        styles.frame,
        isLarge && { borderColor: tones[pinTone].text },
        style,
      ]}
    >
      <IconCircle
        label={clusterCount ?? label}
        icon={clusterCount ? undefined : icon}
        tone={pinTone}
        size={isLarge ? 40 : 34}
        isSolid={!isMuted}
        style={[styles.pin, isMuted && styles.muted]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, map, radii }) => ({
  frame: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.pill,
  },
  pin: { borderWidth: 3, borderColor: map.pinBorder },
  muted: { borderWidth: 2, borderColor: colors.outline },
}));
