import getCompanyDocument from "../callable/getCompanyDocument.js";
import unassignOpenTasks from "../tasks/unassignOpenTasks.js";
import { assertNotLastAdmin } from "./membershipChecks.js";

export default async function setUserRole(context) {
  const { userId, role } = context.input;
  const path = `users/${userId}`;

  await context.firestore.runTransaction(async (transaction) => {
    const transactionContext = { ...context, transaction };
    const user = await getCompanyDocument(transactionContext, path);
    if (role !== "admin") {
      await assertNotLastAdmin(transactionContext, user);
    }
    transaction.update(context.firestore.doc(path), { role });
  });

  // Only an employee has a task list.
  if (role !== "employee") {
    await unassignOpenTasks(context, userId);
  }
  return {};
}
