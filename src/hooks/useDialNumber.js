import { useTranslation } from "react-i18next";

import { useToast } from "~/components/FeedbackProvider";

import useAdapters from "./useAdapters";

/** Returns `dialNumber(phone)`, which opens the dialler or says that the device has none. */
export default function useDialNumber() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const showToast = useToast();

  return async function dialNumber(phone) {
    if (!(await links.dialNumber(phone))) {
      showToast(t("common.noDialler", { phone }));
    }
  };
}
