import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";
import { createThemedStyles } from "~/theme";

export default function LastSeen({ member, nowMs }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge } = useFormatters();
  const { lastSeenAt, isRecording } = member;

  return (
    <View style={styles.row}>
      <Text variant="caption" style={styles.text}>
        {lastSeenAt
          ? t("board.member.seen", { age: formatAge(lastSeenAt, nowMs) })
          : t("board.member.neverSeen")}
      </Text>
      {isRecording ? (
        <Icon
          name="map-marker-path"
          size={14}
          color="primary"
          accessibilityLabel={t("board.member.recording")}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
}));
