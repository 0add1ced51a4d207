import { isAnswered } from "@crewline/functions/domain/forms/answers";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import FieldError from "~/components/FieldError";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

import ChoiceInput from "./ChoiceInput";
import MediaInput from "./MediaInput";
import NfcInput from "./NfcInput";
import NumberInput from "./NumberInput";
import TextAnswerInput from "./TextAnswerInput";

const INPUTS_BY_TYPE = {
  text: TextAnswerInput,
  number: NumberInput,
  bool: ChoiceInput,
  choice: ChoiceInput,
  photo: MediaInput,
  audio: MediaInput,
  video: MediaInput,
  nfc: NfcInput,
};

// Their inputs offer no other way back to "not answered".
const CLEARABLE_TYPES = ["bool", "choice", "nfc"];

/**
 * One question with the input of its type. Media inputs also take `onAddFile(source)`,
 * `onRemoveFile(attachment)` and `isAtLimit`; the NFC input takes `onScan`.
 */
export default function FormField({ field, error, cardRef, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { key, label, type, required } = field;
  const Input = INPUTS_BY_TYPE[type];
  const accessibilityLabel = required
    ? t("forms.requiredLabel", { label })
    : label;
  const canClear =
    !required && CLEARABLE_TYPES.includes(type) && isAnswered(inputProps.value);

  return (
    <Card
      hasError={Boolean(error)}
      ref={cardRef}
      style={styles.card}
      testID={`form-field-${key}`}
    >
      <View style={styles.heading}>
        <Text
          variant="secondary"
          color="text"
          weight="bold"
          aria-label={accessibilityLabel}
          style={styles.label}
        >
          {required ? `${label}\u00a0*` : label}
        </Text>
        {canClear ? (
          <IconButton
            icon="close"
            accessibilityLabel={t("forms.clearAnswer", { label })}
            onPress={() => inputProps.onChange(null)}
            style={styles.clear}
          />
        ) : null}
      </View>
      <Input
        field={field}
        accessibilityLabel={accessibilityLabel}
        {...inputProps}
      />
      <FieldError message={error} />
    </Card>
  );
}

const useStyles = createThemedStyles(() => ({
  card: { gap: 10 },
  heading: { flexDirection: "row" },
  label: { flex: 1 },
  // The touch target overlaps the card's padding, so the card does not grow when it appears.
  clear: { marginVertical: -14, marginRight: -14 },
}));
