import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import useMember from "~/hooks/useMember";

export default function AssigneeCard({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assignee = useMember(task.assigneeId);

  return (
    <Card testID="assignee-card">
      {task.assigneeId ? (
        <ListRow
          avatarName={assignee?.name}
          title={assignee?.name ?? t("common.loading")}
          subtitle={[t("taskDetail.assignee"), assignee?.currentStatus]
            .filter(Boolean)
            .join(" · ")}
          onPress={() =>
            navigation.navigate(
              "Employee",
              {
                userId: task.assigneeId,
                day: task.scheduledDate,
              },
              { pop: true },
            )
          }
        />
      ) : (
        <ListRow
          icon="account-question-outline"
          tone="warning"
          title={t("taskDetail.unassigned.title")}
          subtitle={t("taskDetail.unassigned.detail")}
        />
      )}
    </Card>
  );
}
