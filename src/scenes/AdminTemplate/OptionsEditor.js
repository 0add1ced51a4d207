import {
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
} from "@crewline/functions/domain/forms/limits";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Field from "~/components/Field";
import FieldError from "~/components/FieldError";
import IconButton from "~/components/IconButton";
import TextField from "~/components/TextField";

export default function OptionsEditor({ control, name }) {
  const { t } = useTranslation();
  const {
    field: { value: options, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [addedIndex, setAddedIndex] = useState(null);

  function addOption() {
    setAddedIndex(options.length);
    onChange([...options, ""]);
  }

  return (
    <Field label={t("admin.template.options")}>
      {options.map((option, index) => (
        <TextField
          key={index}
          value={option}
          onChangeText={(text) =>
            onChange(
              options.map((other, otherIndex) =>
                otherIndex === index ? text : other,
              ),
            )
          }
          accessibilityLabel={t("admin.template.option", { number: index + 1 })}
          placeholder={t("admin.template.option", { number: index + 1 })}
          maxLength={MAX_OPTION_LENGTH}
          autoFocus={index === addedIndex}
          trailing={
            <IconButton
              icon="close"
              accessibilityLabel={t("admin.template.removeOption", {
                number: index + 1,
              })}
              onPress={() =>
                onChange(
                  options.filter((_, otherIndex) => otherIndex !== index),
                )
              }
            />
          }
          testID={`field-option-${index}`}
        />
      ))}
      <FieldError message={error?.message} />
      {options.length < MAX_OPTION_COUNT ? (
        <Button
          variant="text"
          icon="plus"
          label={t("admin.template.addOption")}
          onPress={addOption}
          testID="add-option"
        />
      ) : null}
    </Field>
  );
}
