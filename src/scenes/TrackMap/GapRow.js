import { useTranslation } from "react-i18next";

import ListRow from "~/components/ListRow";
import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";

export default function GapRow({ gap: { from, to } }) {
  const { t } = useTranslation();
  const { formatDuration, formatTimeRange } = useFormatters();

  return (
    <ListRow
      icon="dots-horizontal"
      tone="neutral"
      title={t("tracks.map.gap")}
      subtitle={formatTimeRange(from, to)}
      trailing={<Text variant="label">{formatDuration(to - from)}</Text>}
      testID="gap-row"
    />
  );
}
