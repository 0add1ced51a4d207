import { useTranslation } from "react-i18next";

import FormTextField from "~/components/FormTextField";

export default function DetailsSection({ form: { control, setFocus } }) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label={t("editor.description")}
        placeholder={t("editor.descriptionPlaceholder")}
        multiline
        testID="task-description"
      />
      <FormTextField
        control={control}
        name="contactName"
        label={t("editor.contactName")}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("contactPhone")}
        testID="task-contact-name"
      />
      <FormTextField
        control={control}
        name="contactPhone"
        label={t("editor.contactPhone")}
        inputMode="tel"
        autoComplete="off"
        testID="task-contact-phone"
      />
    </>
  );
}
