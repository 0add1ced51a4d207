import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import AttachmentStatus from "~/containers/AttachmentStatus";
import AttachmentThumbnail from "~/containers/AttachmentThumbnail";
import AudioPlayer from "~/containers/AudioPlayer";
import { useFormatters } from "~/lib/format";
import { createThemedStyles } from "~/theme";

/** An attachment of any kind with its upload state, and a remove button when `onRemove` is given. */
export default function AttachmentRow({
  attachment,
  gallery,
  sentAt,
  onRemove,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatElapsed } = useFormatters();
  const { kind, fileName, durationMs } = attachment;
  // A camera's file name means nothing to the user.
  const title = kind === "file" ? fileName : t(`attachments.kind.${kind}`);

  return (
    <View style={[styles.row, style]}>
      {kind === "audio" ? null : (
        <AttachmentThumbnail attachment={attachment} gallery={gallery} />
      )}
      <View style={styles.body}>
        {kind === "audio" ? (
          <AudioPlayer attachment={attachment} />
        ) : (
          <Text
            variant="secondary"
            color="text"
            weight="semiBold"
            numberOfLines={2}
          >
            {durationMs ? `${title} · ${formatElapsed(durationMs)}` : title}
          </Text>
        )}
        <AttachmentStatus
          attachment={attachment}
          sentAt={sentAt}
          style={kind === "audio" && styles.belowPlayer}
        />
      </View>
      {onRemove ? (
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel={t("attachments.remove", { fileName })}
          onPress={() => onRemove(attachment)}
          style={[styles.remove, kind === "audio" && styles.besidePlayer]}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  body: { flex: 1, gap: 2 },
  remove: { marginHorizontal: -spacing.sm },
  belowPlayer: { marginTop: spacing.xs },
  besidePlayer: { alignSelf: "flex-start" },
}));
