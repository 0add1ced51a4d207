import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import createClusterIndex from "~/lib/map/createClusterIndex";

/**
 * Returns `markers` with those within `radiusPx` of each other merged.
 * `describeCluster(members)` gives a merged marker's view and label. A press
 * calls `onExpand({ members, expansionRegion })`. Memoize both functions.
 */
export default function useClusters({
  markers,
  radiusPx,
  describeCluster,
  region,
  onExpand,
}) {
  const { width } = useWindowDimensions();
  const index = useMemo(
    () => createClusterIndex(markers, width, radiusPx),
    [markers, radiusPx, width],
  );

  return useMemo(() => {
    if (!region) return markers;

    const { clusters, singleMarkers } = index.groupMarkers(region);
    const clusterMarkers = clusters.map((cluster) => ({
      id: `cluster-${cluster.members[0].id}`,
      lat: cluster.lat,
      lng: cluster.lng,
      ...describeCluster(cluster.members),
      onPress: () =>
        onExpand({
          members: cluster.members,
          expansionRegion: index.getExpansionRegion(cluster, region),
        }),
    }));
    return [...singleMarkers, ...clusterMarkers];
  }, [describeCluster, index, markers, onExpand, region]);
}
