import { View } from "react-native";

import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

export default function StatRow({ stats, style, testID }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]} testID={testID}>
      {stats.map(({ value, label, tone, testID: statTestID }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={styles.stat}
          testID={statTestID}
        >
          <Text variant="headline" color={tone} maxFontSizeMultiplier={1.5}>
            {value}
          </Text>
          <Text variant="small">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  stat: { flexGrow: 1, minWidth: 56, maxWidth: "100%" },
}));
