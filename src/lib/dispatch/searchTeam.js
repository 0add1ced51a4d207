import { matchesSearch } from "~/lib/format";

function getSearchText({ title, address, contactName }, assigneeName) {
  return [title, address, contactName, assigneeName].filter(Boolean).join(" ");
}

/**
 * Narrows a result of `buildTeam` to what matches `query`. A row keeps all of its
 * `tasks` and gains `matchingTasks`; the assignee's name counts as a task's text.
 */
export default function searchTeam({ rows, unassignedTasks }, query) {
  const filterTasks = (tasks, assigneeName) =>
    tasks.filter((task) =>
      matchesSearch(getSearchText(task, assigneeName), query),
    );
  return {
    rows: rows
      .map((row) => ({
        ...row,
        matchingTasks: filterTasks(row.tasks, row.member.name),
        isNameMatch: matchesSearch(row.member.name, query),
      }))
      .filter((row) => row.isNameMatch || row.matchingTasks.length > 0),
    unassignedTasks: filterTasks(unassignedTasks),
  };
}
