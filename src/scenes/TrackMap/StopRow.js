import { useTranslation } from "react-i18next";

import IconCircle from "~/components/IconCircle";
import ListRow from "~/components/ListRow";
import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";

export default function StopRow({ stop, isSelected, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDuration, formatTime, formatTimeRange } = useFormatters();
  const { number, task, from, to, isOpen } = stop;

  return (
    <ListRow
      leading={
        <IconCircle
          label={String(number)}
          tone={isOpen ? "violet" : "primary"}
          isSolid={isSelected}
        />
      }
      title={task?.title ?? t("tracks.map.stop")}
      subtitle={
        isOpen
          ? t("tracks.since", { time: formatTime(from) })
          : formatTimeRange(from, to)
      }
      trailing={
        <Text variant="label" color="text">
          {formatDuration(to - from)}
        </Text>
      }
      testID={`stop-row-${number}`}
      {...rowProps}
    />
  );
}
