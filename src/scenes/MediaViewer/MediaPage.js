import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import useAdapters from "~/hooks/useAdapters";
import useAttachmentUri from "~/hooks/useAttachmentUri";
import useErrorMessage from "~/hooks/useErrorMessage";
import { createThemedStyles, useTheme } from "~/theme";

import ZoomablePhoto from "./ZoomablePhoto";

export default function MediaPage({ attachment, onSwipe }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { VideoPlayer } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const { kind, fileName } = attachment;
  const { uri, isRemote, isCancelled, error, retryLoading } = useAttachmentUri(
    attachment,
    {
      isStreamed: kind === "video",
    },
  );

  if (isRemote) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={t("attachments.viewer.stillUploading")}
        message={t("attachments.viewer.stillUploadingHint")}
      />
    );
  }
  if (isCancelled) {
    return (
      <EmptyState
        icon="cloud-cancel-outline"
        title={t("attachments.viewer.cancelled")}
        message={t("attachments.viewer.cancelledHint")}
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        title={t("attachments.viewer.loadFailed")}
        message={getErrorMessage(error)}
        onRetry={retryLoading}
      />
    );
  }

  return (
    <View style={styles.stage}>
      {uri ? null : (
        <ActivityIndicator
          aria-label={t("common.loading")}
          size="large"
          color={colors.onMedia}
        />
      )}
      {uri && kind === "photo" ? (
        <ZoomablePhoto
          uri={uri}
          accessibilityLabel={fileName}
          onSwipe={onSwipe}
        />
      ) : null}
      {uri && kind === "video" ? (
        <VideoPlayer
          uri={uri}
          accessibilityLabel={fileName}
          shouldAutoplay
          style={styles.video}
          testID="video-player"
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    flex: 1,
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.media,
  },
  video: { flex: 1 },
}));
