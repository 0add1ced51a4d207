import { getFormResponseId } from "@crewline/functions/domain/forms/answers";

import { MINUTE_MS } from "./timeline.mjs";

function buildField(key, type, label, { required = false, options = [] } = {}) {
  return { key, label, type, required, options };
}

const TEMPLATES = {
  inspection: {
    name: "Inspection report",
    fields: [
      buildField("temperature", "number", "Supply air temperature, °C", {
        required: true,
      }),
      buildField("hasLeaks", "bool", "Any leaks found?", { required: true }),
      buildField("belt", "choice", "Belt condition", {
        required: true,
        options: ["Good", "Worn", "Replaced"],
      }),
      buildField("video", "video", "Video of the unit running", {
        required: true,
      }),
      buildField("voiceNote", "audio", "Voice note"),
      buildField("photo", "photo", "Photo of the nameplate"),
      buildField("unitTag", "nfc", "Tag on the unit"),
      buildField("remarks", "text", "Remarks"),
    ],
  },
  checklist: {
    name: "Service checklist",
    fields: [
      buildField("unitCount", "number", "Units serviced", { required: true }),
      buildField("condition", "choice", "Condition on arrival", {
        required: true,
        options: ["Good", "Fair", "Poor"],
      }),
      buildField("needsFollowUp", "bool", "Follow-up visit needed?", {
        required: true,
      }),
      buildField("remarks", "text", "Remarks"),
    ],
  },
};

const VALUES_BY_TEMPLATE = {
  checklist: {
    unitCount: 6,
    condition: "Fair",
    needsFollowUp: false,
    remarks:
      "The third-floor filters were clogged. Suggest changing them every two months.",
  },
};

export function hasSubmittedForm(task) {
  return Boolean(task.template) && task.status === "done";
}

export function getSubmittedAt(task) {
  return task.statusTimes.done - MINUTE_MS;
}

export default function buildForms({ tasks, toId }) {
  const templates = Object.entries(TEMPLATES).map(([key, template]) => ({
    path: `formTemplates/${toId(key)}`,
    data: { ...template, archived: false },
  }));
  return [
    ...templates,
    ...tasks.filter(hasSubmittedForm).map((task) => buildResponse(task, toId)),
  ];
}

function buildResponse(task, toId) {
  const { name, fields } = TEMPLATES[task.template];
  const userId = toId(task.assignee);
  return {
    path: `formResponses/${getFormResponseId(task.id, userId)}`,
    data: {
      taskId: task.id,
      userId,
      templateId: toId(task.template),
      templateName: name,
      fields,
      values: VALUES_BY_TEMPLATE[task.template],
      submitted: true,
      submittedAt: getSubmittedAt(task),
      revision: 1,
      receivedAt: new Date(getSubmittedAt(task)),
    },
  };
}
