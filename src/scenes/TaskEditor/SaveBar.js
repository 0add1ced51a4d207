import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import FieldError from "~/components/FieldError";
import { findRepeatError, listRepeatDays } from "~/lib/dispatch/repeat";

export default function SaveBar({ form, isEditing }) {
  const { t } = useTranslation();
  const { control, formError, submitForm, isSubmitting } = form;
  const day = useWatch({ control, name: "schedule.scheduledDate" });
  const repeat = useWatch({ control, name: "repeat" });
  const count = useMemo(
    () =>
      repeat && !findRepeatError(day, repeat)
        ? listRepeatDays(day, repeat).length
        : 1,
    [day, repeat],
  );

  return (
    <>
      <FieldError message={formError} />
      <Button
        label={isEditing ? t("editor.save") : t("editor.create", { count })}
        isLoading={isSubmitting}
        onPress={submitForm}
        testID="save-task"
      />
    </>
  );
}
