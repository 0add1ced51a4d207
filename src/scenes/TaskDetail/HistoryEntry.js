import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconCircle from "~/components/IconCircle";
import Pill from "~/components/Pill";
import SyncMark from "~/components/SyncMark";
import Text from "~/components/Text";
import useUserScope from "~/hooks/useUserScope";
import { useFormatters } from "~/lib/format";
import { hasPin } from "~/lib/tasks/dayRules";
import { createThemedStyles } from "~/theme";

import ArrivalPill from "./ArrivalPill";
import describeEntry from "./describeEntry";

const ICON_SIZE = 28;

export default function HistoryEntry({ task, entry, nowMs, isLast }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistanceKm, formatRecentTime } = useFormatters();
  const { getUser } = useUserScope();
  const hasArrival =
    entry.toStatus === "in_progress" && entry.distanceM !== null;
  // ArrivalPill shows the distance that the entry stored.
  const pin = hasPin(task) && !hasArrival ? task : null;
  const { icon, tone, title, fix } = describeEntry(entry, t, {
    pin,
    formatDistanceKm,
  });
  const time = formatRecentTime(entry.at, nowMs);
  const author = entry.userId === getUser().id ? null : entry.userName;

  return (
    <View accessible style={styles.row} testID="history-entry">
      <View style={styles.rail}>
        <IconCircle icon={icon} tone={tone} size={ICON_SIZE} />
        {isLast ? null : <View style={styles.line} />}
      </View>
      <View style={[styles.body, !isLast && styles.spaced]}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">
          {[time, author, fix].filter(Boolean).join(" · ")}
        </Text>
        {entry.note ? <Text selectable>{entry.note}</Text> : null}
        {hasArrival ? <ArrivalPill entry={entry} /> : null}
        {entry.isLate ? (
          <Pill tone="warning" label={t("taskDetail.history.late")} />
        ) : null}
      </View>
      <SyncMark syncState={entry.syncState} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: "row", gap: spacing.md },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  body: { flex: 1, gap: 2, paddingTop: 2 },
  spaced: { paddingBottom: spacing.md },
}));
