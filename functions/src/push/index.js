import {
  onDocumentCreated,
  onDocumentWritten,
} from "firebase-functions/firestore";

import defineCallable from "../callable/defineCallable.js";
import notifyOfProblem from "./notifyOfProblem.js";
import notifyOfTaskChange from "./notifyOfTaskChange.js";
import { registerPushToken, unregisterPushToken } from "./pushTokens.js";

export default function createPushFunctions(dependencies) {
  const secrets = dependencies.secrets.pushGateway;

  return {
    registerPushToken: defineCallable(dependencies, {
      ...registerPushToken,
      options: { secrets },
    }),
    unregisterPushToken: defineCallable(dependencies, unregisterPushToken),
    notifyOfTaskChange: onDocumentWritten(
      { document: "tasks/{taskId}", retry: true, secrets },
      (event) => notifyOfTaskChange(dependencies, event.data),
    ),
    notifyOfProblem: onDocumentCreated(
      { document: "flags/{flagId}", retry: true, secrets },
      (event) => notifyOfProblem(dependencies, event.data),
    ),
  };
}
