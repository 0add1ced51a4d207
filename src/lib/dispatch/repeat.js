// A repeat is `{ weekdays, untilDay }`, with ISO weekdays from 1 (Monday) to 7.
import { MAX_TASKS_PER_CALL } from "@crewline/functions/domain/tasks/schema";

import { addDays, getIsoWeekday } from "~/lib/time";

const DEFAULT_DAY_COUNT = 28;

export const MAX_OCCURRENCE_COUNT = MAX_TASKS_PER_CALL;

export function createDefaultRepeat(firstDay) {
  return {
    weekdays: [getIsoWeekday(firstDay)],
    untilDay: addDays(firstDay, DEFAULT_DAY_COUNT),
  };
}

/** Both ends are included. Stops at one more than MAX_OCCURRENCE_COUNT, however late `untilDay` is. */
export function listRepeatDays(firstDay, { weekdays, untilDay }) {
  const days = [];
  let day = firstDay;
  while (
    weekdays.length > 0 &&
    day <= untilDay &&
    days.length <= MAX_OCCURRENCE_COUNT
  ) {
    if (weekdays.includes(getIsoWeekday(day))) {
      days.push(day);
    }
    day = addDays(day, 1);
  }
  return days;
}

export function findRepeatError(firstDay, repeat) {
  if (repeat.weekdays.length === 0) {
    return "weekdayRequired";
  }
  const occurrenceCount = listRepeatDays(firstDay, repeat).length;
  if (occurrenceCount === 0) {
    return "noOccurrences";
  }
  return occurrenceCount > MAX_OCCURRENCE_COUNT ? "tooManyOccurrences" : null;
}
