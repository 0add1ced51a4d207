/** The tasks scheduled after `firstDay`, up to and including `lastDay`. Without `assigneeId` it covers the company. */
export function getLaterTasksQuery(
  { companyId, assigneeId },
  firstDay,
  lastDay,
) {
  return {
    collection: "tasks",
    where: [
      ["companyId", "==", companyId],
      ...(assigneeId ? [["assigneeId", "==", assigneeId]] : []),
      ["scheduledDate", ">", firstDay],
      ["scheduledDate", "<=", lastDay],
    ],
  };
}
