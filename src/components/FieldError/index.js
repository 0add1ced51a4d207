import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

export default function FieldError({ message, style, testID }) {
  const styles = useStyles();
  if (!message) return null;

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.row, style]}
      testID={testID}
    >
      <Icon
        name="alert-circle"
        size={15}
        color="danger"
        allowFontScaling
        maxFontSizeMultiplier={2}
        style={styles.icon}
      />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xs },
  icon: { marginTop: 2 },
  message: { flex: 1 },
}));
