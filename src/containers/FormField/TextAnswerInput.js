import TextField from "~/components/TextField";

const INPUT_STYLE = { minHeight: 72 };

export default function TextAnswerInput({
  value,
  onChange,
  accessibilityLabel,
}) {
  return (
    <TextField
      multiline
      accessibilityLabel={accessibilityLabel}
      value={value ?? ""}
      onChangeText={onChange}
      inputStyle={INPUT_STYLE}
    />
  );
}
