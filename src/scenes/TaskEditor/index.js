import { useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import Screen from "~/components/Screen";
import SkeletonList from "~/components/SkeletonList";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useTask from "~/hooks/useTask";

import TaskForm from "./TaskForm";

function getMode({ taskId, duplicateOfId }) {
  if (taskId) return "edit";
  return duplicateOfId ? "duplicate" : "new";
}

export default function TaskEditor({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const mode = getMode(params);
  const { task, isLoading } = useTask(
    params.taskId ?? params.duplicateOfId ?? null,
  );
  // The form keeps the copy that it opened with, whatever happens to the task meanwhile.
  const [sourceTask, setSourceTask] = useState(task);
  if (task && !sourceTask) {
    setSourceTask(task);
  }
  useHeaderOptions({ title: t(`editor.${mode}Title`) });

  if (mode === "new" || sourceTask) {
    return <TaskForm mode={mode} sourceTask={sourceTask} params={params} />;
  }
  return (
    <Screen>
      {isLoading ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon="clipboard-remove-outline"
          tone="neutral"
          title={t("editor.notFound")}
          message={t("editor.notFoundHint")}
          action={{ label: t("common.back"), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
