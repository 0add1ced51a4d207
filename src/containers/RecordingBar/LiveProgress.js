import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useLiveTrack from "~/hooks/useLiveTrack";
import { useFormatters } from "~/lib/format";
import { useIsNarrow } from "~/theme";
import { SECOND_MS } from "~/lib/time";

export default function LiveProgress({ recording, style }) {
  const { t } = useTranslation();
  const { formatDistanceKm, formatElapsed } = useFormatters();
  const isNarrow = useIsNarrow();
  const { durationS, distanceM, stopCount } = useLiveTrack(recording);

  return (
    <>
      <Icon
        name="record-circle"
        size={16}
        color="danger"
        accessibilityLabel={t("tracks.phase.recording")}
      />
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[style, { fontVariant: ["tabular-nums"] }]}
      >
        <Text variant="label" color="text" maxFontSizeMultiplier={1.4}>
          {formatElapsed(durationS * SECOND_MS)}
        </Text>
        {` · ${formatDistanceKm(distanceM)}`}
        {isNarrow ? null : ` · ${t("tracks.stopCount", { count: stopCount })}`}
      </Text>
    </>
  );
}
