import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useActions from "~/hooks/useActions";
import useIsOffline from "~/hooks/useIsOffline";
import useRunAction from "~/hooks/useRunAction";
import { getMessageTime } from "~/lib/chat/buildMessageRows";
import { useFormatters } from "~/lib/format";
import { createThemedStyles } from "~/theme";

const APPEARANCE_BY_STATE = {
  pending: { name: "clock-outline", color: "secondary" },
  failed: { name: "alert-circle", color: "danger" },
  sent: { name: "check", color: "secondary" },
  read: { name: "check-all", color: "primary" },
};

// An ordinary send ends sooner, so Retry does not flash on every message.
const RETRY_OFFER_DELAY_MS = 2000;
const RETRY_HIT_SLOP = 16;

function RetryButton({ message, hasFailed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const runAction = useRunAction();
  const { retryMessages } = useActions("chat");
  const isOffline = useIsOffline();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), RETRY_OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!hasFailed && !isOffline && !isSlow) return null;

  return (
    <Touchable
      hitSlop={RETRY_HIT_SLOP}
      onPress={() => runAction(() => retryMessages(message))}
      style={styles.retry}
    >
      <Text variant="label" color="primary">
        {t("common.retry")}
      </Text>
    </Touchable>
  );
}

/** The time, and for an outgoing message how far it has got. */
export default function MessageStatus({ message, deliveryState, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const hasFailed = deliveryState === "failed";

  return (
    <View style={styles.line}>
      <Text
        variant="small"
        accessibilityHint={t("chat.message.options")}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onSelect}
      >
        {formatTime(getMessageTime(message))}
      </Text>
      {deliveryState ? (
        <Icon
          {...APPEARANCE_BY_STATE[deliveryState]}
          size={15}
          accessibilityLabel={t(`chat.message.state.${deliveryState}`)}
        />
      ) : null}
      {hasFailed ? (
        <Text variant="small" weight="semiBold" color="danger">
          {t("chat.message.state.failed")}
        </Text>
      ) : null}
      {message.syncState ? (
        <RetryButton message={message} hasFailed={hasFailed} />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.xs,
  },
  retry: { paddingHorizontal: 2, borderRadius: radii.sm },
}));
