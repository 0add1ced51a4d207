import Text from "~/components/Text";
import useTasksOfDay from "~/hooks/useTasksOfDay";
import useTodayKey from "~/hooks/useTodayKey";
import { countTasks } from "~/lib/tasks/dayRules";

/** Today's counter, for the side menu. */
export default function MenuCount() {
  const { tasks } = useTasksOfDay({ day: useTodayKey() });
  const { totalCount } = countTasks(tasks);

  return totalCount > 0 ? (
    <Text
      variant="secondary"
      weight="semiBold"

      testID="menu-task-count"
    >
      {totalCount}
    </Text>
  ) : null;
}
