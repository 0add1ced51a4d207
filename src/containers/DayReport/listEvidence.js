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
  { tag, arrival, stopMs, form },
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
    stopMs > 0 && {
      icon: "map-clock-outline",
      tone: "success",
      label: t("report.stop", { duration: formatDuration(stopMs) }),
    },
    form && {
      icon: "clipboard-text-outline",
      tone: form === "submitted" ? "success" : "neutral",
      label: t(`report.form.${form}`),
    },
  ].filter(Boolean);
}
