import buildHistoryEntry from "@crewline/functions/domain/tasks/buildHistoryEntry";

/** Returns the payload of the `submitForm` operation, without its `historyId`. */
export default function buildSubmission({ form, values, user, fix, at }) {
  const { taskId, taskTitle, templateId, templateName, fields } = form;
  const ids = { companyId: user.companyId, taskId, userId: user.id };

  return {
    taskId,
    taskTitle,
    entry: buildHistoryEntry({
      ...fix,
      ...ids,
      userName: user.name,
      event: "form",
      at,
    }),
    response: {
      ...ids,
      templateId,
      templateName,
      fields,
      values,
      submitted: true,
      submittedAt: at,
      revision: 1,
    },
  };
}
