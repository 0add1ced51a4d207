import getStatusBlocker from "@crewline/functions/domain/tasks/getStatusBlocker";
import { getNextStatus } from "@crewline/functions/domain/tasks/statuses";

const STEPS_BY_BLOCKER = { scanRequired: "scan", formRequired: "fillForm" };
const STEPS_BY_NEXT_STATUS = {
  accepted: "accept",
  en_route: "depart",
  in_progress: "start",
  done: "finish",
};

/** Returns the name of the assignee's next step on an open task. */
export default function getNextStep(task, formResponse) {
  const nextStatus = getNextStatus(task.status);
  const blocker = getStatusBlocker(task, nextStatus, formResponse);
  return STEPS_BY_BLOCKER[blocker] ?? STEPS_BY_NEXT_STATUS[nextStatus];
}
