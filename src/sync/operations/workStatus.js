import buildPresence from "./buildPresence";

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
        data: {
          currentStatus: entry.status,
          statusAt: entry.at,
          ...buildPresence(entry),
        },
      },
    ],
    describeItem: ({ entry }, t) => ({
      icon: "account-clock-outline",
      title: t("status.queue"),
      detail: entry.status,
    }),
  },
};
