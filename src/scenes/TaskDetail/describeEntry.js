import { MAX_ON_SITE_DISTANCE_M } from "@crewline/functions/domain/tasks/assessArrival";
import { ASSIGNEE_EVENTS } from "@crewline/functions/domain/tasks/history";

import { TASK_STATUS_APPEARANCE } from "~/components/statusAppearance";
import { getDistanceM } from "~/location/track/geometry";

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

function describeFix(entry, t, { pin, formatDistanceKm }) {
  if (entry.lat === null) {
    return t("taskDetail.history.noFix");
  }
  if (!pin) {
    return t("taskDetail.history.fix", {
      context: entry.accuracyM === null ? undefined : "accuracy",
      accuracyM: Math.round(entry.accuracyM),
    });
  }
  const distanceM = getDistanceM(entry, pin);
  return distanceM <= MAX_ON_SITE_DISTANCE_M
    ? t("taskDetail.history.onSite")
    : t("taskDetail.arrival.offSite", {
        distance: formatDistanceKm(distanceM),
      });
}

/** A dispatcher's actions carry no position, so they get no `fix` text. With `options.pin`, that text is the distance from it. */
export default function describeEntry(entry, t, options = {}) {
  const isFieldWork =
    ASSIGNEE_EVENTS.includes(entry.event) && entry.toStatus !== "cancelled";
  return {
    ...DESCRIBERS_BY_EVENT[entry.event](entry, t),
    fix: isFieldWork ? describeFix(entry, t, options) : null,
  };
}
