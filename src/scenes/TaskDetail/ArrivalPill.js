import { MAX_ON_SITE_DISTANCE_M } from "@crewline/functions/domain/tasks/assessArrival";
import { useTranslation } from "react-i18next";

import Pill from "~/components/Pill";
import { useFormatters } from "~/lib/format";

/** The distance to the pin that an `in_progress` entry stored. */
export default function ArrivalPill({ entry: { distanceM, isMocked } }) {
  const { t } = useTranslation();
  const { formatDistanceKm } = useFormatters();

  if (isMocked) {
    return (
      <Pill
        tone="warning"
        icon="alert"
        label={t("taskDetail.arrival.mocked")}
      />
    );
  }
  return distanceM <= MAX_ON_SITE_DISTANCE_M ? (
    <Pill
      tone="success"
      icon="map-marker-check"
      label={t("taskDetail.arrival.onSite", { distanceM })}
    />
  ) : (
    <Pill
      tone="warning"
      icon="map-marker-alert"
      label={t("taskDetail.arrival.offSite", {
        distance: formatDistanceKm(distanceM),
      })}
    />
  );
}
