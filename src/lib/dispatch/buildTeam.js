import { isAssignable } from "@crewline/functions/domain/tasks/assignees";

import groupBy from "~/lib/groupBy";

/**
 * Splits a day's `tasks` into `rows` of `{ member, tasks }`, in the order of
 * `members`, and `unassignedTasks`. A member who can no longer be assigned has
 * a row only on a day with tasks, so the rows always add up to the day's totals.
 */
export default function buildTeam(members, tasks) {
  const tasksByAssigneeId = groupBy(tasks, ({ assigneeId }) => assigneeId);
  return {
    rows: members
      .filter(
        (member) => isAssignable(member) || tasksByAssigneeId.has(member.id),
      )
      .map((member) => ({
        member,
        tasks: tasksByAssigneeId.get(member.id) ?? [],
      })),
    unassignedTasks: tasksByAssigneeId.get(null) ?? [],
  };
}
