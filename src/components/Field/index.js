import { View } from "react-native";

import FieldError from "~/components/FieldError";
import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

/** Frames a control with its label above, and its error or helper text below. */
export default function Field({
  label,
  error,
  helperText,
  style,
  children,
  ...viewProps
}) {
  const styles = useStyles();

  return (
    <View style={[styles.field, style]} {...viewProps}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      <FieldError message={error} />
      {helperText && !error ? (
        <Text variant="caption">{helperText}</Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(() => ({ field: { gap: 6 } }));
