import { View } from "react-native";

import IconCircle from "~/components/IconCircle";
import { createThemedStyles, useTheme } from "~/theme";

/** The view inside a map Marker. It is round, so the Marker's anchor is its centre. */
export default function MapPin({
  label,
  icon,
  tone = "primary",
  isSelected = false,
  style,
  testID,
}) {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    <View
      testID={testID}
      style={[
        styles.frame,
        isSelected && { borderColor: tones[tone].text },
        style,
      ]}
    >
      <IconCircle
        label={label}
        icon={icon}
        tone={tone}
        size={isSelected ? 44 : 34}
        isSolid
        style={styles.pin}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ map, radii, sizes }) => ({
  frame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.pill,
  },
  pin: { borderWidth: 3, borderColor: map.pinBorder },
}));
