import getCompanyDocument from "../callable/getCompanyDocument.js";
import unassignOpenTasks from "../tasks/unassignOpenTasks.js";
import { assertNotLastAdmin, assertSeatAvailable } from "./membershipChecks.js";

/**
 * The Auth account stays enabled: the rules and callables refuse an inactive
 * user, and the app needs its session to read why.
 */
export default async function setUserActive(context) {
  const { userId, active } = context.input;
  const path = `users/${userId}`;

  await context.firestore.runTransaction(async (transaction) => {
    const transactionContext = { ...context, transaction };
    const user = await getCompanyDocument(transactionContext, path);
    if (user.active === active) {
      return;
    }
    if (active) {
      await assertSeatAvailable(transactionContext);
    } else {
      await assertNotLastAdmin(transactionContext, user);
    }
    transaction.update(context.firestore.doc(path), {
      active,
      isRecording: false,
    });
  });

  // Also runs for a user who was already inactive, so a retry completes an interrupted call.
  if (!active) {
    await unassignOpenTasks(context, userId);
  }
  return {};
}
