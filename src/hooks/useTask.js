import { getTaskQuery } from "~/network/queries/tasks";

import useDocument from "./useDocument";

/** `task` is null while it loads, and when it is deleted (`isDeleted`) or someone else's (`isDenied`). */
export default function useTask(taskId) {
  const { document, ...state } = useDocument(
    taskId ? getTaskQuery(taskId) : null,
  );
  const isDeleted = Boolean(document?.deletedAt);
  return { ...state, task: isDeleted ? null : document, isDeleted };
}
