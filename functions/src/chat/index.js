import { onDocumentWritten } from "firebase-functions/firestore";

import defineQueuedCallable from "../callable/defineQueuedCallable.js";
import flagMessageUrgent from "./flagMessageUrgent.js";
import handleMessageWrite from "./handleMessageWrite.js";
import updateThreadSummary from "./updateThreadSummary.js";

export default function createChatFunctions(dependencies) {
  return {
    flagMessageUrgent: defineQueuedCallable(dependencies, flagMessageUrgent),
    handleMessageWrite: onDocumentWritten(
      {
        document: "threads/{threadId}/messages/{messageId}",
        retry: true,
        secrets: dependencies.secrets.pushGateway,
      },
      (event) => handleMessageWrite(dependencies, event.data),
    ),
    handleReceiptWrite: onDocumentWritten(
      { document: "threads/{threadId}/readReceipts/{userId}", retry: true },
      (event) => updateThreadSummary(dependencies, event.params.threadId),
    ),
  };
}
