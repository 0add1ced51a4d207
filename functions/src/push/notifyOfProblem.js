import toDocument from "../toDocument.js";
import buildProblemNotification from "./notifications/buildProblemNotification.js";
import notifyUsers from "./notifyUsers.js";
import { listActiveDispatcherIds } from "./recipients.js";

/** Tells the dispatchers about a new flag of kind `problem`. */
export default async function notifyOfProblem(dependencies, snapshot) {
  const flag = toDocument(snapshot);
  if (flag.kind !== "problem") {
    return;
  }
  const { companyId } = flag;
  const dispatcherIds = await listActiveDispatcherIds(dependencies, companyId);
  await notifyUsers(dependencies, {
    companyId,
    userIds: dispatcherIds.filter((id) => id !== flag.userId),
    notification: buildProblemNotification(flag),
  });
}
