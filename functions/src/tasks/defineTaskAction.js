import { DISPATCH_ROLES } from "../../domain/roles.js";
import {
  createObjectSchema,
  ID_SCHEMA,
  INSTANT_SCHEMA,
} from "../../domain/schemaParts.js";
import getCompanyDocument from "../callable/getCompanyDocument.js";
import { appendHistory, clampToServerTime, patchTask } from "./taskWrites.js";

/**
 * Returns the definition of a dispatcher's callable on one task. `planChange`
 * receives the request's context plus `task` and `updatedAt`, and returns the
 * `patch` and the `historyEntries` to write. `properties` adds input fields.
 */
export default function defineTaskAction({ properties, planChange }) {
  return {
    roles: DISPATCH_ROLES,
    schema: createObjectSchema({
      taskId: ID_SCHEMA,
      updatedAt: INSTANT_SCHEMA,
      ...properties,
    }),
    async handleRequest(context) {
      const task = await getCompanyDocument(
        context,
        `tasks/${context.input.taskId}`,
      );
      const updatedAt = clampToServerTime(context.input.updatedAt);
      const { patch = {}, historyEntries = [] } = await planChange({
        ...context,
        task,
        updatedAt,
      });

      patchTask(context, task.id, patch);
      for (const entry of historyEntries) {
        appendHistory(context, task.id, { ...entry, at: updatedAt });
      }
    },
  };
}
