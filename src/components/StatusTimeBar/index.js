import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import { getWorkKindAppearance } from "~/components/statusAppearance";
import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";
import { HOUR_MS, MINUTE_MS } from "~/lib/time";
import { MAX_STATUS_DURATION_MS } from "~/lib/workStatus/summarizeStatuses";
import { createThemedStyles, useTheme } from "~/theme";

function formatHoursAndMinutes(durationMs) {
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return `${Math.floor(durationMs / HOUR_MS)}:${String(minutes).padStart(2, "0")}`;
}

/** The sequence of statuses and the time in each. `summary` is a result of `summarizeStatuses`. */
export default function StatusTimeBar({ summary, testID }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const { formatDuration } = useFormatters();
  const { segments, totals } = summary;
  const cappedSegment = segments.find(({ isCapped }) => isCapped);

  return (
    <View style={styles.frame} testID={testID}>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ kind, from, to }, index) => {
          const gapMs = index > 0 ? from - segments[index - 1].to : 0;
          const { tone } = getWorkKindAppearance(kind);
          return (
            <Fragment key={from}>
              {gapMs > 0 ? (
                <View style={[styles.segment, { flexGrow: gapMs }]} />
              ) : null}
              <View
                style={[
                  styles.segment,
                  { flexGrow: to - from, backgroundColor: tones[tone].text },
                ]}
              />
            </Fragment>
          );
        })}
      </View>
      <View style={styles.totals}>
        {totals.map(({ status, kind, durationMs }) => {
          const { icon, tone } = getWorkKindAppearance(kind);
          return (
            <View
              key={status}
              accessible
              aria-label={`${status}: ${formatDuration(durationMs)}`}
              style={styles.total}
            >
              <Text variant="headline" maxFontSizeMultiplier={1.5}>
                {formatHoursAndMinutes(durationMs)}
              </Text>
              <View style={styles.name}>
                <Icon name={icon} size={14} color={tone} />
                <Text variant="small" numberOfLines={2} style={styles.label}>
                  {status}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
      {cappedSegment ? (
        <Text variant="caption">
          {t("status.capped", {
            status: cappedSegment.status,
            duration: formatDuration(MAX_STATUS_DURATION_MS),
          })}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: { gap: spacing.sm },
  bar: { flexDirection: "row", gap: 2, height: 14, overflow: "hidden" },
  segment: {
    flexBasis: 0,
    minWidth: 2,
    borderRadius: 4,
    backgroundColor: colors.divider,
  },
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  total: { minWidth: "28%", maxWidth: "100%" },
  name: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { flexShrink: 1 },
}));
