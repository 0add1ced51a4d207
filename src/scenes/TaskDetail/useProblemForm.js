import {
  MAX_NOTE_LENGTH,
  PROBLEM_KINDS,
} from "@crewline/functions/domain/tasks/history";
import { useTranslation } from "react-i18next";

import { useToast } from "~/components/FeedbackProvider";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useSchemaForm from "~/hooks/useSchemaForm";

const PROBLEM_SCHEMA = {
  type: "object",
  properties: {
    problemKind: { enum: PROBLEM_KINDS },
    note: { type: "string", maxLength: MAX_NOTE_LENGTH },
  },
  if: { properties: { problemKind: { const: "other" } } },
  then: { properties: { note: { type: "string", pattern: "\\S" } } },
};

/** The form lives outside its sheet, so closing the sheet keeps what was typed. */
export default function useProblemForm(taskId, { onSent }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const { reportProblem } = useActions("tasks");

  const form = useSchemaForm({
    schema: PROBLEM_SCHEMA,
    defaultValues: { problemKind: null, note: "" },
    async onSubmit(values) {
      await reportProblem(taskId, values);
      haptics.playFeedback("success");
      showToast(t("taskDetail.problem.sent"));
      onSent();
      form.reset();
    },
  });
  return form;
}
