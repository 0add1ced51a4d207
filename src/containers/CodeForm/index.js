import { CODE_SCHEMA } from "@crewline/functions/domain/accounts/accountSchemas";
import { CODE_LENGTH } from "@crewline/functions/domain/accounts/signInCode";
import { createObjectSchema } from "@crewline/functions/domain/schemaParts";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import { useToast } from "~/components/FeedbackProvider";
import useSchemaForm from "~/hooks/useSchemaForm";
import useServices from "~/hooks/useServices";

import CodeInput from "./CodeInput";
import ResendButton from "./ResendButton";

const SCHEMA = createObjectSchema({ code: CODE_SCHEMA });

/** Asks for the code that was mailed to `email`, and passes its token to `onVerified`. */
export default function CodeForm({ email, submitLabel, onVerified }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { requestCode, verifyCode } = useServices().signIn.getState();
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
    onSubmit: submitCode,
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: "code",
  });

  async function submitCode({ code }) {
    const token = await verifyCode(email, code).catch((error) => {
      if (error.reason === "wrongCode") {
        form.setValue("code", "");
      }
      throw error;
    });
    await onVerified(token);
  }

  function changeCode(code) {
    if (code === field.value) {
      return;
    }
    form.clearErrors();
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      form.submitForm();
    }
  }

  async function resendCode() {
    try {
      await requestCode(email);
      form.reset();
      showToast(t("signIn.code.resent"));
    } catch (error) {
      form.showError(error);
    }
  }

  return (
    <>
      <CodeInput
        value={field.value}
        onChange={changeCode}
        error={
          form.formError ?? (fieldState.error && t("signIn.code.incomplete"))
        }
      />
      <Button
        label={submitLabel}
        onPress={form.submitForm}
        isLoading={form.isSubmitting}
        testID="submit-code"
      />
      <ResendButton onPress={resendCode} />
    </>
  );
}
