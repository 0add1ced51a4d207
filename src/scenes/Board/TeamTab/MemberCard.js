import { memo } from "react";

import Card from "~/components/Card";
import LastSeen from "~/components/LastSeen";
import ListRow from "~/components/ListRow";
import TaskProgress from "~/components/TaskProgress";
import MemberStatus from "~/containers/MemberStatus";
import useMember from "~/hooks/useMember";

import CurrentTask from "./CurrentTask";

/** The status, last seen time and current task are about now, so only today shows them. */
function MemberCard({
  userId,
  isToday,
  currentTask,
  doneCount,
  taskCount,
  nowMs,
  onPress,
  style,
}) {
  const member = useMember(userId);
  if (!member) return null;

  return (
    <Card
      onPress={() => onPress(userId)}
      style={style}
      testID={`member-card-${userId}`}
    >
      <ListRow
        avatarName={member.name}
        title={member.name}
        subtitle={isToday ? <LastSeen member={member} nowMs={nowMs} /> : null}
        trailing={
          isToday || !member.active ? <MemberStatus member={member} /> : null
        }
      />
      {isToday && currentTask ? <CurrentTask task={currentTask} /> : null}
      <TaskProgress doneCount={doneCount} taskCount={taskCount} />
    </Card>
  );
}

export default memo(MemberCard);
