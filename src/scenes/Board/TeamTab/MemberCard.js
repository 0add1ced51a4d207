import { memo } from "react";

import Card from "~/components/Card";
import LastSeen from "~/components/LastSeen";
import ListRow from "~/components/ListRow";
import TaskProgress from "~/components/TaskProgress";
import MemberStatus from "~/containers/MemberStatus";
import useMember from "~/hooks/useMember";

function MemberCard({ userId, doneCount, taskCount, nowMs, onPress, style }) {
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
        subtitle={<LastSeen member={member} nowMs={nowMs} />}
        trailing={<MemberStatus member={member} />}
      />
      <TaskProgress doneCount={doneCount} taskCount={taskCount} />
    </Card>
  );
}

export default memo(MemberCard);
