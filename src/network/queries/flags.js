export function getUnreviewedFlagsQuery(companyId) {
  return {
    collection: "flags",
    where: [
      ["companyId", "==", companyId],
      ["reviewedAt", "==", null],
    ],
  };
}

export function getTaskFlagsQuery(companyId, taskId) {
  return {
    collection: "flags",
    where: [
      ["companyId", "==", companyId],
      ["taskId", "==", taskId],
    ],
  };
}
