import DomainError from "../../domain/DomainError.js";
import { getFormResponseId } from "../../domain/forms/answers.js";
import { canDispatch } from "../../domain/roles.js";
import { wasEverAssignedTo } from "../../domain/tasks/assignees.js";
import getCompanyDocument from "../callable/getCompanyDocument.js";

/**
 * Checks that the caller may attach a file to `owner`, and returns the owner
 * fields of the attachment record. The form response or message need not exist
 * yet, because uploads and the queue's other writes are sent independently.
 */
export default function resolveOwner(context, owner) {
  return owner.type === "form"
    ? resolveFormOwner(context, owner)
    : resolveMessageOwner(context, owner);
}

async function resolveFormOwner(context, { taskId }) {
  const { caller, input } = context;
  const task = await getCompanyDocument(context, `tasks/${taskId}`);
  if (!wasEverAssignedTo(task, caller.id)) {
    throw new DomainError(
      "notAllowed",
      `task ${taskId} was never assigned to user ${caller.id}`,
    );
  }
  if (input.kind === "file") {
    throw new DomainError("invalidInput", "no form field accepts kind file");
  }
  const ownerId = getFormResponseId(taskId, caller.id);
  return {
    ownerType: "form",
    ownerId,
    ownerPath: `formResponses/${ownerId}`,
    employeeId: caller.id,
  };
}

async function resolveMessageOwner(context, owner) {
  const { caller } = context;
  const { employeeId, threadId, messageId } = owner;
  const isThreadOfEmployee =
    threadId === employeeId || threadId.startsWith(`${employeeId}_`);
  const canSend = caller.id === employeeId || canDispatch(caller);
  if (!isThreadOfEmployee || !canSend) {
    throw new DomainError(
      "notAllowed",
      `user ${caller.id} cannot send to thread ${threadId} of employee ${employeeId}`,
    );
  }
  await getCompanyDocument(context, `users/${employeeId}`);
  return {
    ownerType: "message",
    ownerId: messageId,
    ownerPath: `threads/${threadId}/messages/${messageId}`,
    employeeId,
  };
}
