import { useTranslation } from "react-i18next";

import FormTextField from "~/components/FormTextField";
import {
  NAME_INPUT_PROPS,
  PHONE_INPUT_PROPS,
} from "~/components/FormTextField/inputProps";

/** The `name` and `phone` fields of a user's form. */
export default function ContactFields({ control }) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        label={t("admin.users.name")}
        invalidMessage={t("admin.users.missingName")}
        testID="user-name"
      />
      <FormTextField
        {...PHONE_INPUT_PROPS}
        control={control}
        name="phone"
        label={t("admin.users.phone")}
        testID="user-phone"
      />
    </>
  );
}
