import { useCallback } from "react";
import { useTranslation } from "react-i18next";

/** Returns `getErrorMessage(error)`, the sentence for the error's `reason`. */
export default function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback(
    (error) =>
      t([`errors.${error.reason}`, "errors.unexpected"], { ...error.values }),
    [t],
  );
}
