import { getThreadId } from "@crewline/functions/domain/chat/threads";

export default {
  getRoute: ({ employeeId, taskId }) => ({
    name: "Thread",
    params: { employeeId, taskId },
  }),

  /** The thread on screen shows the message itself. */
  isRedundant: (data, route) =>
    route.name === "Thread" && getThreadId(route.params) === getThreadId(data),
};
