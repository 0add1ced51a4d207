import Button from "~/components/Button";
import FieldError from "~/components/FieldError";
import Screen from "~/components/Screen";
import Text from "~/components/Text";

/** A scrolling screen for a useSchemaForm `form`, with its error and submit button in the footer. */
export default function AdminEditor({
  form,
  submitLabel,
  error = form.formError,
  isDisabled,
  disabledReason,
  children,
  ...screenProps
}) {
  const footer = (
    <>
      <FieldError message={error} />
      {disabledReason ? (
        <Text variant="caption" align="center">
          {disabledReason}
        </Text>
      ) : null}
      <Button
        label={submitLabel}
        onPress={form.submitForm}
        isLoading={form.isSubmitting}
        isDisabled={isDisabled}
        testID="admin-submit"
      />
    </>
  );

  return (
    <Screen isScrollable footer={footer} {...screenProps}>
      {children}
    </Screen>
  );
}
