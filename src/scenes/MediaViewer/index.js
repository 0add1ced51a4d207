import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Screen from "~/components/Screen";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useShareAttachment from "~/hooks/useShareAttachment";

import MediaPage from "./MediaPage";

/** Shows the photos and videos of `attachments`, starting at `attachmentId`. */
export default function MediaViewer({ route }) {
  const { t } = useTranslation();
  const { attachments, attachmentId } = route.params;
  const shareAttachment = useShareAttachment();
  const [index, setIndex] = useState(() =>
    attachments.findIndex(({ id }) => id === attachmentId),
  );
  const attachment = attachments[index];
  const count = attachments.length;
  const movePage = (offset) =>
    setIndex(Math.min(Math.max(index + offset, 0), count - 1));

  useHeaderOptions({
    title: t(`attachments.kind.${attachment.kind}`),
    subtitle:
      count > 1
        ? t("attachments.viewer.position", { number: index + 1, total: count })
        : undefined,
    actions: [
      {
        icon: "share-variant-outline",
        label: t("common.share"),
        onPress: () => shareAttachment(attachment),
      },
    ],
  });

  const pageButtons = (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t("attachments.viewer.previous")}
        isDisabled={index === 0}
        onPress={() => movePage(-1)}
      />
      <Button
        variant="tonal"
        label={t("attachments.viewer.next")}
        isDisabled={index === count - 1}
        onPress={() => movePage(1)}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={count > 1 ? pageButtons : null} testID="media-viewer">
      <MediaPage
        key={attachment.id}
        attachment={attachment}
        onSwipe={movePage}
      />
    </Screen>
  );
}
