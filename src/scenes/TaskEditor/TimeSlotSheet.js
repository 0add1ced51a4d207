import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Chip from "~/components/Chip";
import Sheet from "~/components/Sheet";
import { useFormatters } from "~/lib/format";
import { combineDateAndTime, MINUTE_MS, toTimeKey } from "~/lib/time";
import { createThemedStyles, useIsLargeText } from "~/theme";

// Any day without a clock change serves for formatting times of day.
const REFERENCE_DAY = "2027-01-11";
const FIRST_TIME_KEY = "06:00";
const SLOT_COUNT = 32;
const SLOT_MS = 30 * MINUTE_MS;

function listSlots(minTimeKey) {
  const firstMs = combineDateAndTime(REFERENCE_DAY, FIRST_TIME_KEY);
  return Array.from({ length: SLOT_COUNT }, (_, index) => {
    const timeMs = firstMs + index * SLOT_MS;
    return { timeMs, timeKey: toTimeKey(timeMs) };
  }).filter(({ timeKey }) => timeKey > minTimeKey);
}

/** The half hours of a working day after `minTimeKey`, one tap each. Mount it to open it. */
export default function TimeSlotSheet({
  title,
  value,
  minTimeKey = "",
  onConfirm,
  onChooseOther,
  onClose,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatTime } = useFormatters();

  function chooseSlot(timeKey) {
    onClose();
    onConfirm(timeKey);
  }

  return (
    <Sheet isOpen title={title} onClose={onClose} testID="time-slots">
      <View role="radiogroup" style={styles.grid}>
        {listSlots(minTimeKey).map(({ timeMs, timeKey }) => (
          <View
            key={timeKey}
            style={[styles.cell, isLargeText && styles.wideCell]}
          >
            <Chip
              role="radio"
              label={formatTime(timeMs)}
              isSelected={timeKey === value}
              onPress={() => chooseSlot(timeKey)}
              style={styles.slot}
              testID={`time-slot-${timeKey}`}
            />
          </View>
        ))}
      </View>
      <Button
        variant="tonal"
        icon="clock-edit-outline"
        label={t("editor.schedule.otherTime")}
        onPress={onChooseOther}
        testID="other-time"
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(() => ({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -2 },
  cell: { minWidth: "25%", paddingHorizontal: 2, paddingVertical: 6 },
  wideCell: { minWidth: "50%" },
  slot: { paddingHorizontal: 2 },
}));
