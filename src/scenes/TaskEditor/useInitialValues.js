import { isAssignable } from "@crewline/functions/domain/tasks/assignees";
import { useState } from "react";

import useAdapters from "~/hooks/useAdapters";
import useUserScope from "~/hooks/useUserScope";
import {
  createDuplicateValues,
  createNewTaskValues,
  toFormValues,
} from "~/lib/dispatch/taskForm";

export default function useInitialValues({ mode, sourceTask, params }) {
  const { clock } = useAdapters();
  const { view } = useUserScope();

  function isAvailable(collection, id) {
    const document = view.getDocument(`${collection}/${id}`);
    if (!document) return false;
    return collection === "users" ? isAssignable(document) : !document.archived;
  }

  const [initialValues] = useState(() => {
    const nowMs = clock.getNow();
    if (mode === "new") return createNewTaskValues({ ...params, nowMs });
    return mode === "edit"
      ? toFormValues(sourceTask)
      : createDuplicateValues(sourceTask, { nowMs, isAvailable });
  });
  return initialValues;
}
