/** Bounded by MAX_POINT_COUNT, beyond which the app adds no point. */
export function getMarkedPointsQuery(companyId, userId) {
  return {
    collection: "markedPoints",
    where: [
      ["companyId", "==", companyId],
      ["userId", "==", userId],
      ["deletedAt", "==", null],
    ],
  };
}
