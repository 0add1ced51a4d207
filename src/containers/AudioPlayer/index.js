import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import FieldError from "~/components/FieldError";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import useAdapters from "~/hooks/useAdapters";
import useAttachmentUri from "~/hooks/useAttachmentUri";
import useErrorMessage from "~/hooks/useErrorMessage";
import { useFormatters } from "~/lib/format";
import { createThemedStyles, useTheme } from "~/theme";

import SeekBar from "./SeekBar";

/** Plays an audio attachment. One that is not on this phone is downloaded by the first press. */
export default function AudioPlayer({ attachment, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatElapsed } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { audio } = useAdapters();
  const [isRequested, setIsRequested] = useState(false);
  const { uri, isLoading, isRemote, isCancelled, error, retryLoading } =
    useAttachmentUri(attachment, { isEnabled: isRequested });
  const {
    isPlaying,
    positionMs,
    hasError,
    startPlayback,
    pausePlayback,
    seekTo,
    ...player
  } = audio.usePlayer(uri);
  const shouldPlayOnLoad = useRef(false);
  const durationMs = player.durationMs || attachment.durationMs || 0;
  const { fileName } = attachment;

  useEffect(() => {
    if (uri && shouldPlayOnLoad.current) {
      shouldPlayOnLoad.current = false;
      startPlayback();
    }
  }, [startPlayback, uri]);

  function togglePlayback() {
    if (isPlaying) {
      pausePlayback();
    } else if (uri) {
      startPlayback();
    } else {
      shouldPlayOnLoad.current = true;
      setIsRequested(true);
      retryLoading();
    }
  }

  return (
    <View style={style}>
      <View style={styles.row}>
        {isLoading ? (
          <ActivityIndicator
            aria-label={t("common.loading")}
            color={colors.primary}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            variant="primary"
            icon={isPlaying ? "pause" : "play"}
            accessibilityLabel={t(
              isPlaying
                ? "attachments.player.pause"
                : "attachments.player.play",
              { fileName },
            )}
            isDisabled={isRemote || isCancelled}
            onPress={togglePlayback}
          />
        )}
        <SeekBar
          positionMs={positionMs}
          durationMs={durationMs}
          isDisabled={!uri}
          onSeek={seekTo}
        />
        {durationMs > 0 ? (
          <Text variant="caption">
            {formatElapsed(isPlaying ? positionMs : durationMs)}
          </Text>
        ) : null}
      </View>
      <FieldError
        message={
          hasError
            ? t("attachments.player.failed")
            : error && getErrorMessage(error)
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
}));
