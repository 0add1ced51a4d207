import { hasPin } from "~/lib/tasks/dayRules";

const TONES_BY_TAG_RESULT = {
  matched: "success",
  wrong: "danger",
  waived: "neutral",
  missing: "neutral",
};
const TONES_BY_VERDICT = {
  onSite: "success",
  offSite: "warning",
  mocked: "warning",
  noFix: "neutral",
};

/** Returns a pill for each kind of evidence that applies to a started task: tag, location, stop and form. */
export default function listEvidence(
  { task, tag, arrival, stopMs, form },
  t,
  { formatDistanceKm, formatDuration },
) {
  return [
    tag && {
      icon: "nfc-variant",
      tone: TONES_BY_TAG_RESULT[tag],
      label: t(`report.tag.${tag}`),
    },
    arrival && {
      icon: "map-marker-radius-outline",
      tone: TONES_BY_VERDICT[arrival.verdict],
      label: t(`report.arrival.${arrival.verdict}`, {
        distance: formatDistanceKm(arrival.distanceM),
      }),
    },
    hasPin(task) && {
      icon: "map-clock-outline",
      tone: stopMs > 0 ? "success" : "neutral",
      label:
        stopMs > 0
          ? t("report.stop.matched", { duration: formatDuration(stopMs) })
          : t("report.stop.missing"),
    },
    form && {
      icon: "clipboard-text-outline",
      tone: form === "submitted" ? "success" : "neutral",
      label: t(`report.form.${form}`),
    },
  ].filter(Boolean);
}
