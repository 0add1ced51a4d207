import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconCircle from "~/components/IconCircle";
import Pill from "~/components/Pill";
import SyncMark from "~/components/SyncMark";
import Text from "~/components/Text";
import useUserScope from "~/hooks/useUserScope";
import { useFormatters } from "~/lib/format";
import { toDateKey } from "~/lib/time";
import { createStyles } from "~/theme";

import ArrivalPill from "./ArrivalPill";
import describeEntry from "./describeEntry";

const ICON_SIZE = 28;

export default function HistoryEntry({ entry, nowMs, isLast }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const { getUser } = useUserScope();
  const isOwn = entry.userId === getUser().id;
  const { icon, tone, title, fix } = describeEntry(entry, t, { isOwn });
  const time =
    toDateKey(entry.at) === toDateKey(nowMs)
      ? formatTime(entry.at)
      : formatDateTime(entry.at, nowMs);
  const author = isOwn ? null : entry.userName;
  const hasArrival =
    entry.toStatus === "in_progress" && entry.distanceM !== null;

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

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: "row", gap: spacing.md },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  body: { flex: 1, gap: 2, paddingTop: 2 },
  spaced: { paddingBottom: spacing.md },
}));
