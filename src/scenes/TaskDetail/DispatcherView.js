import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ActionSheet from "~/components/ActionSheet";
import Button from "~/components/Button";
import ButtonRow from "~/components/ButtonRow";
import Screen from "~/components/Screen";
import AssigneeSheet from "~/containers/AssigneeSheet";
import TaskFlags from "~/containers/TaskFlags";
import useDispatchActions from "~/hooks/useDispatchActions";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useTaskForm from "~/hooks/useTaskForm";

import AssigneeCard from "./AssigneeCard";
import DispatcherAnswers from "./DispatcherAnswers";
import HistoryCard from "./HistoryCard";
import Requirements from "./Requirements";
import SiteCard from "./SiteCard";
import Summary from "./Summary";
import useTaskHistory from "./useTaskHistory";

export default function DispatcherView({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useTaskHistory(task);
  const form = useTaskForm(task);
  const actions = useDispatchActions(task, { onDeleted: navigation.goBack });
  // null, "menu" or "assignee".
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const openChat = () =>
    navigation.navigate(
      "Thread",
      {
        employeeId: task.assigneeId,
        taskId: task.id,
      },
      { pop: true },
    );

  useHeaderOptions({
    actions: [
      {
        icon: "dots-vertical",
        label: t("common.moreActions"),
        onPress: () => setSheetName("menu"),
        testID: "task-menu",
      },
    ],
  });

  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        isCompact
        icon="pencil-outline"
        label={t("common.edit")}
        onPress={actions.editTask}
        testID="edit-task"
      />
      {isTaskOpen(task) ? (
        <Button
          isCompact
          icon="account-arrow-right-outline"
          label={t(
            task.assigneeId ? "board.actions.reassign" : "board.actions.assign",
          )}
          onPress={() => setSheetName("assignee")}
          testID="reassign-task"
        />
      ) : null}
    </ButtonRow>
  );

  return (
    <Screen isScrollable footer={footer} testID="task-detail">
      <Summary task={task} />
      <TaskFlags task={task} />
      <AssigneeCard task={task} />
      <SiteCard task={task} onOpenChat={task.assigneeId && openChat} />
      <Requirements task={task} form={form} scanEntry={history.scanEntry} />
      <DispatcherAnswers task={task} />
      <HistoryCard task={task} history={history} />
      <ActionSheet
        isOpen={sheetName === "menu"}
        title={task.title}
        actions={actions.menuItems}
        onClose={closeSheet}
      />
      <AssigneeSheet
        task={task}
        isOpen={sheetName === "assignee"}
        onSelect={actions.assignTask}
        onClose={closeSheet}
      />
    </Screen>
  );
}
