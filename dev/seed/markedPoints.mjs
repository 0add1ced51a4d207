const POINTS = [
  {
    owner: "maya",
    lat: 42.3652,
    lng: -71.1009,
    label: "Loading zone",
    note: "Free for 30 minutes with the van permit.",
  },
  {
    owner: "maya",
    lat: 42.3697,
    lng: -71.1037,
    label: "Parts counter",
    note: "",
  },
  {
    owner: "tom",
    lat: 42.3632,
    lng: -71.0939,
    label: "Service entrance",
    note: "Ring the bell at the dock.",
  },
];

export default function buildMarkedPoints({ timeline, toId }) {
  return POINTS.map(({ owner, ...point }, index) => {
    const createdAt = timeline.toInstant("11:40", -1 - index);
    return {
      path: `markedPoints/${toId(`point${index}`)}`,
      data: {
        ...point,
        userId: toId(owner),
        createdAt,
        deletedAt: null,
        revision: 1,
        receivedAt: new Date(createdAt),
      },
    };
  });
}
