import moment from "moment";

import { addDays, getWeekDateKeys, toDateKey } from "~/lib/time";

export const MAX_DAY_COUNT = 31;

function getWeek(day, firstWeekday) {
  const days = getWeekDateKeys(day, firstWeekday);
  return { fromDay: days[0], toDay: days.at(-1) };
}

function getMonth(day) {
  return {
    fromDay: toDateKey(moment(day).startOf("month")),
    toDay: toDateKey(moment(day).endOf("month")),
  };
}

/** Returns `{ fromDay, toDay }` by preset name. */
export function getPresets(todayKey, firstWeekday) {
  const yesterdayKey = addDays(todayKey, -1);
  const thisWeek = getWeek(todayKey, firstWeekday);
  const thisMonth = getMonth(todayKey);
  return {
    today: { fromDay: todayKey, toDay: todayKey },
    yesterday: { fromDay: yesterdayKey, toDay: yesterdayKey },
    thisWeek,
    lastWeek: getWeek(addDays(thisWeek.fromDay, -1), firstWeekday),
    thisMonth,
    lastMonth: getMonth(addDays(thisMonth.fromDay, -1)),
  };
}

/** Sets one end of `period`, and moves the other end along if the two would cross. */
export function setPeriodEnd(period, endName, day) {
  const changedPeriod = { ...period, [endName]: day };
  return changedPeriod.fromDay <= changedPeriod.toDay
    ? changedPeriod
    : { fromDay: day, toDay: day };
}
