import findTaskErrors from "@crewline/functions/domain/tasks/findTaskErrors";
import { useRef, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import FieldError from "~/components/FieldError";
import SwitchRow from "~/components/SwitchRow";
import Text from "~/components/Text";
import useAdapters from "~/hooks/useAdapters";
import {
  createDefaultSchedule,
  getEndDay,
  moveToDay,
  setEndDay,
  setEndTime,
  setStartTime,
} from "~/lib/dispatch/schedule";
import { useFormatters } from "~/lib/format";
import { hasTimeWindow } from "~/lib/tasks/dayRules";
import { addDays, toTimeKey } from "~/lib/time";
import { createThemedStyles } from "~/theme";

import DateField from "./DateField";
import TimeField from "./TimeField";
import useFieldErrorMessage from "./useFieldErrorMessage";

export default function ScheduleSection({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useAdapters();
  const { formatDuration } = useFormatters();
  const getMessage = useFieldErrorMessage();
  const { value: schedule, onChange } = useController({
    control,
    name: "schedule",
  }).field;
  const lastTimedScheduleRef = useRef(null);
  const [isEndDayRequested, setIsEndDayRequested] = useState(false);

  const { scheduledDate, plannedStart, plannedEnd } = schedule;
  const isTimed = plannedStart !== null || plannedEnd !== null;
  const endDay = getEndDay(schedule);
  const hasEndDay = isEndDayRequested || endDay !== scheduledDate;
  // Shown as soon as it is picked, without waiting for Save.
  const errors = findTaskErrors(schedule);

  function setIsUntimed(isUntimed) {
    if (isUntimed) {
      lastTimedScheduleRef.current = schedule;
      onChange({ scheduledDate, plannedStart: null, plannedEnd: null });
    } else if (lastTimedScheduleRef.current) {
      onChange(moveToDay(lastTimedScheduleRef.current, scheduledDate));
    } else {
      onChange(createDefaultSchedule(scheduledDate, clock.getNow()));
    }
  }

  function endOnNextDay() {
    setIsEndDayRequested(true);
    onChange(setEndDay(schedule, addDays(scheduledDate, 1)));
  }

  return (
    <>
      <DateField
        label={t("editor.schedule.date")}
        value={scheduledDate}
        error={getMessage(errors.scheduledDate)}
        onChange={(day) => onChange(moveToDay(schedule, day))}
        testID="task-date"
      />
      {isTimed ? (
        <View style={styles.times}>
          <TimeField
            label={t("editor.schedule.start")}
            value={plannedStart}
            onChange={(timeKey) => onChange(setStartTime(schedule, timeKey))}
            testID="task-start"
          />
          <TimeField
            label={t("editor.schedule.end")}
            minTimeKey={
              hasEndDay || plannedStart === null
                ? undefined
                : toTimeKey(plannedStart)
            }
            value={plannedEnd}
            onChange={(timeKey) => onChange(setEndTime(schedule, timeKey))}
            testID="task-end"
          />
        </View>
      ) : null}
      {isTimed && hasEndDay ? (
        <DateField
          label={t("editor.schedule.endDate")}
          value={endDay}
          minDate={scheduledDate}
          onChange={(day) => onChange(setEndDay(schedule, day))}
          testID="task-end-date"
        />
      ) : null}
      {hasTimeWindow(schedule) ? (
        <View style={styles.summary}>
          {errors.plannedEnd ? (
            <FieldError message={getMessage(errors.plannedEnd)} />
          ) : (
            <Text variant="caption">
              {t("editor.schedule.duration", {
                duration: formatDuration(plannedEnd - plannedStart),
              })}
            </Text>
          )}
          {hasEndDay ? null : (
            <Button
              variant="text"
              isCompact
              label={t("editor.schedule.addEndDate")}
              onPress={endOnNextDay}
              style={styles.endDayButton}
              testID="add-end-date"
            />
          )}
        </View>
      ) : null}
      <SwitchRow
        title={t("editor.schedule.anyTime")}
        value={!isTimed}
        onValueChange={setIsUntimed}
        testID="task-untimed"
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  times: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  endDayButton: { marginVertical: -spacing.sm, marginHorizontal: -spacing.sm },
}));
