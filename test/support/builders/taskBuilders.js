import buildNewTask from "@crewline/functions/domain/tasks/buildNewTask";
import moment from "moment";

/** A general task, by default for today and without times. Any field can be overridden. */
export function buildTask(overrides = {}) {
  const scheduledDate = moment(overrides.plannedStart ?? Date.now()).format(
    "YYYY-MM-DD",
  );
  return {
    ...buildNewTask({
      fields: { title: "Replace air filters", scheduledDate },
      companyId: "company",
      createdBy: "dispatcher",
      updatedAt: 0,
    }),
    ...overrides,
  };
}

/** The fields that turn a task into an Address task. */
export const ADDRESS_FIELDS = {
  subtype: "address",
  address: "45 Prospect St, Cambridge",
  lat: 42.3668,
  lng: -71.1029,
};

export function buildTag(overrides = {}) {
  return {
    uid: "04A2246B5C1180",
    label: "Roof hatch",
    lat: null,
    lng: null,
    archived: false,
    ...overrides,
  };
}

export function buildTemplateField(overrides = {}) {
  return {
    key: "summary",
    label: "Summary",
    type: "text",
    required: true,
    options: [],
    ...overrides,
  };
}

export function buildTemplate(overrides = {}) {
  return {
    name: "Inspection report",
    fields: [buildTemplateField()],
    archived: false,
    ...overrides,
  };
}

export function buildFormResponse(overrides = {}) {
  const { name, fields } = buildTemplate();
  return {
    templateId: "template",
    templateName: name,
    fields,
    values: { summary: "No leaks" },
    submitted: false,
    submittedAt: overrides.submitted ? 1_800_000_000_000 : null,
    revision: 1,
    ...overrides,
  };
}
