import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Screen from "~/components/Screen";
import LocationBanner from "~/containers/LocationBanner";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import usePosition from "~/hooks/usePosition";
import useTaskForm from "~/hooks/useTaskForm";
import useTasksOfDay from "~/hooks/useTasksOfDay";
import useTodayKey from "~/hooks/useTodayKey";
import { findCurrentTask, hasPin } from "~/lib/tasks/dayRules";
import getDistanceToTaskM from "~/lib/tasks/getDistanceToTaskM";

import AnswersCard from "./AnswersCard";
import ArrivalScanSheet from "./ArrivalScanSheet";
import HistoryCard from "./HistoryCard";
import NextStepBar from "./NextStepBar";
import NextTaskBar from "./NextTaskBar";
import ProblemSheet from "./ProblemSheet";
import Requirements from "./Requirements";
import SiteCard from "./SiteCard";
import Summary from "./Summary";
import useProblemForm from "./useProblemForm";
import useStatusActions from "./useStatusActions";
import useTaskHistory from "./useTaskHistory";

export default function AssigneeView({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const position = usePosition();
  const history = useTaskHistory(task);
  const form = useTaskForm(task);
  const { tasks: todayTasks } = useTasksOfDay({ day: useTodayKey() });
  // null, "scan", "scanToStart" or "problem".
  const [sheetName, setSheetName] = useState(null);
  const isOpen = isTaskOpen(task);

  const closeSheet = () => setSheetName(null);
  const openScan = isOpen ? () => setSheetName("scan") : undefined;
  const openScanToStart = () => setSheetName("scanToStart");
  const openProblem = () => setSheetName("problem");
  const openForm = () => navigation.navigate("FormFill", { taskId: task.id });
  const openChat = () =>
    navigation.navigate(
      "Thread",
      {
        employeeId: task.assigneeId,
        taskId: task.id,
      },
      { pop: true },
    );

  const actions = useStatusActions(task, { onScanRequired: openScanToStart });
  const problemForm = useProblemForm(task.id, { onSent: closeSheet });

  function reportMissingTag() {
    problemForm.setValue("problemKind", "tagMissing");
    openProblem();
  }

  useHeaderOptions({
    actions: [
      isOpen && {
        icon: "flag-outline",
        label: t("taskDetail.problem.title"),
        onPress: openProblem,
      },
    ],
  });

  const nextTask = findCurrentTask(todayTasks);
  const footer = isOpen ? (
    <NextStepBar
      task={task}
      formResponse={form.response}
      actions={actions}
      onScan={openScanToStart}
      onOpenForm={openForm}
    />
  ) : (
    <NextTaskBar nextTask={nextTask} />
  );

  return (
    <Screen isScrollable footer={footer} testID="task-detail">
      <Summary task={task} />
      {isOpen && hasPin(task) ? <LocationBanner isRounded /> : null}
      <SiteCard
        task={task}
        number={todayTasks.findIndex(({ id }) => id === task.id) + 1}
        distanceM={getDistanceToTaskM(task, position)}
        onOpenChat={openChat}
      />
      <Requirements
        task={task}
        form={form}
        scanEntry={history.scanEntry}
        onScan={openScan}
        onOpenForm={isOpen || form.hasDraft ? openForm : undefined}
      />
      {form.response ? <AnswersCard response={form.response} /> : null}
      <HistoryCard task={task} history={history} onScan={openScan} />
      {isOpen ? (
        <Button
          variant="dangerText"
          icon="flag-outline"
          label={t("taskDetail.problem.title")}
          onPress={openProblem}
          testID="report-problem"
        />
      ) : null}
      <ArrivalScanSheet
        task={task}
        isOpen={isOpen && ["scan", "scanToStart"].includes(sheetName)}
        shouldStart={sheetName === "scanToStart"}
        onStart={actions.startWork}
        onAskDispatcher={task.nfcTagId ? reportMissingTag : undefined}
        onClose={closeSheet}
      />
      <ProblemSheet
        form={problemForm}
        isOpen={sheetName === "problem"}
        onClose={closeSheet}
      />
    </Screen>
  );
}
