import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import Field from "~/components/Field";
import useFieldStyles from "~/components/Field/useFieldStyles";
import IconButton from "~/components/IconButton";
import { useTheme } from "~/theme";

const MULTILINE_STYLE = {
  minHeight: 96,
  maxHeight: 220,
  textAlignVertical: "top",
};
const PASSWORD_PROPS = { autoCapitalize: "none", autoCorrect: false };

export default function TextField({
  label,
  accessibilityLabel = label,
  error,
  helperText,
  isPassword = false,
  isDisabled = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  boxStyle,
  inputStyle,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} helperText={helperText} style={style}>
      <View
        style={[
          styles.box,
          boxStyle,
          isFocused && styles.focused,
          Boolean(error) && styles.error,
          isDisabled && styles.disabled,
        ]}
      >
        {leading}
        <TextInput
          aria-label={accessibilityLabel}
          accessibilityHint={error || helperText}
          editable={!isDisabled}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? "dark" : "light"}
          maxFontSizeMultiplier={2}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && MULTILINE_STYLE,
            inputStyle,
          ]}
          {...(isPassword && PASSWORD_PROPS)}
          {...inputProps}
        />
        {isPassword ? (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            accessibilityLabel={t(
              isRevealed ? "common.hidePassword" : "common.showPassword",
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}
