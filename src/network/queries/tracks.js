/** `owner` is `{ companyId, userId }`. The rules need both filters to allow an employee's query. */
function getOwnerFilters({ companyId, userId }) {
  return [
    ["companyId", "==", companyId],
    ["userId", "==", userId],
  ];
}

export function getTrackQuery(trackId) {
  return { collection: "tracks", id: trackId };
}

export function getLatestTracksQuery(owner, limit) {
  return {
    collection: "tracks",
    where: getOwnerFilters(owner),
    orderBy: [["startedAt", "desc"]],
    limit,
  };
}

export function getTrackPointsQuery(owner, trackId) {
  return {
    collection: `tracks/${trackId}/points`,
    where: getOwnerFilters(owner),
  };
}

export function getTrackStopsQuery(owner, trackId) {
  return {
    collection: `tracks/${trackId}/stops`,
    where: getOwnerFilters(owner),
  };
}
