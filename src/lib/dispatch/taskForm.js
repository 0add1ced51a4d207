// The editor's values are a task's editable fields, with text as strings, `schedule`
// for the date and times, `repeat`, and `pin`: `{ lat, lng, address, isApproximate }`,
// with the address that it was set for.
import findTaskErrors from "@crewline/functions/domain/tasks/findTaskErrors";
import { DEFAULT_TASK_FIELDS } from "@crewline/functions/domain/tasks/schema";

import { hasPin } from "~/lib/tasks/dayRules";
import { toDateKey } from "~/lib/time";

import { findRepeatError, listRepeatDays } from "./repeat";
import { createDefaultSchedule, createSchedule, moveToDay } from "./schedule";

const FORM_FIELDS_BY_TASK_FIELD = {
  lat: "pin",
  scheduledDate: "schedule",
  plannedEnd: "schedule",
};

export function toFormValues(task) {
  const { lat, lng, scheduledDate, plannedStart, plannedEnd } = task;
  const address = task.address ?? "";
  return {
    title: task.title,
    description: task.description ?? "",
    subtype: task.subtype,
    address,
    pin: hasPin(task) ? { lat, lng, address } : null,
    schedule: { scheduledDate, plannedStart, plannedEnd },
    repeat: null,
    assigneeId: task.assigneeId,
    contactName: task.contactName ?? "",
    contactPhone: task.contactPhone ?? "",
    formTemplateId: task.formTemplateId,
    nfcTagId: task.nfcTagId,
  };
}

export function createNewTaskValues({ assigneeId, day, plannedStart, nowMs }) {
  return toFormValues({
    ...DEFAULT_TASK_FIELDS,
    ...(plannedStart
      ? createSchedule(plannedStart)
      : createDefaultSchedule(day ?? toDateKey(nowMs), nowMs)),
    subtype: "address",
    assigneeId: assigneeId ?? null,
  });
}

/** A copy of a past task is for today. `isAvailable(collection, id)` drops references that a new task cannot have. */
export function createDuplicateValues(task, { nowMs, isAvailable }) {
  const values = toFormValues(task);
  const todayKey = toDateKey(nowMs);
  const keepIfAvailable = (collection, id) =>
    id && isAvailable(collection, id) ? id : null;
  return {
    ...values,
    schedule:
      task.scheduledDate < todayKey
        ? moveToDay(values.schedule, todayKey)
        : values.schedule,
    assigneeId: keepIfAvailable("users", task.assigneeId),
    formTemplateId: keepIfAvailable("formTemplates", task.formTemplateId),
    nfcTagId: keepIfAvailable("nfcTags", task.nfcTagId),
  };
}

function toLocationFields({ address, pin }) {
  return { address, lat: pin?.lat ?? null, lng: pin?.lng ?? null };
}

/** A general task that already had an address, as an imported one can, keeps it. */
function selectLocation(values, initialValues) {
  if (values.subtype === "address") {
    return toLocationFields(values);
  }
  return initialValues.subtype === "general"
    ? toLocationFields(initialValues)
    : toLocationFields({ address: null, pin: null });
}

export function toTaskFields(values, initialValues) {
  const { pin, schedule, repeat, ...fields } = values;
  return { ...fields, ...schedule, ...selectLocation(values, initialValues) };
}

/** The schedule of each task that saving creates. */
export function listSchedules({ schedule, repeat }) {
  return repeat
    ? listRepeatDays(schedule.scheduledDate, repeat).map((day) =>
        moveToDay(schedule, day),
      )
    : [schedule];
}

/** True when the address was edited after the pin was set, so the pin may be the previous address's. */
export function isPinUnconfirmed({ subtype, address, pin }) {
  const pinAddress = pin?.address.trim();
  return (
    subtype === "address" &&
    Boolean(pinAddress) &&
    pinAddress !== address.trim()
  );
}

/** Returns `{ [form field]: reason }`, which is empty for valid `values`. */
export function findFormErrors(values, initialValues) {
  const { schedule, repeat } = values;
  const taskErrors = findTaskErrors(toTaskFields(values, initialValues));
  const entries = [
    ["pin", isPinUnconfirmed(values) && "pinUnconfirmed"],
    ["repeat", repeat && findRepeatError(schedule.scheduledDate, repeat)],
    ...Object.entries(taskErrors).map(([name, reason]) => [
      FORM_FIELDS_BY_TASK_FIELD[name] ?? name,
      reason,
    ]),
  ];
  return Object.fromEntries(entries.filter(([, reason]) => reason));
}
