import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useToast } from "~/components/FeedbackProvider";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useSchemaForm from "~/hooks/useSchemaForm";
import {
  findFormErrors,
  listSchedules,
  toTaskFields,
} from "~/lib/dispatch/taskForm";

import useFieldErrorMessage from "./useFieldErrorMessage";

/** The editor's form. It updates `editedTask`, or creates tasks when that is null. Saving a change reviews the flag `flagId`. */
export default function useTaskEditorForm({
  editedTask,
  flagId,
  initialValues,
  onInvalid,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const getMessage = useFieldErrorMessage();
  const { createTasks, updateTask, reviewFlag } = useActions("dispatch");

  function resolveValues(values) {
    const errors = Object.entries(findFormErrors(values, initialValues)).map(
      ([name, reason]) => [
        name,
        { type: "refused", message: getMessage(reason) },
      ],
    );
    return {
      values: errors.length > 0 ? {} : values,
      errors: Object.fromEntries(errors),
    };
  }

  async function saveNewTasks(fields, schedules) {
    const [taskId] = await createTasks(
      schedules.map((schedule) => ({ ...fields, ...schedule })),
    );
    showToast(t("editor.created", { count: schedules.length }), {
      action: {
        label: t("editor.open"),
        onPress: () =>
          navigation.navigate("TaskDetail", { taskId }, { pop: true }),
      },
    });
  }

  async function saveValues(values) {
    const fields = toTaskFields(values, initialValues);
    if (editedTask) {
      await updateTask(editedTask, fields);
      if (flagId && form.isDirty) {
        await reviewFlag({ id: flagId, taskTitle: editedTask.title });
      }
      showToast(t("editor.saved"));
    } else {
      await saveNewTasks(fields, listSchedules(values));
    }
    haptics.playFeedback("success");
    allowLeaving();
    navigation.goBack();
  }

  const form = useSchemaForm({
    resolver: resolveValues,
    defaultValues: initialValues,
    fieldsByReason: { taskClosed: "assigneeId" },
    onSubmit: saveValues,
    onInvalid(errors) {
      haptics.playFeedback("error");
      onInvalid(errors);
    },
  });
  const allowLeaving = useLeaveGuard(form.isDirty);

  return form;
}
