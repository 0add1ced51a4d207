import { useTranslation } from "react-i18next";

import { useConfirm, useToast } from "~/components/FeedbackProvider";
import useActions from "~/hooks/useActions";
import useRunAction from "~/hooks/useRunAction";

export default function useDeleteDraft(form) {
  const { t } = useTranslation();
  const { deleteDraft } = useActions("forms");
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();

  return async function requestDraftDeletion() {
    const isConfirmed = await confirm({
      title: t("forms.deleteDraft.title", { name: form.templateName }),
      message: t("forms.deleteDraft.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => deleteDraft(form.taskId)))) {
      showToast(t("forms.deleteDraft.done"));
    }
  };
}
