import {
  getFormResponseId,
  isAnswered,
} from "@crewline/functions/domain/forms/answers";
import { isMediaField } from "@crewline/functions/domain/forms/fieldTypes";

import groupBy from "~/lib/groupBy";
import summarizeTaskWork from "~/lib/report/summarizeTaskWork";

import { formatInstant, toMinutes } from "./formatCells";

const COLUMNS = {
  date: ({ task }) => task.scheduledDate,
  title: ({ task }) => task.title,
  assignee: ({ assignee }) => assignee?.name,
  status: ({ task }, t) => t(`common.taskStatus.${task.status}`),
  address: ({ task }) => task.address,
  plannedStart: ({ task }) => formatInstant(task.plannedStart),
  plannedEnd: ({ task }) => formatInstant(task.plannedEnd),
  actualStart: ({ visit }) => formatInstant(visit?.from),
  actualEnd: ({ visit }) =>
    visit?.isOngoing ? null : formatInstant(visit?.to),
  onSite: ({ visit }) => visit && toMinutes(visit.to - visit.from),
  tag: ({ tag }, t) => tag && t(`report.tag.${tag}`),
  arrival: ({ arrival }, t) =>
    arrival &&
    t(
      arrival.verdict === "offSite"
        ? "export.offSite"
        : `report.arrival.${arrival.verdict}`,
    ),
  arrivalDistance: ({ arrival }) => arrival?.distanceM,
  contactName: ({ task }) => task.contactName,
  contactPhone: ({ task }) => task.contactPhone,
  description: ({ task }) => task.description,
  form: ({ response }) => response?.templateName,
};

/** Returns a header and one row per task, with a column for each question of the forms that were submitted. */
export default function buildTaskTable(
  { tasks, users, history, responses },
  nowMs,
  t,
) {
  const usersById = new Map(users.map((user) => [user.id, user]));
  const historyByTaskId = groupBy(history, (entry) => entry.taskId);
  const responsesById = new Map(
    responses
      .filter(({ submitted }) => submitted)
      .map((response) => [response.id, response]),
  );

  const records = tasks.map((task) => {
    const response = responsesById.get(
      getFormResponseId(task.id, task.assigneeId),
    );
    return {
      task,
      response,
      assignee: usersById.get(task.assigneeId),
      answersById: readAnswers(response, t),
      ...summarizeTaskWork(task, historyByTaskId.get(task.id) ?? [], nowMs),
    };
  });
  const headersById = new Map(
    records.flatMap(({ answersById }) =>
      [...answersById].map(([id, { header }]) => [id, header]),
    ),
  );

  return [
    [
      ...Object.keys(COLUMNS).map((name) => t(`export.column.${name}`)),
      ...headersById.values(),
    ],
    ...records.map((record) => [
      ...Object.values(COLUMNS).map((getCell) => getCell(record, t) ?? null),
      ...[...headersById.keys()].map(
        (id) => record.answersById.get(id)?.cell ?? null,
      ),
    ]),
  ];
}

// A question that was reworded gets a column of its own, so no answer stands under another question.
function readAnswers(response, t) {
  return new Map(
    (response?.fields ?? []).map((field) => [
      [response.templateId, field.key, field.label].join("\n"),
      {
        header: t("export.column.answer", {
          form: response.templateName,
          label: field.label,
        }),
        cell: formatAnswer(field, response.values[field.key], t),
      },
    ]),
  );
}

function formatAnswer(field, value, t) {
  if (!isAnswered(value)) {
    return null;
  }
  if (isMediaField(field)) {
    return value.map(({ fileName }) => fileName).join(", ");
  }
  if (field.type === "nfc") {
    return value.tagLabel ?? value.uid;
  }
  return field.type === "bool" ? t(value ? "common.yes" : "common.no") : value;
}
