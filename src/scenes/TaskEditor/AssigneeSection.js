import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";
import { useMemo, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import SelectField from "~/components/SelectField";
import AssigneeSheet from "~/containers/AssigneeSheet";
import useMember from "~/hooks/useMember";

import OverlapWarning from "./OverlapWarning";

export default function AssigneeSection({ control, editedTask }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: "assigneeId" });
  const schedule = useWatch({ control, name: "schedule" });
  const repeat = useWatch({ control, name: "repeat" });
  const pin = useWatch({ control, name: "pin" });
  const subtype = useWatch({ control, name: "subtype" });
  const assigneeId = field.value;
  const assignee = useMember(assigneeId);
  const isClosed = Boolean(editedTask) && !isTaskOpen(editedTask);

  const draft = useMemo(
    () => ({
      id: editedTask?.id,
      status: editedTask?.assigneeId === assigneeId ? editedTask.status : "new",
      assigneeId,
      ...schedule,
      ...(subtype === "address" && pin),
    }),
    [assigneeId, editedTask, pin, schedule, subtype],
  );

  return (
    <>
      <SelectField
        label={t("editor.assignee.label")}
        icon="account-outline"
        value={assignee?.name}
        placeholder={t("board.unassigned")}
        error={fieldState.error?.message}
        helperText={isClosed ? t("editor.assignee.closed") : undefined}
        isDisabled={isClosed}
        onPress={() => setIsOpen(true)}
        testID="task-assignee"
      />
      {assignee && !isClosed ? (
        <OverlapWarning
          taskId={editedTask?.id}
          assignee={assignee}
          schedule={schedule}
          repeat={repeat}
        />
      ) : null}
      <AssigneeSheet
        isOpen={isOpen}
        task={draft}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
