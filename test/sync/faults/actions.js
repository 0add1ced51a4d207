import { isScanRequired } from "@crewline/functions/domain/tasks/getStatusBlocker";
import {
  getNextStatus,
  isTaskOpen,
} from "@crewline/functions/domain/tasks/statuses";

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

async function pickPhoto({ phone, marker }) {
  phone.adapters.media.queueFile({ name: `${marker}.jpg` });
  return (await phone.adapters.media.pickPhoto()).file;
}

/** A file that an interrupted Send left in the draft goes with the next message. */
function planMessage(context) {
  const { scope, user, company, marker, seed } = context;
  const employeeId =
    user.role === "employee"
      ? user.id
      : pickOne([company.employee, company.colleague], seed).id;
  const address = { employeeId, taskId: null };
  const { attachFile, sendDraft, updateDraft } = getActions(scope, "chat");
  return {
    key: `message/${marker}`,
    async runAction() {
      await updateDraft(address, { text: marker });
      if (seed % 5 === 0) {
        await attachFile({ address }, await pickPhoto(context));
      }
      await sendDraft(address);
    },
  };
}

/** Returns the form of `task` until the user has submitted it. */
function getOpenForm({ scope, user, company, task }) {
  const hasResponse = scope.view.getDocument(
    `formResponses/${task.id}_${user.id}`,
  );
  if (!task.formTemplateId || hasResponse) {
    return null;
  }
  const { id: templateId, name: templateName, fields } = company.template;
  return {
    taskId: task.id,
    taskTitle: task.title,
    templateId,
    templateName,
    fields,
  };
}

const planFormPhoto = planOnTask((context) => {
  const form = getOpenForm(context);
  return (
    form && {
      key: `formFile/${context.marker}.jpg`,
      runAction: async () =>
        getActions(context.scope, "forms").attachFile(
          { form, key: "photos" },
          await pickPhoto(context),
        ),
    }
  );
});

function planScan({ scope, user, task }, uid) {
  const { identifyTag, recordScan } = getActions(scope, "tasks");
  return {
    key: `scan/${task.id}/${user.id}/${uid}`,
    runAction: () => recordScan(task.id, identifyTag(uid, task)),
  };
}

const planUnknownTagScan = planOnTask((context) =>
  planScan(context, context.marker.padStart(14, "A")),
);

const planNextStep = planOnTask((context) => {
  const { scope, user, company, task } = context;
  const toStatus = getNextStatus(task.status);
  if (toStatus === "in_progress" && isScanRequired(task)) {
    return planScan(context, company.tag.uid);
  }
  const form = toStatus === "done" && getOpenForm(context);
  if (form) {
    return {
      key: `form/${task.id}/${user.id}`,
      runAction: () =>
        getActions(scope, "forms").submitForm(form, { summary: "Checked" }),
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
    scheduledDate: company.scheduledDate,
    assigneeId: pickOne([company.employee, company.colleague], seed).id,
    formTemplateId: seed % 3 === 0 ? null : company.template.id,
    nfcTagId: seed % 5 < 2 ? company.tag.id : null,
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
const planWaiver = planTaskCall((dispatch, { task }) =>
  dispatch.waiveScan(task),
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
    planNextStep,
    planNextStep,
    planUnknownTagScan,
    planFormPhoto,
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
    planWaiver,
    planMessage,
    planMessage,
  ],
};
