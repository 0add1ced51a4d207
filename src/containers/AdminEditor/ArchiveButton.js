import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import { useConfirm } from "~/components/FeedbackProvider";
import useRunAction from "~/hooks/useRunAction";

/** Archives, after a confirmation, or restores `document` through `onSave`. An editor without unsaved changes closes. */
export default function ArchiveButton({
  subject,
  name,
  document,
  form,
  onSave,
}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const action = document.archived ? "restore" : "archive";

  function confirmArchiving() {
    return confirm({
      title: t("admin.archive.title", { name }),
      message: t(`admin.${subject}.archiveMessage`),
      confirmLabel: t("admin.archive.action"),
      isDestructive: true,
    });
  }

  async function toggleArchived() {
    if (document.archived || (await confirmArchiving())) {
      const isSaved = await runAction(() =>
        onSave({ ...document, archived: !document.archived }),
      );
      if (isSaved && !form.isDirty) {
        form.closeEditor(t(`admin.${action}.done`, { name }));
      }
    }
  }

  return (
    <Button
      variant={document.archived ? "tonal" : "dangerText"}
      icon={document.archived ? "archive-arrow-up-outline" : "archive-outline"}
      label={t(`admin.${action}.action`)}
      onPress={toggleArchived}
      testID="toggle-archived"
    />
  );
}
