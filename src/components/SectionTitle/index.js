import { View } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

export default function SectionTitle({ title, tone, action, style, testID }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]} testID={testID}>
      <Text variant="label" role="heading" color={tone} style={styles.title}>
        {title}
      </Text>
      {action ? (
        <Button variant="text" isCompact style={styles.action} {...action} />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -spacing.md, marginHorizontal: -spacing.sm },
}));
