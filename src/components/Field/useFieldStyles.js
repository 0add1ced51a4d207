import { createThemedStyles } from "~/theme";

/** The outlined box that TextField, SearchField and SelectField share. */
const useFieldStyles = createThemedStyles(
  ({ colors, fontFamilies, radii, sizes, spacing }) => ({
    box: {
      flexDirection: "row",
      alignItems: "center",
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.field,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    error: {
      borderColor: colors.error,
      boxShadow: `0 0 0 1px ${colors.error}`,
    },
    disabled: {
      borderColor: colors.divider,
      backgroundColor: colors.background,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      fontFamily: fontFamilies.regular,
      fontSize: 16,
      color: colors.text,
      // The box draws the focus ring.
      outlineStyle: "solid",
      outlineWidth: 0,
    },
  }),
);

export default useFieldStyles;
