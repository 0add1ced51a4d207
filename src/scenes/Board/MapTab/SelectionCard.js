import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import MemberStatus from "~/containers/MemberStatus";
import TaskCard from "~/containers/TaskCard";
import useMember from "~/hooks/useMember";
import { useFormatters } from "~/lib/format";
import { createThemedStyles } from "~/theme";

import useBoardNavigation from "../useBoardNavigation";

/** The selected `task`, or else the selected `person`. */
export default function SelectionCard({ task, person, day, nowMs }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge } = useFormatters();
  const { openTask, openEmployee } = useBoardNavigation(day);
  const assignee = useMember(task?.assigneeId);

  if (task) {
    return (
      <TaskCard
        task={task}
        day={day}
        nowMs={nowMs}
        caption={assignee?.name ?? t("board.unassigned")}
        onPress={openTask}
        style={styles.card}
      />
    );
  }
  return (
    <Card
      onPress={() => openEmployee(person.id)}
      style={styles.card}
      testID="selected-member"
    >
      <ListRow
        avatarName={person.name}
        title={person.name}
        subtitle={t("board.map.positionAge", {
          age: formatAge(person.lastPositionAt, nowMs),
        })}
        trailing={<MemberStatus member={person} />}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderColor: colors.floatingBorder },
}));
