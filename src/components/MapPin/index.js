import { View } from "react-native";

import IconCircle from "~/components/IconCircle";
import { createStyles, useTheme } from "~/theme";

/** The view inside a map Marker. It is round, so the Marker's anchor is its centre. */
export default function MapPin({
  label,
  icon,
  tone = "primary",
  isSelected = false,
  isMuted = false,
  style,
  testID,
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  const pinTone = isMuted ? "neutral" : tone;

  return (
    <View
      testID={testID}
      style={[
        styles.frame,
        isSelected && { borderColor: tones[pinTone].text },
        style,
      ]}
    >
      <IconCircle
        label={label}
        icon={icon}
        tone={pinTone}
        size={isSelected ? 40 : 34}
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
