import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";
import TextField from "~/components/TextField";
import { createThemedStyles } from "~/theme";

const MAX_LINE_COUNT = 5;

/** The draft's text, which grows to MAX_LINE_COUNT lines, and its urgent switch. */
export default function MessageField({ draft: { text, isUrgent }, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <TextField
      multiline
      accessibilityLabel={t("chat.composer.label")}
      placeholder={t(
        isUrgent ? "chat.composer.urgentPlaceholder" : "chat.composer.label",
      )}
      value={text}
      onChangeText={(value) => onChange({ text: value })}
      trailing={
        <IconButton
          role="switch"
          aria-checked={isUrgent}
          icon={isUrgent ? "alert" : "alert-outline"}
          color={isUrgent ? "danger" : undefined}
          accessibilityLabel={t("chat.composer.urgentToggle")}
          onPress={() => onChange({ isUrgent: !isUrgent })}
          testID="urgent-switch"
        />
      }
      style={styles.field}
      boxStyle={[styles.box, isUrgent && styles.urgent]}
      inputStyle={styles.input}
      testID="message-input"
    />
  );
}

const LINE_HEIGHT = 22;

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  field: { flex: 1 },
  box: { alignItems: "flex-end", borderRadius: radii.sheet },
  urgent: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: MAX_LINE_COUNT * LINE_HEIGHT + 2 * spacing.md,
    paddingRight: 0,
    lineHeight: LINE_HEIGHT,
    textAlignVertical: "center",
  },
}));
