import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ListRow from "~/components/ListRow";
import TaskStatusPill from "~/components/TaskStatusPill";
import Text from "~/components/Text";
import useTask from "~/hooks/useTask";
import { createThemedStyles } from "~/theme";

/** `storedTitle` is the summary's copy, for a task that the user can no longer read. */
export default function TaskHeader({ taskId, storedTitle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { task, isDeleted, isDenied } = useTask(taskId);
  const title = task?.title ?? storedTitle ?? t("chat.unknownTask");

  const rowProps = task
    ? {
        subtitle: (
          <View style={styles.details}>
            <TaskStatusPill status={task.status} />
            <Text variant="caption" numberOfLines={1} style={styles.address}>
              {task.address}
            </Text>
          </View>
        ),
        accessibilityLabel: t("chat.thread.openTask", { title }),
        onPress: () =>
          navigation.navigate("TaskDetail", { taskId }, { pop: true }),
      }
    : {
        tone: "neutral",
        subtitle: isDeleted || isDenied ? t("chat.thread.taskGone") : null,
      };

  return (
    <ListRow
      icon="clipboard-text-outline"
      title={title}
      titleLineCount={1}
      style={styles.header}
      testID="thread-task"
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  details: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: 2,
  },
  address: { flex: 1 },
}));
