import { Children } from "react";
import { View } from "react-native";

import { createThemedStyles } from "~/theme";

/** Its children share one row, and wrap when their labels do not fit. */
export default function ButtonRow({ children, style, ...viewProps }) {
  const styles = useStyles();
  const buttons = Children.toArray(children);

  return (
    <View style={[styles.row, style]} {...viewProps}>
      {buttons.map((child) => (
        <View
          key={child.key}
          style={[styles.cell, buttons.length === 2 && styles.half]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  cell: { flexGrow: 1, maxWidth: "100%" },
  half: { minWidth: "46%" },
}));
