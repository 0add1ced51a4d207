import { createContext, useContext, useMemo } from "react";
import { useTranslation } from "react-i18next";

import createFormatters from "./createFormatters";

const FormattersContext = createContext(null);

export default function FormattersProvider({ locale, children }) {
  const { t } = useTranslation();
  const { languageTag, uses24hourClock, firstWeekday } = locale;
  const formatters = useMemo(
    () => createFormatters({ languageTag, uses24hourClock, firstWeekday, t }),
    [languageTag, uses24hourClock, firstWeekday, t],
  );

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function useFormatters() {
  return useContext(FormattersContext);
}
