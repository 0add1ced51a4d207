function buildPresence({ status, at, lat, lng, accuracyM }) {
  const presence = { currentStatus: status, statusAt: at, lastSeenAt: at };
  // Without a fix, the last known position stays, with its own time.
  return lat === null
    ? presence
    : {
        ...presence,
        lastLat: lat,
        lastLng: lng,
        lastAccuracyM: accuracyM,
        lastPositionAt: at,
      };
}

export default {
  setWorkStatus: {
    isBatchable: true,
    getGroupKeys: () => ["workStatus"],
    getWrites: ({ entryId, entry }) => [
      {
        type: "create",
        path: `statusEntries/${entryId}`,
        data: entry,
        serverTimeField: "receivedAt",
      },
      {
        type: "update",
        path: `users/${entry.userId}`,
        data: buildPresence(entry),
      },
    ],
    describeItem: ({ entry }, t) => ({
      icon: "account-clock-outline",
      title: t("status.queue"),
      detail: entry.status,
    }),
  },
};
