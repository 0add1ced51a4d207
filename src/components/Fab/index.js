import { View } from "react-native";

import Button from "~/components/Button";
import { createThemedStyles } from "~/theme";

/** Floats at the bottom right of its parent. Screen keeps that corner above the safe area. */
export default function Fab({ icon = "plus", style, ...buttonProps }) {
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      <Button icon={icon} style={styles.button} {...buttonProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, spacing }) => ({
  frame: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: "85%",
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  button: { minHeight: 56, paddingHorizontal: 20 },
}));
