import { MAX_ATTACHMENT_COUNT } from "@crewline/functions/domain/attachments/limits";
import { isMediaField } from "@crewline/functions/domain/forms/fieldTypes";
import { MAX_TEXT_ANSWER_LENGTH } from "@crewline/functions/domain/forms/limits";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import FormField from "~/containers/FormField";
import useActions from "~/hooks/useActions";

import MediaField from "./MediaField";
import NfcField from "./NfcField";

const LIMITS = {
  maxLength: MAX_TEXT_ANSWER_LENGTH,
  maxCount: MAX_ATTACHMENT_COUNT,
};

function getErrorKey({ type }, reason) {
  if (reason === "required") return `forms.error.required.${type}`;
  return type === "number"
    ? `common.decimalError.${reason}`
    : `forms.error.${reason}`;
}

/** Subscribes to one answer, so a keystroke renders one card however long the form is. */
export default function DraftField({ form, field, task, control, cardRef }) {
  const { t } = useTranslation();
  const { setAnswer } = useActions("forms");
  const { field: input, fieldState } = useController({
    control,
    name: field.key,
  });

  const fieldProps = {
    field,
    value: input.value,
    error:
      fieldState.error && t(getErrorKey(field, fieldState.error.type), LIMITS),
    onChange: (value) => void setAnswer(form, field.key, value),
    cardRef,
  };

  if (isMediaField(field)) return <MediaField form={form} {...fieldProps} />;
  if (field.type === "nfc") return <NfcField task={task} {...fieldProps} />;
  return <FormField {...fieldProps} />;
}
