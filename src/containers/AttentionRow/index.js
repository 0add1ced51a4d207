import { useTranslation } from "react-i18next";

import ListRow from "~/components/ListRow";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import useAttentionText from "~/hooks/useAttentionText";

const ICONS_BY_KIND = {
  late: "clock-alert-outline",
  problem: "alert-circle-outline",
  wrongTag: "flag",
  offSiteStart: "map-marker-alert-outline",
  lateWork: "sync-alert",
  noPosition: "crosshairs-off",
};

export default function AttentionRow({ item, nowMs, onPress }) {
  const { t } = useTranslation();
  const { title, summary } = useAttentionText(item, nowMs);
  const isReviewed = Boolean(item.flag?.reviewedAt);

  return (
    <ListRow
      icon={ICONS_BY_KIND[item.kind]}
      tone={isReviewed ? "neutral" : "danger"}
      title={title}
      subtitle={
        <Text variant="caption" numberOfLines={2}>
          {summary}
        </Text>
      }
      trailing={
        isReviewed ? (
          <Pill icon="check" label={t("board.attention.reviewed")} />
        ) : null
      }
      onPress={() => onPress(item)}
      testID={`attention-${item.kind}`}
    />
  );
}
