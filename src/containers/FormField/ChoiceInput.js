import { useTranslation } from "react-i18next";

import ChoiceButtons from "~/components/ChoiceButtons";

export default function ChoiceInput({
  field,
  value,
  onChange,
  accessibilityLabel,
}) {
  const { t } = useTranslation();
  const isYesOrNo = field.type === "bool";
  const options = isYesOrNo
    ? [
        { value: true, label: t("common.yes") },
        { value: false, label: t("common.no") },
      ]
    : field.options.map((option) => ({ value: option, label: option }));

  return (
    <ChoiceButtons
      variant={isYesOrNo ? "buttons" : "chips"}
      options={options}
      value={value}
      onChange={onChange}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
