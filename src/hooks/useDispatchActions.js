import { isScanRequired } from "@crewline/functions/domain/tasks/getStatusBlocker";
import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfirm, useToast } from "~/components/FeedbackProvider";

import useActions from "./useActions";
import useAdapters from "./useAdapters";
import useRunAction from "./useRunAction";
import useUserScope from "./useUserScope";

/** A dispatcher's actions on `task`. Each one that writes resolves to whether it was done. */
export default function useDispatchActions(task, { onDeleted } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { view } = useUserScope();
  const dispatch = useActions("dispatch");
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showToast = useToast();

  function runAndReport(action, message) {
    return runAction(async () => {
      await action();
      haptics.playFeedback("success");
      showToast(message);
    });
  }

  async function confirmAndRun(name, action, { isDestructive }) {
    const isConfirmed = await confirm({
      title: t(`board.confirm.${name}.title`, { title: task.title }),
      message: t(`board.confirm.${name}.message`),
      confirmLabel: t(`board.actions.${name}`),
      cancelLabel: isDestructive ? t("board.actions.keep") : undefined,
      isDestructive,
    });
    return (
      isConfirmed && runAndReport(() => action(task), t(`board.done.${name}`))
    );
  }

  async function assignTask(assigneeId) {
    if (assigneeId === task.assigneeId) {
      return false;
    }
    const assignee = assigneeId && view.getDocument(`users/${assigneeId}`);
    return runAndReport(
      () => dispatch.updateTask(task, { assigneeId }),
      assignee
        ? t("board.done.assign", { name: assignee.name })
        : t("board.done.unassign"),
    );
  }

  async function deleteTask() {
    const isDeleted = await confirmAndRun("delete", dispatch.deleteTask, {
      isDestructive: true,
    });
    if (isDeleted) {
      onDeleted?.();
    }
    return isDeleted;
  }

  const cancelTask = () =>
    confirmAndRun("cancel", dispatch.cancelTask, { isDestructive: true });
  const waiveScan = () =>
    confirmAndRun("waive", dispatch.waiveScan, { isDestructive: false });
  const editTask = () => navigation.navigate("TaskEditor", { taskId: task.id });
  const duplicateTask = () =>
    navigation.navigate("TaskEditor", { duplicateOfId: task.id });

  const isOpen = Boolean(task) && isTaskOpen(task);
  const menuItems = [
    {
      label: t("board.actions.duplicate"),
      icon: "content-copy",
      onPress: duplicateTask,
      testID: "duplicate-task",
    },
    isOpen &&
      isScanRequired(task) && {
        label: t("board.actions.waive"),
        icon: "nfc-variant-off",
        onPress: waiveScan,
        testID: "waive-scan",
      },
    isOpen && {
      label: t("board.actions.cancel"),
      icon: "cancel",
      isDestructive: true,
      onPress: cancelTask,
      testID: "cancel-task",
    },
    {
      label: t("board.actions.delete"),
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: deleteTask,
      testID: "delete-task",
    },
  ];

  return {
    assignTask,
    cancelTask,
    deleteTask,
    waiveScan,
    editTask,
    duplicateTask,
    menuItems,
  };
}
