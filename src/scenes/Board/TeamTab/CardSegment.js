import { View } from "react-native";

import { createThemedStyles } from "~/theme";

/** One row's slice of a card whose rows are separate list items. */
export default function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.top, isLast && styles.end]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  segment: {
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  top: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  end: {
    marginBottom: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
