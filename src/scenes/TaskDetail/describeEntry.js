import { ASSIGNEE_EVENTS } from "@crewline/functions/domain/tasks/history";

import { TASK_STATUS_APPEARANCE } from "~/components/statusAppearance";

const COORDINATE_DIGIT_COUNT = 5;

function listChangedFields(entry, t) {
  const names = (entry.changedFields ?? []).map((name) =>
    t(`taskDetail.history.field.${name}`),
  );
  return [...new Set(names)].join(", ");
}

function describeScan({ nfcMatch }, t) {
  return nfcMatch === false
    ? {
        icon: "alert",
        tone: "warning",
        title: t("taskDetail.history.wrongTag"),
      }
    : { icon: "nfc", tone: "success", title: t("taskDetail.history.nfc") };
}

function describeAssignment({ event, assigneeName }, t) {
  return {
    icon: event === "created" ? "plus" : "account-arrow-right",
    tone: "neutral",
    title: t(`taskDetail.history.${event}`, {
      context: assigneeName ? undefined : "unassigned",
      name: assigneeName,
    }),
  };
}

const DESCRIBERS_BY_EVENT = {
  status: ({ toStatus }, t) => ({
    ...TASK_STATUS_APPEARANCE[toStatus],
    title: t(`common.taskStatus.${toStatus}`),
  }),
  nfc: describeScan,
  form: (entry, t) => ({
    icon: "clipboard-check-outline",
    tone: "success",
    title: t("taskDetail.history.form"),
  }),
  note: ({ problemKind }, t) => ({
    icon: "flag",
    tone: "danger",
    title: t("taskDetail.history.problem", {
      kind: t(`taskDetail.problem.kind.${problemKind ?? "other"}`),
    }),
  }),
  created: describeAssignment,
  reassigned: describeAssignment,
  edited: (entry, t) => ({
    icon: "pencil",
    tone: "neutral",
    title: t("taskDetail.history.edited", {
      fields: listChangedFields(entry, t),
    }),
  }),
  waived: (entry, t) => ({
    icon: "nfc-variant-off",
    tone: "neutral",
    title: t("taskDetail.scan.waived.title"),
  }),
};

function describeFix(entry, t, isOwn) {
  if (entry.lat === null) {
    return t("taskDetail.history.noFix");
  }
  return t(`taskDetail.history.${isOwn ? "ownFix" : "fix"}`, {
    context: entry.accuracyM === null ? undefined : "accuracy",
    latitude: entry.lat.toFixed(COORDINATE_DIGIT_COUNT),
    // i18next reads an option named `lng` as the language.
    longitude: entry.lng.toFixed(COORDINATE_DIGIT_COUNT),
    accuracyM: Math.round(entry.accuracyM),
  });
}

/** A dispatcher's actions carry no position, so they get no `fix` text. The reader's own entries omit the coordinates. */
export default function describeEntry(entry, t, { isOwn = false } = {}) {
  const isFieldWork =
    ASSIGNEE_EVENTS.includes(entry.event) && entry.toStatus !== "cancelled";
  return {
    ...DESCRIBERS_BY_EVENT[entry.event](entry, t),
    fix: isFieldWork ? describeFix(entry, t, isOwn) : null,
  };
}
