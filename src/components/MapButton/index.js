import IconButton from "~/components/IconButton";
import { createStyles } from "~/theme";

export default function MapButton({ style, ...buttonProps }) {
  const styles = useStyles();

  return (
    <IconButton color="text" style={[styles.button, style]} {...buttonProps} />
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  button: {
    boxSizing: "content-box",
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
