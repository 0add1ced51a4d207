import { getFormResponseId } from "@crewline/functions/domain/forms/answers";

import defineTaskWork from "./defineTaskWork";

export default {
  submitForm: defineTaskWork({
    getExtraWrites: ({ response }) => [
      {
        type: "merge",
        path: `formResponses/${getFormResponseId(response.taskId, response.userId)}`,
        data: response,
        serverTimeField: "receivedAt",
      },
    ],
    getFormResponse: ({ response }) => response,
    describeItem: ({ taskTitle, response }, t) => ({
      icon: "clipboard-text-outline",
      title: taskTitle,
      detail: t("forms.queue.submit", { name: response.templateName }),
    }),
  }),
};
