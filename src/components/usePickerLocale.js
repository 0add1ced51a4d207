import { useMemo } from "react";
import { en, registerTranslation } from "react-native-paper-dates";

import { useFormatters } from "~/lib/format";

/** Returns the phone's locale, registered with react-native-paper-dates, which needs labels for each language tag. */
export default function usePickerLocale() {
  const { locale } = useFormatters();

  return useMemo(() => {
    registerTranslation(locale.languageTag, en);
    return locale;
  }, [locale]);
}
