import { useTranslation } from "react-i18next";

import { MAX_OCCURRENCE_COUNT } from "~/lib/dispatch/repeat";

/** Returns `getMessage(reason)` for the reasons of `findFormErrors`. No reason gives no message. */
export default function useFieldErrorMessage() {
  const { t } = useTranslation();
  return (reason) =>
    reason
      ? t([`editor.errors.${reason}`, `errors.${reason}`], {
          maxCount: MAX_OCCURRENCE_COUNT,
        })
      : undefined;
}
