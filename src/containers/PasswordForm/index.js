import {
  MIN_PASSWORD_LENGTH,
  NEW_PASSWORD_SCHEMA,
} from "@crewline/functions/domain/accounts/accountSchemas";
import { createObjectSchema } from "@crewline/functions/domain/schemaParts";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import FieldError from "~/components/FieldError";
import FormTextField from "~/components/FormTextField";
import useSchemaForm from "~/hooks/useSchemaForm";

const SCHEMA = createObjectSchema({ password: NEW_PASSWORD_SCHEMA });

/** Asks for a new password and passes it to `onSubmit`. */
export default function PasswordForm({ submitLabel, onSubmit }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { password: "" },
    fieldsByReason: { weakPassword: "password" },
    onSubmit: ({ password }) => onSubmit(password),
  });
  const lengthRule = t("signIn.password.rule", { count: MIN_PASSWORD_LENGTH });

  return (
    <>
      <FormTextField
        control={form.control}
        name="password"
        label={t("signIn.password.label")}
        helperText={lengthRule}
        invalidMessage={lengthRule}
        isPassword
        autoFocus
        autoComplete="new-password"
        maxLength={NEW_PASSWORD_SCHEMA.maxLength}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        testID="new-password"
      />
      <FieldError message={form.formError} />
      <Button
        label={submitLabel}
        onPress={form.submitForm}
        isLoading={form.isSubmitting}
        testID="save-password"
      />
    </>
  );
}
