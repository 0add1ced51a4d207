import createDateFormatters from "./createDateFormatters";
import createDurationFormatters from "./createDurationFormatters";
import createNumberFormatters from "./createNumberFormatters";

const MONDAY = 2;

/** `uses24hourClock` and `firstWeekday` are expo-localization's values, which can be null. */
export default function createFormatters({
  languageTag,
  uses24hourClock,
  firstWeekday,
  t,
}) {
  const locale = {
    languageTag,
    uses24hourClock:
      uses24hourClock ??
      !new Intl.DateTimeFormat(languageTag, {
        hour: "numeric",
      }).resolvedOptions().hour12,
    firstWeekday: firstWeekday ?? MONDAY,
  };

  return {
    locale,
    compareText: new Intl.Collator(languageTag, { numeric: true }).compare,
    ...createDateFormatters(locale, t),
    ...createDurationFormatters(t),
    ...createNumberFormatters(locale, t),
  };
}
