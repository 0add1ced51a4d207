import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Text from "~/components/Text";

/** Leads from a closed task to `nextTask`, today's next open one, or back to the list when there is none. */
export default function NextTaskBar({ nextTask }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!nextTask) {
    return (
      <Button
        variant="tonal"
        label={t("taskDetail.backToTasks")}
        onPress={() => navigation.popTo("Tasks")}
        testID="back-to-tasks"
      />
    );
  }
  return (
    <>
      <Text variant="caption" align="center" numberOfLines={1}>
        {t("taskDetail.upNext", { title: nextTask.title })}
      </Text>
      <Button
        variant="tonal"
        icon="arrow-right"
        label={t("taskDetail.openNext")}
        onPress={() =>
          navigation.replace("TaskDetail", { taskId: nextTask.id })
        }
        testID="open-next-task"
      />
    </>
  );
}
