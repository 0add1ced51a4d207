import { useTranslation } from "react-i18next";
import { TimePickerModal } from "react-native-paper-dates";

import usePickerLocale from "~/components/usePickerLocale";

const DEFAULT_TIME = "09:00";

/** `value` and the argument of `onConfirm` are "HH:mm". */
export default function TimePickerDialog({
  isOpen,
  onClose,
  value,
  onConfirm,
  title,
}) {
  const { t } = useTranslation();
  const { languageTag, uses24hourClock } = usePickerLocale();
  if (!isOpen) return null;

  const [hours, minutes] = (value || DEFAULT_TIME).split(":").map(Number);

  function handleConfirm(time) {
    onClose();
    // The picker's keyboard input accepts 24 for midnight.
    onConfirm(
      [time.hours % 24, time.minutes]
        .map((part) => String(part).padStart(2, "0"))
        .join(":"),
    );
  }

  return (
    <TimePickerModal
      visible
      animationType="fade"
      locale={languageTag}
      use24HourClock={uses24hourClock}
      hours={hours}
      minutes={minutes}
      label={title ?? t("common.chooseTime")}
      cancelLabel={t("common.cancel")}
      confirmLabel={t("common.ok")}
      onDismiss={onClose}
      onConfirm={handleConfirm}
    />
  );
}
