import { MAX_ATTACHMENT_COUNT } from "@crewline/functions/domain/attachments/limits";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Text from "~/components/Text";
import AttachmentRow from "~/containers/AttachmentRow";

const SOURCES_BY_TYPE = {
  photo: [
    { source: "takePhoto", icon: "camera-outline" },
    { source: "pickPhoto", icon: "image-outline" },
  ],
  video: [
    { source: "recordVideo", icon: "video-outline" },
    { source: "pickVideo", icon: "folder-play-outline" },
  ],
  audio: [
    { source: "recordAudio", icon: "microphone" },
    { source: "pickAudio", icon: "folder-music-outline" },
  ],
};

export default function MediaInput({
  field,
  value,
  isAtLimit,
  onAddFile,
  onRemoveFile,
}) {
  const { t } = useTranslation();
  const attachments = value ?? [];

  return (
    <>
      {attachments.map((attachment) => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          gallery={attachments}
          onRemove={onRemoveFile}
        />
      ))}
      {isAtLimit ? (
        <Text variant="caption">
          {t("forms.attachmentLimit", { maxCount: MAX_ATTACHMENT_COUNT })}
        </Text>
      ) : (
        <ButtonRow>
          {SOURCES_BY_TYPE[field.type].map(({ source, icon }) => (
            <Button
              key={source}
              variant="tonal"
              isCompact
              icon={icon}
              label={t(`forms.source.${source}`)}
              accessibilityLabel={t(`attachments.source.${source}`)}
              isDisabled={!onAddFile}
              onPress={() => onAddFile(source)}
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}
