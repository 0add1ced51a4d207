import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";
import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import Screen from "~/components/Screen";
import SkeletonList from "~/components/SkeletonList";
import useCurrentUser from "~/hooks/useCurrentUser";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useTask from "~/hooks/useTask";
import { useFormDefinition } from "~/hooks/useTaskForm";
import useUserScope from "~/hooks/useUserScope";

import FormEditor from "./FormEditor";
import SubmittedForm from "./SubmittedForm";
import useDeleteDraft from "./useDeleteDraft";

function getUnavailableReason({ task, isAssignee, isOffline }) {
  if (isOffline) return "notLoaded";
  if (!isAssignee) return "noTask";
  return isTaskOpen(task) ? "noTemplate" : "closed";
}

export default function FormFill({ navigation, route }) {
  const { t } = useTranslation();
  const { taskId } = route.params;
  const { refreshData } = useUserScope();
  const userId = useCurrentUser().id;
  const { task, ...taskState } = useTask(taskId);
  const { form, hasDraft, response, templateState } = useFormDefinition(
    taskId,
    task,
    userId,
  );
  const deleteDraft = useDeleteDraft(form);
  const isAssignee = task?.assigneeId === userId;
  const isActive = isAssignee && isTaskOpen(task);

  useHeaderOptions({
    title: (response ?? form)?.templateName ?? t("forms.title"),
    actions: [
      hasDraft &&
        !response && {
          icon: "trash-can-outline",
          label: t("forms.deleteDraft.action"),
          onPress: deleteDraft,
        },
    ],
  });

  if (response) return <SubmittedForm response={response} />;
  // A draft stays editable after its task was closed or reassigned; the server keeps it as late work.
  if (form && (isActive || hasDraft)) {
    return (
      <FormEditor
        form={form}
        task={isActive ? task : null}
        hasTaskChanged={!isActive && !taskState.isLoading}
        hasDraft={hasDraft}
      />
    );
  }

  function renderState() {
    if (taskState.isLoading || templateState.isLoading)
      return <SkeletonList shape="field" />;
    if (taskState.hasError || templateState.hasError)
      return <ErrorState title={t("forms.loadError")} onRetry={refreshData} />;
    const reason = getUnavailableReason({
      task,
      isAssignee,
      isOffline: taskState.isUnavailable || templateState.isUnavailable,
    });
    return (
      <EmptyState
        icon={
          reason === "notLoaded" ? "cloud-off-outline" : "clipboard-off-outline"
        }
        tone="neutral"
        title={t("forms.unavailable.title")}
        message={t(`forms.unavailable.${reason}`)}
        action={{ label: t("common.back"), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <Screen isScrollable contentStyle={{ padding: 0 }}>
      {renderState()}
    </Screen>
  );
}
