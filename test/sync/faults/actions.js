import {
  getNextStatus,
  isTaskOpen,
} from "@crewline/functions/domain/tasks/statuses";

import { toDateKey } from "~/lib/time";

import buildRoute from "../../../dev/fakes/buildRoute";

// A planner takes `{ scope, user, company, phone, marker, seed }` and returns
// `{ key, runAction }`, or nothing when the action does not apply. `key` names
// the evidence that the action must leave on the server; see verifyOutcome.js.

const getActions = (scope, name) => scope.stores[name].getState();
const pickOne = (values, seed) => values[seed % values.length];

function pickOpenTask({ scope, seed }) {
  return pickOne(
    scope.view.selectDocuments({ collection: "tasks" }).filter(isTaskOpen),
    seed,
  );
}

function planOnTask(planAction) {
  return (context) => {
    const task = pickOpenTask(context);
    return task && planAction({ ...context, task });
  };
}

function planMessage({ scope, user, company, marker, seed }) {
  const employeeId =
    user.role === "employee"
      ? user.id
      : pickOne([company.employee, company.colleague], seed).id;
  return {
    key: `message/${marker}`,
    runAction: () =>
      getActions(scope, "chat").sendMessage(
        { employeeId, taskId: null },
        { text: marker },
      ),
  };
}

const planNextStep = planOnTask(({ scope, user, company, task }) => {
  const toStatus = getNextStatus(task.status);
  const hasResponse = scope.view.getDocument(
    `formResponses/${task.id}_${user.id}`,
  );
  if (toStatus === "done" && task.formTemplateId && !hasResponse) {
    const { id: templateId, name: templateName, fields } = company.template;
    const form = {
      taskId: task.id,
      taskTitle: task.title,
      templateId,
      templateName,
      fields,
    };
    return {
      key: `form/${task.id}/${user.id}`,
      runAction: () =>
        getActions(scope, "forms").submitForm(form, {
          [fields[0].key]: "Checked",
        }),
    };
  }
  return {
    key: `status/${task.id}/${user.id}/${toStatus}`,
    runAction: () => getActions(scope, "tasks").changeStatus(task.id, toStatus),
  };
});

const planProblem = planOnTask(({ scope, task, marker }) => ({
  key: `note/${marker}`,
  runAction: () =>
    getActions(scope, "tasks").reportProblem(task.id, {
      problemKind: "other",
      note: marker,
    }),
}));

function planWorkStatus({ scope, user, seed }) {
  const otherStatuses = scope
    .getCompany()
    .statuses.filter((status) => status !== scope.getUser().currentStatus);
  const status = pickOne(otherStatuses, seed);
  return {
    key: `workStatus/${user.id}/${status}`,
    runAction: () => getActions(scope, "workStatus").setStatus(status),
  };
}

function planMarkedPoint({ scope, marker }) {
  return {
    key: `markedPoint/${marker}`,
    runAction: () =>
      getActions(scope, "markedPoints").savePoint(
        { lat: 42.37, lng: -71.1 },
        { label: marker, note: "" },
      ),
  };
}

/** A walk's evidence is an unbroken track, which verifyOutcome.js checks as a whole. */
function planWalk({ scope, phone }) {
  const { clock, location } = phone.adapters;
  return {
    key: null,
    async runAction() {
      if (!getActions(scope, "tracks").recording) {
        await getActions(scope, "tracks").startRecording();
      }
      const legs = [{ distanceM: 200, bearingDegrees: clock.getNow() % 360 }];
      // The task's handler waits for the network, and the operating system does not wait for it.
      location.playRoute(
        buildRoute({
          start: location.getPosition(),
          startAt: clock.getNow(),
          legs,
        }),
        { batchSize: 100 },
      );
    },
  };
}

function planNewTask({ scope, company, marker, seed }) {
  const fields = {
    title: marker,
    scheduledDate: toDateKey(Date.now()),
    assigneeId: pickOne([company.employee, company.colleague], seed).id,
    formTemplateId: seed % 3 === 0 ? company.template.id : null,
  };
  return {
    key: `task/${marker}`,
    runAction: () => getActions(scope, "dispatch").createTasks([fields]),
  };
}

function planTaskCall(runCall) {
  return planOnTask((context) => ({
    key: `call/${context.task.id}`,
    runAction: () => runCall(getActions(context.scope, "dispatch"), context),
  }));
}

const planEdit = planTaskCall((dispatch, { task, marker }) =>
  dispatch.updateTask(task, { ...task, description: marker }),
);
const planCancellation = planTaskCall((dispatch, { task }) =>
  dispatch.cancelTask(task),
);
const planDeletion = planTaskCall((dispatch, { task }) =>
  dispatch.deleteTask(task),
);
const planReassignment = planTaskCall(
  (dispatch, { task, company: { employee, colleague } }) =>
    dispatch.updateTask(task, {
      ...task,
      assigneeId: task.assigneeId === employee.id ? colleague.id : employee.id,
    }),
);

// A planner that is listed more often is chosen more often.
export default {
  employee: [
    planNextStep,
    planNextStep,
    planNextStep,
    planProblem,
    planMessage,
    planMessage,
    planWorkStatus,
    planWorkStatus,
    planMarkedPoint,
    planWalk,
  ],
  dispatcher: [
    planNewTask,
    planNewTask,
    planNewTask,
    planEdit,
    planEdit,
    planReassignment,
    planCancellation,
    planDeletion,
    planMessage,
    planMessage,
  ],
};
