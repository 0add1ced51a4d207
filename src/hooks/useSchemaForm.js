import { ajvResolver } from "@hookform/resolvers/ajv";
import { useForm } from "react-hook-form";

import usePendingPress from "~/components/usePendingPress";

import useAdapters from "./useAdapters";
import useErrorMessage from "./useErrorMessage";

/**
 * A react-hook-form form that checks `schema`, the server's own, and passes the
 * values to `onSubmit`. When that rejects, the error's sentence goes to the
 * field that `fieldsByReason` names, or else to `formError`.
 */
export default function useSchemaForm({
  schema,
  resolver = ajvResolver(schema, { allowUnionTypes: true }),
  fieldsByReason = {},
  onSubmit,
  onInvalid,
  ...formOptions
}) {
  const { haptics } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const form = useForm({ resolver, ...formOptions });

  function showError(error) {
    haptics.playFeedback("error");
    form.setError(fieldsByReason[error.reason] ?? "root", {
      type: "refused",
      message: getErrorMessage(error),
    });
  }

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      showError(error);
    }
  }

  const { isPending, handlePress } = usePendingPress(() =>
    form.handleSubmit(submitValues, onInvalid)(),
  );

  return {
    ...form,
    submitForm: handlePress,
    showError,
    isSubmitting: isPending,
    isDirty: form.formState.isDirty,
    formError: form.formState.errors.root?.message,
  };
}
