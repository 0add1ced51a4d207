import { View } from "react-native";

import AttachmentRow from "~/containers/AttachmentRow";
import AttachmentStatus from "~/containers/AttachmentStatus";
import AttachmentThumbnail from "~/containers/AttachmentThumbnail";
import AudioPlayer from "~/containers/AudioPlayer";
import { createThemedStyles } from "~/theme";

/** Photos and videos are tiles of a fixed shape, so a finished download moves no message. */
export default function MessageAttachments({ attachments, sentAt }) {
  const styles = useStyles();

  function renderAttachment(attachment) {
    const { id, kind } = attachment;
    if (kind === "file") {
      return (
        <AttachmentRow
          key={id}
          attachment={attachment}
          sentAt={sentAt}
          style={styles.row}
        />
      );
    }
    const isAudio = kind === "audio";
    return (
      <View key={id} style={isAudio ? styles.row : styles.cell}>
        {isAudio ? (
          <AudioPlayer attachment={attachment} style={styles.player} />
        ) : (
          <AttachmentThumbnail
            attachment={attachment}
            gallery={attachments}
            style={styles.tile}
          />
        )}
        <AttachmentStatus attachment={attachment} sentAt={sentAt} isQuiet />
      </View>
    );
  }

  return <View style={styles.grid}>{attachments.map(renderAttachment)}</View>;
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    marginVertical: spacing.xs,
  },
  row: { width: "100%" },
  player: {
    paddingRight: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  cell: { flexGrow: 1, flexBasis: "40%", gap: 2 },
  tile: { width: "100%", height: "auto", aspectRatio: 4 / 3 },
}));
