import { useTranslation } from "react-i18next";

import StatRow from "~/components/StatRow";
import { useFormatters } from "~/lib/format";
import { SECOND_MS } from "~/lib/time";

export default function TrackStats({ track, hasSeconds = false, testID }) {
  const { t } = useTranslation();
  const { formatDistanceKm, formatDuration, formatElapsed, formatNumber } =
    useFormatters();
  const formatTime = hasSeconds ? formatElapsed : formatDuration;

  return (
    <StatRow
      testID={testID}
      stats={[
        {
          label: t("tracks.stats.distance"),
          value: formatDistanceKm(track.distanceM),
        },
        {
          label: t("tracks.stats.time"),
          value: formatTime(track.durationS * SECOND_MS),
        },
        {
          label: t("tracks.stats.stops"),
          value: formatNumber(track.stopCount),
        },
      ]}
    />
  );
}
