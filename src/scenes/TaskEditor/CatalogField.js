import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import OptionSheet from "~/components/OptionSheet";
import SelectField from "~/components/SelectField";

/** Picks one of `options`, which are OptionSheet's plus `isArchived`. An archived one can stay but not be chosen. */
export default function CatalogField({
  control,
  name,
  textKey,
  icon,
  options,
  testID,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { value, onChange } = useController({ control, name }).field;
  const label = t(`editor.${textKey}.label`);

  return (
    <>
      <SelectField
        label={label}
        icon={icon}
        value={options.find((option) => option.value === value)?.label}
        placeholder={t(`editor.${textKey}.none`)}
        helperText={value ? t(`editor.${textKey}.hint`) : undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
        testID={testID}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={options
          .filter(({ isArchived }) => !isArchived)
          .map(({ isArchived, ...option }) => option)}
        value={value}
        emptyMessage={t(`editor.${textKey}.empty`)}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
