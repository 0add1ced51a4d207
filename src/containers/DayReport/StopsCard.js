import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import IconCircle from "~/components/IconCircle";
import ListRow from "~/components/ListRow";
import { useFormatters } from "~/lib/format";

export default function StopsCard({ stops, onPressStop }) {
  const { t } = useTranslation();
  const { formatDuration, formatTimeRange } = useFormatters();

  return (
    <Card title={t("report.stops")} testID="report-stops">
      {stops.map((stop, index) => (
        <ListRow
          key={stop.from}
          leading={
            <IconCircle
              label={String(index + 1)}
              tone={stop.task ? "primary" : "neutral"}
            />
          }
          title={
            stop.tasks.map(({ title }) => title).join(", ") ||
            t("report.unmatchedStop")
          }
          subtitle={formatTimeRange(stop.from, stop.to)}
          trailing={formatDuration(stop.to - stop.from)}
          onPress={() => onPressStop(stop)}
        />
      ))}
    </Card>
  );
}
