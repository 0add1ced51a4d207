import { getRequiredProgress } from "@crewline/functions/domain/forms/answers";
import { useMemo } from "react";
import { useShallow } from "zustand/shallow";

import { getFormTemplateQuery } from "~/network/queries/catalog";
import { getFormResponseQuery } from "~/network/queries/forms";

import useDocument from "./useDocument";
import useUserStore from "./useUserStore";

/** A phone that cannot scan must still be able to submit, so a waived scan makes NFC fields optional. */
function applyScanWaiver(fields, isScanWaived) {
  return isScanWaived
    ? fields.map((field) =>
        field.type === "nfc" ? { ...field, required: false } : field,
      )
    : fields;
}

/**
 * The form that `userId` has on a task. `form` is null until it is loaded, and
 * keeps its identity while answers change. `response` is the submitted one, or null.
 */
export function useFormDefinition(taskId, task, userId) {
  const draftForm = useUserStore(
    "forms",
    useShallow(({ draftsByTaskId }) => {
      const { values, ...form } = draftsByTaskId[taskId] ?? {};
      return values ? form : null;
    }),
  );
  const templateId = task?.formTemplateId;
  const { document: template, ...templateState } = useDocument(
    templateId ? getFormTemplateQuery(templateId) : null,
  );
  const { document: response } = useDocument(
    userId && (templateId || draftForm)
      ? getFormResponseQuery(taskId, userId)
      : null,
  );
  const taskTitle = task?.title;
  const isScanWaived = Boolean(task?.nfcWaivedBy);

  const form = useMemo(() => {
    const definition =
      draftForm ??
      (template && {
        taskId,
        taskTitle,
        templateId: template.id,
        templateName: template.name,
        fields: template.fields,
      });
    return (
      definition && {
        ...definition,
        fields: applyScanWaiver(definition.fields, isScanWaived),
      }
    );
  }, [draftForm, isScanWaived, taskId, taskTitle, template]);

  return {
    form,
    hasDraft: Boolean(draftForm),
    response: response?.submitted ? response : null,
    templateState,
  };
}

/** `{ answeredCount, requiredCount }` of the draft of `form`. */
export function useFormProgress(form) {
  return useUserStore(
    "forms",
    useShallow(({ draftsByTaskId }) =>
      getRequiredProgress(
        form?.fields ?? [],
        draftsByTaskId[form?.taskId]?.values ?? {},
      ),
    ),
  );
}

/** A summary of the assignee's form on `task`. Only the assignee's phone knows the draft. */
export default function useTaskForm(task) {
  const { form, hasDraft, response } = useFormDefinition(
    task?.id,
    task,
    task?.assigneeId,
  );
  const progress = useFormProgress(form);

  return {
    ...progress,
    name: (response ?? form)?.templateName ?? null,
    hasDraft: hasDraft && !response,
    isSubmitted: Boolean(response),
    response,
  };
}
