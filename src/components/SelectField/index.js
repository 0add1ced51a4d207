import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Field from "~/components/Field";
import useFieldStyles from "~/components/Field/useFieldStyles";
import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { createThemedStyles } from "~/theme";

/** Looks like a TextField and opens a picker. `value` is the text to display. */
export default function SelectField({
  label,
  value,
  placeholder,
  icon,
  onClear,
  error,
  helperText,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const text = value || placeholder;
  const isClearable = Boolean(value && onClear) && !isDisabled;

  return (
    <Field label={label} error={error} helperText={helperText} style={style}>
      <View
        style={[
          fieldStyles.box,
          Boolean(error) && fieldStyles.error,
          isDisabled && fieldStyles.disabled,
        ]}
      >
        <Touchable
          accessibilityLabel={[label, text].filter(Boolean).join(", ")}
          isDisabled={isDisabled}
          style={[styles.button, isClearable && styles.clearable]}
          {...touchableProps}
        >
          {icon ? <Icon name={icon} size={20} color="secondary" /> : null}
          <Text
            variant="title"
            weight="regular"
            color={value ? "text" : "secondary"}
            numberOfLines={2}
            style={styles.value}
          >
            {text}
          </Text>
          {isClearable ? null : (
            <Icon name="chevron-down" size={20} color="secondary" />
          )}
        </Touchable>
        {isClearable ? (
          <IconButton
            icon="close"
            accessibilityLabel={t("common.clearField", { label })}
            onPress={onClear}
          />
        ) : null}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  clearable: { paddingRight: 0 },
  value: { flex: 1 },
}));
