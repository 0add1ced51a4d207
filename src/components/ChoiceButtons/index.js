import { View } from "react-native";

import Button from "~/components/Button";
import Chip from "~/components/Chip";
import { createThemedStyles } from "~/theme";

export default function ChoiceButtons({
  options,
  value,
  onChange,
  variant = "buttons",
  accessibilityLabel,
  style,
  testID,
}) {
  const styles = useStyles();

  function renderOption(option) {
    const key = String(option.value);
    const isSelected = option.value === value;
    const sharedProps = {
      role: "radio",
      label: option.label,
      icon: isSelected ? "check" : option.icon,
      onPress: () => onChange(option.value),
      testID: option.testID,
    };

    if (variant === "chips")
      return <Chip key={key} isSelected={isSelected} {...sharedProps} />;
    return (
      <Button
        key={key}
        variant={isSelected ? "primary" : "tonal"}
        aria-checked={isSelected}
        isCompact
        style={[
          styles.button,
          { minWidth: `${Math.floor(90 / options.length)}%` },
        ]}
        {...sharedProps}
      />
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.group, style]}
      testID={testID}
    >
      {options.map(renderOption)}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  button: { flexGrow: 1, maxWidth: "100%" },
}));
