import {
  getFormResponseId,
  listFormAttachments,
} from "@crewline/functions/domain/forms/answers";

import withdrawAttachments from "../uploads/withdrawAttachments";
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
    handleDiscarded: ({ payload: { response } }, context) =>
      withdrawAttachments(
        listFormAttachments(response.fields, response.values),
        context,
      ),
    describeItem: ({ taskTitle, response }, t) => ({
      icon: "clipboard-text-outline",
      title: taskTitle,
      detail: t("forms.queue.submit", { name: response.templateName }),
    }),
  }),
};
