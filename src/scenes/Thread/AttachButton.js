import { useState } from "react";
import { useTranslation } from "react-i18next";

import ActionSheet from "~/components/ActionSheet";
import IconButton from "~/components/IconButton";
import useActions from "~/hooks/useActions";
import useAttachmentPicker from "~/hooks/useAttachmentPicker";
import useRunAction from "~/hooks/useRunAction";
import { createThemedStyles } from "~/theme";

const SOURCES = [
  { source: "takePhoto", icon: "camera-outline" },
  { source: "pickPhoto", icon: "image-outline" },
  { source: "recordVideo", icon: "video-outline" },
  { source: "pickVideo", icon: "filmstrip" },
  { source: "pickFile", icon: "file-document-outline" },
];

export default function AttachButton({ address }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const runAction = useRunAction();
  const pickAttachment = useAttachmentPicker();
  const { attachFile } = useActions("chat");
  const [isOpen, setIsOpen] = useState(false);

  async function attachFrom(source) {
    const target = {
      storeName: "chat",
      route: { name: "Thread", params: address },
      address,
    };
    const file = await pickAttachment(source, target);
    if (file) await runAction(() => attachFile(target, file));
  }

  return (
    <>
      <IconButton
        icon="paperclip"
        accessibilityLabel={t("chat.composer.attach")}
        onPress={() => setIsOpen(true)}
        style={styles.button}
        testID="attach-file"
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("chat.composer.attach")}
        actions={SOURCES.map(({ source, icon }) => ({
          icon,
          label: t(
            source === "pickFile"
              ? "chat.composer.pickFile"
              : `attachments.source.${source}`,
          ),
          onPress: () => attachFrom(source),
          testID: `attach-${source}`,
        }))}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  button: { marginLeft: -spacing.md, marginRight: -spacing.sm },
}));
