import groupBy from "~/lib/groupBy";
import summarizeWorkday, {
  isWorkdayEmpty,
} from "~/lib/report/summarizeWorkday";

import { formatInstant, toMinutes } from "./formatCells";

const METRES_PER_KILOMETRE = 1000;
const METRES_PER_MILE = 1609.344;

/** Returns the summarizeWorkday totals, with `day` and `user`, of each person and day that has any. */
export function listWorkdays(
  { users, statusEntries, tracks, tasks },
  days,
  nowMs,
) {
  const entriesByUserId = groupBy(statusEntries, ({ userId }) => userId);
  const tracksByUserId = groupBy(tracks, ({ userId }) => userId);
  const tasksByUserId = groupBy(tasks, ({ assigneeId }) => assigneeId);

  return [...users]
    .sort((a, b) => a.name.localeCompare(b.name))
    .flatMap((user) => {
      const records = {
        statusEntries: entriesByUserId.get(user.id) ?? [],
        tracks: tracksByUserId.get(user.id) ?? [],
        tasks: tasksByUserId.get(user.id) ?? [],
      };
      return days.map((day) => ({
        day,
        user,
        ...summarizeWorkday(records, day, nowMs),
      }));
    })
    .filter((workday) => !isWorkdayEmpty(workday));
}

/** Returns a header and one row per workday, with a column for each status that was used. */
export default function buildTimesheet(workdays, t) {
  const statusNames = new Set(
    workdays.flatMap(({ statuses }) =>
      statuses.totals.map(({ status }) => status),
    ),
  );
  const createColumn = (name, getCell, values) => ({
    header: t(`export.column.${name}`, values),
    getCell,
  });

  const columns = [
    createColumn("date", ({ day }) => day),
    createColumn("employee", ({ user }) => user.name),
    createColumn("email", ({ user }) => user.email),
    createColumn("shiftStart", ({ statuses }) =>
      formatInstant(statuses.segments[0]?.from),
    ),
    createColumn("shiftEnd", ({ statuses }) =>
      formatInstant(statuses.segments.at(-1)?.to),
    ),
    createColumn("onDuty", ({ statuses }) => toMinutes(statuses.durationMs)),
    ...[...statusNames].map((status) =>
      createColumn(
        "statusTime",
        (workday) => getStatusMinutes(workday, status),
        { status },
      ),
    ),
    createColumn("distanceKm", ({ distanceM }) =>
      roundToTenth(distanceM / METRES_PER_KILOMETRE),
    ),
    createColumn("distanceMi", ({ distanceM }) =>
      roundToTenth(distanceM / METRES_PER_MILE),
    ),
    createColumn("stops", ({ stopCount }) => stopCount),
    createColumn("tasksDone", ({ doneCount }) => doneCount),
    createColumn("tasks", ({ totalCount }) => totalCount),
    createColumn("note", ({ statuses }) =>
      statuses.segments.some(({ isCapped }) => isCapped)
        ? t("export.statusCapped")
        : null,
    ),
  ];
  return [
    columns.map(({ header }) => header),
    ...workdays.map((workday) =>
      columns.map(({ getCell }) => getCell(workday)),
    ),
  ];
}

/** Adds up the rounded cells, so that the totals equal a spreadsheet's sum of each column. */
export function sumWorkdays(workdays) {
  const sumBy = (getValue) =>
    workdays.reduce((sum, workday) => sum + getValue(workday), 0);
  return {
    personCount: new Set(workdays.map(({ user }) => user.id)).size,
    onDutyMinutes: sumBy(({ statuses }) => toMinutes(statuses.durationMs)),
    distanceM:
      METRES_PER_KILOMETRE *
      sumBy(({ distanceM }) => roundToTenth(distanceM / METRES_PER_KILOMETRE)),
  };
}

function getStatusMinutes({ statuses }, name) {
  return toMinutes(
    statuses.totals.find(({ status }) => status === name)?.durationMs ?? 0,
  );
}

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}
