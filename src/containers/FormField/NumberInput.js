import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";
import TextField from "~/components/TextField";

// A double holds 15 digits exactly; the rest is room for a sign and a separator.
const MAX_LENGTH = 16;

const toggleSign = (text) => (/^[-−]/.test(text) ? text.slice(1) : `-${text}`);

/** `value` is the typed text. The decimal keypad has no minus key, so a button supplies it. */
export default function NumberInput({ value, onChange, accessibilityLabel }) {
  const { t } = useTranslation();
  const text = value ?? "";

  return (
    <TextField
      inputMode="decimal"
      maxLength={MAX_LENGTH}
      accessibilityLabel={accessibilityLabel}
      value={text}
      onChangeText={onChange}
      trailing={
        <IconButton
          icon="plus-minus-variant"
          accessibilityLabel={t("forms.changeSign")}
          onPress={() => onChange(toggleSign(text))}
        />
      }
    />
  );
}
