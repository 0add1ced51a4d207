import { isAssignable } from "@crewline/functions/domain/tasks/assignees";
import { useTranslation } from "react-i18next";

import OptionSheet from "~/components/OptionSheet";
import useActions from "~/hooks/useActions";
import { useFormatters } from "~/lib/format";

export default function RowAssigneeSheet({
  item: { row, assignee },
  users,
  onClose,
}) {
  const { t } = useTranslation();
  const { compareText } = useFormatters();
  const { chooseAssignee } = useActions("import");

  const isCandidate = (user) =>
    assignee.candidates.some(({ id }) => id === user.id);
  const userOptions = users
    .filter(isAssignable)
    .sort(
      (a, b) => isCandidate(b) - isCandidate(a) || compareText(a.name, b.name),
    )
    .map(({ id, name, email }) => ({
      value: id,
      label: name,
      description: email,
      avatarName: name,
    }));

  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={t("import.assigneeQuestion", { text: row.assignee })}
      options={[
        ...userOptions,
        {
          value: null,
          label: t("import.leaveUnassigned"),
          icon: "account-off-outline",
          tone: "neutral",
        },
      ]}
      value={assignee.isUnresolved ? undefined : (assignee.user?.id ?? null)}
      onSelect={(userId) => chooseAssignee(row.assignee, userId)}
      testID="import-assignee-sheet"
    />
  );
}
