import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import AttachmentThumbnail from "~/containers/AttachmentThumbnail";
import AudioPlayer from "~/containers/AudioPlayer";
import { createThemedStyles } from "~/theme";

/** The files that the next message will carry. */
export default function DraftFiles({ files, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (files.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.strip}
      testID="draft-files"
    >
      {files.map((file) => (
        <View key={file.id} style={styles.file}>
          {file.kind === "audio" ? (
            <AudioPlayer attachment={file} style={styles.player} />
          ) : (
            <AttachmentThumbnail attachment={file} gallery={files} />
          )}
          {file.kind === "file" ? (
            <Text variant="caption" numberOfLines={2} style={styles.name}>
              {file.fileName}
            </Text>
          ) : null}
          <IconButton
            icon="close"
            accessibilityLabel={t("attachments.remove", {
              fileName: file.fileName,
            })}
            onPress={() => onRemove(file)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // The files scroll to the edges of the screen, past the footer's padding.
  scroll: { marginHorizontal: -spacing.lg },
  strip: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  file: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  player: { width: 220 },
  name: { maxWidth: 120, marginLeft: spacing.sm },
}));
