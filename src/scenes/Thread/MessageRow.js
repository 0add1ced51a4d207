import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import useNow from "~/hooks/useNow";
import { useFormatters } from "~/lib/format";
import { createThemedStyles } from "~/theme";

import Bubble from "./Bubble";

function DaySeparator({ dayKey }) {
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const nowMs = useNow();

  return (
    <View style={styles.day}>
      <Text variant="small" weight="semiBold" color="neutral" role="heading">
        {formatDay(dayKey, nowMs)}
      </Text>
    </View>
  );
}

function UnreadSeparator() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Text variant="small" weight="semiBold" color="primary">
        {t("chat.thread.newMessages")}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

function MessageRow({ dayKey, startsUnread, isNewest, ...bubbleProps }) {
  const styles = useStyles();

  return (
    <View
      style={[
        bubbleProps.startsRun ? styles.runStart : styles.runPart,
        isNewest && styles.newest,
      ]}
    >
      {dayKey ? <DaySeparator dayKey={dayKey} /> : null}
      {startsUnread ? <UnreadSeparator /> : null}
      {/* A recycled row must not keep the player of its previous message. */}
      <Bubble key={bubbleProps.message.id} {...bubbleProps} />
    </View>
  );
}

export default memo(MessageRow);

const useStyles = createThemedStyles(({ colors, radii, spacing, tones }) => ({
  runStart: { gap: spacing.sm, paddingTop: 10 },
  runPart: { paddingTop: spacing.xs },
  newest: { paddingBottom: spacing.md },
  day: {
    alignSelf: "center",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.container,
  },
  unread: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.primary, opacity: 0.4 },
}));
