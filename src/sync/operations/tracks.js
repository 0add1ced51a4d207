/** A stored update can have `route: null`, and then writes only the user's position. */
function getWrites({ companyId, userId, trackId, summary, presence, route }) {
  const buildUserWrite = (data) => ({
    type: "update",
    path: `users/${userId}`,
    data,
  });
  if (!route) {
    return [buildUserWrite(presence)];
  }

  const { chunk, stops, isRecording } = route;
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
    buildUserWrite({ ...presence, isRecording }),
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
