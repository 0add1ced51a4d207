import IconButton from "~/components/IconButton";
import { createThemedStyles } from "~/theme";

export default function MapButton({ style, ...buttonProps }) {
  const styles = useStyles();

  return (
    <IconButton color="text" style={[styles.button, style]} {...buttonProps} />
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  button: {
    boxSizing: "content-box",
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
