/** Each payload holds the whole document, and a higher `revision` than the write before it. */
function definePointWrite({ icon, titleKey }) {
  return {
    getGroupKeys: ({ pointId }) => [`markedPoint:${pointId}`],
    getWrites: ({ pointId, point }) => [
      {
        type: "merge",
        path: `markedPoints/${pointId}`,
        data: point,
        serverTimeField: "receivedAt",
      },
    ],
    isAlreadyApplied: (serverPoint, { point }) =>
      serverPoint.deletedAt !== null || serverPoint.revision >= point.revision,
    describeItem: ({ label }, t) => ({
      icon,
      title: t(titleKey),
      detail: label,
    }),
  };
}

export default {
  saveMarkedPoint: definePointWrite({
    icon: "map-marker-star-outline",
    titleKey: "map.point.queueSave",
  }),
  deleteMarkedPoint: definePointWrite({
    icon: "map-marker-remove-outline",
    titleKey: "map.point.queueDelete",
  }),
};
