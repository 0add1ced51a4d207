import { useMemo, useState } from "react";

import useCurrentUser from "~/hooks/useCurrentUser";
import useDocuments from "~/hooks/useDocuments";
import useTask from "~/hooks/useTask";
import useTasksOfDay from "~/hooks/useTasksOfDay";
import useTodayKey from "~/hooks/useTodayKey";
import { hasPin } from "~/lib/tasks/dayRules";
import { getMarkedPointsQuery } from "~/network/queries/markedPoints";

import { getTaskPinId, toPointPin, toTaskPin } from "./pins";

function listTaskPins(tasksOfToday, requestedTask) {
  const isRequested = ({ id }) => id === requestedTask?.id;
  const pins = tasksOfToday.map((task, index) => toTaskPin(task, index + 1));
  if (requestedTask && !tasksOfToday.some(isRequested)) {
    pins.push(toTaskPin(requestedTask));
  }
  return pins.filter(
    ({ task }) =>
      hasPin(task) && (task.status !== "cancelled" || isRequested(task)),
  );
}

/** One employee's tasks of today and marked points, the task `taskId`, and which of them is selected. */
export default function usePins({ taskId, isEmployee }) {
  const user = useCurrentUser();
  const todayKey = useTodayKey();
  const { task, isLoading: isTaskLoading } = useTask(taskId);
  const ownerId = isEmployee ? user.id : task?.assigneeId;
  const today = useTasksOfDay({
    day: ownerId ? todayKey : null,
    assigneeId: ownerId,
  });
  const points = useDocuments(
    ownerId ? getMarkedPointsQuery(user.companyId, ownerId) : null,
  );
  const requestedPinId = taskId ? getTaskPinId(taskId) : null;
  const [selection, setSelection] = useState({ id: requestedPinId });

  const pins = useMemo(
    () => [
      ...listTaskPins(today.tasks, task),
      ...points.documents.map(toPointPin),
    ],
    [points.documents, task, today.tasks],
  );
  const findPin = (pinId) => pins.find(({ id }) => id === pinId) ?? null;
  const requestedPin = findPin(requestedPinId);

  return {
    pins,
    requestedPin,
    // An address exists only as the selection; other pins follow their document.
    selectedPin:
      selection?.type === "address" ? selection : findPin(selection?.id),
    selectPin: setSelection,
    isLoading: isTaskLoading || today.isLoading,
    isUnavailable: today.isUnavailable,
    isRequestedPinMissing: Boolean(taskId) && !isTaskLoading && !requestedPin,
    hasNoPoints: !points.isLoading && points.documents.length === 0,
    hasError: today.hasError || points.hasError,
  };
}
