import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Avatar from "~/components/Avatar";
import Badge from "~/components/Badge";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import IconCircle from "~/components/IconCircle";
import Pill from "~/components/Pill";
import SyncMark from "~/components/SyncMark";
import Text from "~/components/Text";
import useCurrentUser from "~/hooks/useCurrentUser";
import useUserStore from "~/hooks/useUserStore";
import { useFormatters } from "~/lib/format";
import { toDateKey } from "~/lib/time";
import { createThemedStyles, useIsLargeText } from "~/theme";

const AVATAR_SIZE = 44;

function describeMessage({ lastMessage, employeeId }, userId, t) {
  if (!lastMessage) {
    return t("chat.inbox.start");
  }
  const { senderId, senderName, attachmentKind } = lastMessage;
  const text = lastMessage.text || t(`chat.attachmentKind.${attachmentKind}`);
  if (senderId === userId) {
    return t("chat.inbox.ownPreview", { text });
  }
  return senderId === employeeId
    ? text
    : t("chat.inbox.namedPreview", { name: senderName, text });
}

function describeDraft(draft, t) {
  const kind = draft?.files[0]?.kind;
  const text = draft?.text.trim() || (kind && t(`chat.attachmentKind.${kind}`));
  return text ? t("chat.inbox.draft", { text }) : null;
}

export default function ThreadRow({ row, nowMs, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay, formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const userId = useCurrentUser().id;
  const draft = useUserStore("chat", (state) => state.draftsByThreadId[row.id]);
  const { personName, taskTitle, lastMessage, lastMessageAt } = row;
  const { unreadCount, hasUnreadUrgent } = row;
  const isOwnThread = row.employeeId === userId;
  const title = (isOwnThread && taskTitle) || personName;
  const subtitle = isOwnThread ? null : taskTitle;
  const draftPreview = unreadCount > 0 ? null : describeDraft(draft, t);
  const preview = draftPreview ?? describeMessage(row, userId, t);
  const time =
    lastMessage &&
    (toDateKey(lastMessageAt) === toDateKey(nowMs)
      ? formatTime(lastMessageAt)
      : formatDay(lastMessageAt, nowMs));
  const previewColor = unreadCount > 0 ? "text" : "secondary";

  return (
    <Card
      hasError={hasUnreadUrgent}
      accessibilityLabel={[
        title,
        subtitle,
        hasUnreadUrgent && t("chat.urgent"),
        unreadCount > 0 && t("chat.inbox.unread", { count: unreadCount }),
        preview,
        time,
      ]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onPress(row)}
      style={styles.card}
      testID={`thread-row-${row.id}`}
    >
      {isOwnThread ? (
        <IconCircle
          icon={taskTitle ? "clipboard-text-outline" : "headset"}
          isSolid={!taskTitle}
          size={AVATAR_SIZE}
        />
      ) : (
        <Avatar name={personName} size={AVATAR_SIZE} />
      )}
      <View style={styles.body}>
        <View style={isLargeText ? null : styles.line}>
          <Text
            variant="title"
            numberOfLines={1}
            style={!isLargeText && styles.fill}
          >
            {title}
          </Text>
          {time ? <Text variant="small">{time}</Text> : null}
        </View>
        {subtitle ? (
          <View style={styles.task}>
            <Icon name="clipboard-text-outline" size={15} color="primary" />
            <Text
              variant="caption"
              weight="semiBold"
              color="primary"
              numberOfLines={1}
              style={styles.fill}
            >
              {subtitle}
            </Text>
          </View>
        ) : null}
        <View style={styles.line}>
          <Text
            variant="secondary"
            color={draftPreview ? "warning" : previewColor}
            weight={unreadCount > 0 ? "semiBold" : "regular"}
            numberOfLines={isLargeText ? 3 : 2}
            style={styles.fill}
          >
            {preview}
          </Text>
          <SyncMark syncState={lastMessage?.syncState} />
          <Badge count={unreadCount} />
        </View>
        {hasUnreadUrgent ? (
          <Pill
            tone="danger"
            icon="alert"
            label={t("chat.urgent")}
            style={styles.pill}
          />
        ) : null}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  task: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  fill: { flex: 1 },
  pill: { alignSelf: "flex-start", marginTop: spacing.xs },
}));
