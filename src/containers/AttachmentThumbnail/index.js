import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import Icon from "~/components/Icon";
import Touchable from "~/components/Touchable";
import useAttachmentUri from "~/hooks/useAttachmentUri";
import useShareAttachment from "~/hooks/useShareAttachment";
import { createThemedStyles, useTheme } from "~/theme";

const ICONS_BY_KIND = {
  photo: "image-outline",
  video: "play-circle",
  file: "file-document-outline",
};

const isViewable = ({ kind }) => kind === "photo" || kind === "video";

/**
 * A photo, video or file tile. A photo or video opens in the viewer, which pages
 * through `gallery`; a file opens the share sheet.
 */
export default function AttachmentThumbnail({
  attachment,
  gallery = [attachment],
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const shareAttachment = useShareAttachment();
  const { id, kind, fileName } = attachment;
  const { uri, isLoading, isRemote } = useAttachmentUri(attachment, {
    isEnabled: kind === "photo",
  });
  const contentColor = kind === "video" ? colors.onMedia : colors.primary;

  function openAttachment() {
    if (isViewable(attachment)) {
      navigation.navigate("MediaViewer", {
        attachments: gallery.filter(isViewable),
        attachmentId: id,
      });
    } else {
      shareAttachment(attachment);
    }
  }

  function renderContent() {
    if (kind === "photo" && uri) {
      return (
        <Image
          source={{ uri }}
          recyclingKey={id}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (isLoading) return <ActivityIndicator color={contentColor} />;
    return (
      <Icon
        name={isRemote ? "cloud-upload-outline" : ICONS_BY_KIND[kind]}
        size={28}
        color={contentColor}
      />
    );
  }

  return (
    <Touchable
      accessibilityLabel={t("attachments.open", { fileName })}
      onPress={openAttachment}
      style={[styles.tile, kind === "video" && styles.video, style]}
      testID={`attachment-${id}`}
    >
      {renderContent()}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  tile: {
    width: 72,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.sm,
    backgroundColor: colors.primaryContainer,
  },
  video: { backgroundColor: colors.media },
}));
