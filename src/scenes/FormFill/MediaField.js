import { MAX_ATTACHMENT_COUNT } from "@crewline/functions/domain/attachments/limits";
import { listFormAttachments } from "@crewline/functions/domain/forms/answers";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useConfirm } from "~/components/FeedbackProvider";
import AudioRecorderSheet from "~/containers/AudioRecorderSheet";
import FormField from "~/containers/FormField";
import useActions from "~/hooks/useActions";
import useAttachmentPicker from "~/hooks/useAttachmentPicker";
import useErrorMessage from "~/hooks/useErrorMessage";
import useRunAction from "~/hooks/useRunAction";
import useUserStore from "~/hooks/useUserStore";

export default function MediaField({ form, field, error, ...fieldProps }) {
  const { t } = useTranslation();
  const { attachFile, detachFile } = useActions("forms");
  const pickAttachment = useAttachmentPicker();
  const getErrorMessage = useErrorMessage();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const [fileError, setFileError] = useState(null);
  const { taskId } = form;
  const isAtLimit = useUserStore(
    "forms",
    ({ draftsByTaskId }) =>
      listFormAttachments(form.fields, draftsByTaskId[taskId]?.values ?? {})
        .length >= MAX_ATTACHMENT_COUNT,
  );
  const target = {
    storeName: "forms",
    route: { name: "FormFill", params: { taskId } },
    form,
    key: field.key,
  };

  const addFile = (file) => attachFile(target, file).catch(setFileError);

  async function requestFile(source) {
    Keyboard.dismiss();
    setFileError(null);
    if (source === "recordAudio") {
      setIsRecorderOpen(true);
      return;
    }
    const file = await pickAttachment(source, target);
    if (file) await addFile(file);
  }

  async function requestRemoval(attachment) {
    const isConfirmed = await confirm({
      title: t(`forms.removeAttachment.title.${attachment.kind}`),
      message: t("forms.removeAttachment.message"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => detachFile(taskId, attachment));
  }

  return (
    <>
      <FormField
        {...fieldProps}
        field={field}
        error={fileError ? getErrorMessage(fileError) : error}
        isAtLimit={isAtLimit}
        onAddFile={requestFile}
        onRemoveFile={requestRemoval}
      />
      <AudioRecorderSheet
        isOpen={isRecorderOpen}
        onClose={() => setIsRecorderOpen(false)}
        onRecorded={addFile}
      />
    </>
  );
}
