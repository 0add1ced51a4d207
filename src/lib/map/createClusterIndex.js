import Supercluster from "supercluster";

const TILE_SIZE_PX = 256;
const CLUSTER_RADIUS_PX = 40;
const MAX_ZOOM = 22;
// Markers that still overlap at this zoom are about 10 m apart or less.
const MAX_EXPANSION_ZOOM = 19;
// Keeps the zoom from rounding down to the level at which the cluster is still whole.
const EXPANSION_ZOOM_MARGIN = 0.5;

function getZoom({ lngDelta }, widthPx) {
  return Math.log2((360 * widthPx) / (TILE_SIZE_PX * lngDelta));
}

/** Twice the region's width and height, so that a short drag reveals no empty edge. */
function getPaddedBounds({ lat, lng, latDelta, lngDelta }) {
  return [lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta];
}

/** Groups the `markers` (`{ lat, lng }`) that would overlap on a map `widthPx` wide. */
export default function createClusterIndex(
  markers,
  widthPx,
  radiusPx = CLUSTER_RADIUS_PX,
) {
  const index = new Supercluster({
    extent: TILE_SIZE_PX,
    radius: radiusPx,
    maxZoom: MAX_ZOOM,
  }).load(
    markers.map((marker) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [marker.lng, marker.lat] },
      properties: { marker },
    })),
  );

  function toCluster({ id, geometry }) {
    const [lng, lat] = geometry.coordinates;
    const members = index
      .getLeaves(id, Infinity)
      .map(({ properties }) => properties.marker);
    return { id, lat, lng, members };
  }

  return {
    /** Returns `{ clusters: [{ id, lat, lng, members }], singleMarkers }` in and around `region`. */
    groupMarkers(region) {
      const features = index.getClusters(
        getPaddedBounds(region),
        Math.min(getZoom(region, widthPx), MAX_ZOOM),
      );
      return {
        clusters: features
          .filter(({ properties }) => properties.cluster)
          .map(toCluster),
        singleMarkers: features.flatMap(
          ({ properties }) => properties.marker ?? [],
        ),
      };
    },

    /** The region in which `cluster` splits, or null when its members share a position. */
    getExpansionRegion({ id, lat, lng }, region) {
      const zoom = index.getClusterExpansionZoom(id);
      if (zoom > MAX_EXPANSION_ZOOM) {
        return null;
      }
      const scale =
        2 ** (getZoom(region, widthPx) - zoom - EXPANSION_ZOOM_MARGIN);
      return {
        lat,
        lng,
        latDelta: region.latDelta * scale,
        lngDelta: region.lngDelta * scale,
      };
    },
  };
}
