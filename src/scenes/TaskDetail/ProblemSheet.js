import { PROBLEM_KINDS } from "@crewline/functions/domain/tasks/history";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ChoiceButtons from "~/components/ChoiceButtons";
import Field from "~/components/Field";
import FieldError from "~/components/FieldError";
import FormTextField from "~/components/FormTextField";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";

/** `form` is the result of `useProblemForm`. */
export default function ProblemSheet({ form, ...sheetProps }) {
  const { t } = useTranslation();
  const kindOptions = PROBLEM_KINDS.map((kind) => ({
    value: kind,
    label: t(`taskDetail.problem.kind.${kind}`),
    testID: `problem-${kind}`,
  }));

  return (
    <Sheet
      title={t("taskDetail.problem.title")}
      testID="problem-sheet"
      {...sheetProps}
    >
      <Text variant="secondary">{t("taskDetail.problem.message")}</Text>
      <Controller
        control={form.control}
        name="problemKind"
        render={({ field, fieldState }) => (
          <Field
            label={t("taskDetail.problem.kindLabel")}
            error={fieldState.error && t("taskDetail.problem.kindRequired")}
          >
            <ChoiceButtons
              variant="chips"
              accessibilityLabel={t("taskDetail.problem.kindLabel")}
              options={kindOptions}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t("taskDetail.problem.noteLabel")}
        invalidMessage={t("taskDetail.problem.noteInvalid")}
        multiline
        testID="problem-note"
      />
      <FieldError message={form.formError} />
      <Button
        label={t("taskDetail.problem.send")}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
        testID="problem-send"
      />
    </Sheet>
  );
}
