import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Icon from "~/components/Icon";
import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import useActions from "~/hooks/useActions";
import useNow from "~/hooks/useNow";
import useUploadState from "~/hooks/useUploadState";
import { useFormatters } from "~/lib/format";
import { DAY_MS } from "~/lib/time";
import { createThemedStyles } from "~/theme";

// The server is not told when a sender loses the phone.
const MAX_UPLOAD_DELAY_MS = DAY_MS;

const APPEARANCE_BY_PHASE = {
  queued: { icon: "clock-outline", color: "secondary" },
  uploading: { color: "secondary" },
  failed: { icon: "alert-circle", color: "danger" },
  remote: { icon: "cloud-upload-outline", color: "warning" },
  overdue: { icon: "cloud-alert-outline", color: "danger" },
  cancelled: { icon: "cloud-cancel-outline", color: "danger" },
  done: { icon: "check", color: "secondary" },
  unknown: { color: "secondary" },
};

/**
 * The state of a file's upload, with its progress or Retry. `sentAt` is when its
 * form or message was sent. `isQuiet` shows nothing for a finished upload.
 */
export default function AttachmentStatus({
  attachment,
  sentAt,
  isQuiet = false,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBytes } = useFormatters();
  const { retryUpload } = useActions("attachments");
  const nowMs = useNow();
  const { phase: uploadPhase, progress = 0 } = useUploadState(attachment);
  const isOverdue =
    uploadPhase === "remote" && nowMs - sentAt > MAX_UPLOAD_DELAY_MS;
  const phase = isOverdue ? "overdue" : uploadPhase;
  if (isQuiet && (phase === "done" || phase === "unknown")) return null;

  const { fileName, sizeBytes } = attachment;
  const { icon, color } = APPEARANCE_BY_PHASE[phase];
  const label = t(`attachments.upload.${phase}`, {
    size: formatBytes(sizeBytes),
    sentSize: formatBytes(Math.round(sizeBytes * progress)),
  });

  return (
    <View style={[styles.status, style]}>
      <View style={styles.line}>
        <View style={styles.state}>
          {icon ? <Icon name={icon} size={15} color={color} /> : null}
          <Text
            variant="caption"
            color={color}
            maxFontSizeMultiplier={1.5}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {phase === "failed" ? (
          <Button
            variant="text"
            isCompact
            label={t("common.retry")}
            accessibilityLabel={t("attachments.upload.retry", { fileName })}
            onPress={() => retryUpload(attachment)}
            style={styles.retry}
          />
        ) : null}
      </View>
      {phase === "uploading" ? (
        <ProgressBar progress={progress} accessibilityLabel={label} />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  status: { gap: spacing.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  state: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  // The touch target overlaps the lines around it, so the row keeps its height.
  retry: { marginVertical: -spacing.md, marginHorizontal: -spacing.sm },
}));
