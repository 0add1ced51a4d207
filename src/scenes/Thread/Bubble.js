import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { getMessageTime } from "~/lib/chat/buildMessageRows";
import { createThemedStyles } from "~/theme";

import MessageAttachments from "./MessageAttachments";
import MessageStatus from "./MessageStatus";
import MessageText from "./MessageText";

function Heading({ senderName, isUrgent }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!isUrgent) {
    return (
      <Text variant="label" color="violet" numberOfLines={1}>
        {senderName}
      </Text>
    );
  }
  return (
    <View style={styles.urgentHeading}>
      <Icon name="alert" size={15} color="danger" />
      <Text variant="label" color="danger" style={styles.shrinking}>
        {senderName
          ? t("chat.urgentFrom", { name: senderName })
          : t("chat.urgent")}
      </Text>
    </View>
  );
}

export default function Bubble({
  message,
  isIncoming,
  isOwn,
  isUrgent,
  deliveryState,
  startsRun,
  onSelect,
}) {
  const styles = useStyles();
  const { id, senderName, text, attachments } = message;
  const selectMessage = () => onSelect(id);

  return (
    // Not one accessible element, so that a screen reader reaches the links and players inside.
    <Pressable
      accessible={false}
      onPress={selectMessage}
      onLongPress={selectMessage}
      style={({ pressed }) => [
        styles.bubble,
        isIncoming ? styles.incoming : styles.outgoing,
        attachments.length > 0 && styles.withAttachments,
        isUrgent && styles.urgent,
        pressed && styles.pressed,
      ]}
      testID={`message-${id}`}
    >
      {isUrgent || (startsRun && !isOwn) ? (
        <Heading senderName={isOwn ? null : senderName} isUrgent={isUrgent} />
      ) : null}
      {attachments.length > 0 ? (
        <MessageAttachments
          attachments={attachments}
          sentAt={getMessageTime(message)}
        />
      ) : null}
      {text ? <MessageText text={text} /> : null}
      <MessageStatus
        message={message}
        deliveryState={deliveryState}
        onSelect={selectMessage}
      />
    </Pressable>
  );
}

const TAIL_RADIUS = 4;

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bubble: {
    maxWidth: "84%",
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: 16,
  },
  incoming: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  outgoing: {
    alignSelf: "flex-end",
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.ownMessage,
    backgroundColor: colors.ownMessage,
  },
  withAttachments: { width: 268 },
  urgent: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  pressed: { opacity: 0.8 },
  urgentHeading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  shrinking: { flexShrink: 1 },
}));
