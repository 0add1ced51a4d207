import { ScrollView } from "react-native";

import Chip from "~/components/Chip";
import { createThemedStyles } from "~/theme";

export default function FilterChips({
  options,
  value,
  onChange,
  style,
  testID = "filter",
}) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.content}
      testID={testID}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={
            option.count === undefined
              ? option.label
              : `${option.label} ${option.count}`
          }
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          testID={option.testID ?? `${testID}-${option.value}`}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
