import {
  CODE_LENGTH,
  extractCode,
} from "@crewline/functions/domain/accounts/signInCode";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import Field from "~/components/Field";
import useFieldStyles from "~/components/Field/useFieldStyles";
import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

const DIGIT_INDEXES = [...Array(CODE_LENGTH).keys()];

/** One box per digit, under a single input that takes typing, paste and autofill. */
export default function CodeInput({ value, onChange, error }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = Math.min(value.length, CODE_LENGTH - 1);

  function changeText(text) {
    // A whole code that is pasted after some digits replaces them.
    const appendedCode = extractCode(text.slice(value.length));
    onChange(
      appendedCode.length === CODE_LENGTH ? appendedCode : extractCode(text),
    );
  }

  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={styles.digits}>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.digit,
                isFocused && index === caretIndex && fieldStyles.focused,
                Boolean(error) && fieldStyles.error,
              ]}
            >
              <Text variant="headline" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t("signIn.code.label")}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          testID="code-input"
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  digits: { flexDirection: "row", gap: spacing.sm },
  digit: { flex: 1, justifyContent: "center", minHeight: 56 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
