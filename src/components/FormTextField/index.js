import { useController } from "react-hook-form";

import TextField from "~/components/TextField";

/** A TextField of a useSchemaForm form. `invalidMessage` is shown when the value breaks the schema. */
export default function FormTextField({
  control,
  name,
  invalidMessage,
  ...textFieldProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={
        error?.type === "refused" ? error.message : error && invalidMessage
      }
      {...textFieldProps}
    />
  );
}
