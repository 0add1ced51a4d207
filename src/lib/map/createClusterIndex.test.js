import createClusterIndex from "./createClusterIndex";

const WIDTH_PX = 390;
const CITY_REGION = { lat: 42.36, lng: -71.1, latDelta: 0.1, lngDelta: 0.1 };
const GATE = { id: "gate", lat: 42.36, lng: -71.1 };
const NEIGHBOUR = { id: "neighbour", lat: 42.3605, lng: -71.1 };
const DEPOT = { id: "depot", lat: 42.39, lng: -71.13 };

describe("createClusterIndex", () => {
  test("groups only the markers that overlap", () => {
    const index = createClusterIndex([GATE, NEIGHBOUR, DEPOT], WIDTH_PX);
    const { clusters, singleMarkers } = index.groupMarkers(CITY_REGION);
    expect(clusters.map(({ members }) => members)).toEqual([[GATE, NEIGHBOUR]]);
    expect(singleMarkers).toEqual([DEPOT]);
  });

  test("omits markers far outside the region", () => {
    const index = createClusterIndex([GATE, { lat: 48, lng: 2 }], WIDTH_PX);
    expect(index.groupMarkers(CITY_REGION).singleMarkers).toEqual([GATE]);
  });

  test("splits a cluster in its expansion region", () => {
    const index = createClusterIndex([GATE, NEIGHBOUR], WIDTH_PX);
    const [cluster] = index.groupMarkers(CITY_REGION).clusters;
    const region = index.getExpansionRegion(cluster, CITY_REGION);
    expect(index.groupMarkers(region).singleMarkers).toHaveLength(2);
  });

  test("has no expansion region for markers at one position", () => {
    const index = createClusterIndex([GATE, { ...GATE, id: "copy" }], WIDTH_PX);
    const [cluster] = index.groupMarkers(CITY_REGION).clusters;
    expect(index.getExpansionRegion(cluster, CITY_REGION)).toBeNull();
  });

  test("keeps markers on the far side of the antimeridian", () => {
    const marker = { lat: -17, lng: -179.98 };
    const region = { ...CITY_REGION, lat: -17, lng: 179.98 };
    const index = createClusterIndex([marker], WIDTH_PX);
    expect(index.groupMarkers(region).singleMarkers).toEqual([marker]);
  });
});
