import useTask from "~/hooks/useTask";
import useUserScope from "~/hooks/useUserScope";

import AssigneeView from "./AssigneeView";
import DispatcherView from "./DispatcherView";
import MissingTask from "./MissingTask";

export default function TaskDetail({ route }) {
  const { role } = useUserScope();
  const { task, ...taskState } = useTask(route.params.taskId);

  if (!task) {
    return <MissingTask taskId={route.params.taskId} {...taskState} />;
  }
  return role === "employee" ? (
    <AssigneeView task={task} />
  ) : (
    <DispatcherView task={task} />
  );
}
