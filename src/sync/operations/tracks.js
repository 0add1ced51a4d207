function getWrites({
  companyId,
  userId,
  trackId,
  summary,
  chunk,
  stops,
  presence,
}) {
  const trackPath = `tracks/${trackId}`;
  const buildPartWrite = (collectionName, part) => ({
    type: "create",
    path: `${trackPath}/${collectionName}/${part.index}`,
    data: { companyId, userId, trackId, ...part },
    serverTimeField: "receivedAt",
  });

  return [
    {
      type: "merge",
      path: trackPath,
      data: { companyId, userId, ...summary },
      serverTimeField: "receivedAt",
    },
    ...(chunk ? [buildPartWrite("points", chunk)] : []),
    ...stops.map((stop) => buildPartWrite("stops", stop)),
    { type: "update", path: `users/${userId}`, data: presence },
  ];
}

export default {
  // The rules deny a lower `revision`, so a delayed copy cannot overwrite a later update.
  updateTrack: {
    isBatchable: true,
    getGroupKeys: ({ trackId }) => [`tracks/${trackId}`],
    getListKey: ({ trackId }) => trackId,
    getWrites,
    isAlreadyApplied: (serverTrack, { summary }) =>
      serverTrack.revision >= summary.revision,
    describeItem: ({ summary }, t) => ({
      icon: "map-marker-path",
      title: t("tracks.queueItem.title"),
      detail: t(`tracks.queueItem.${summary.state}`, {
        count: Math.round(summary.durationS / 60),
      }),
    }),
  },
};
