import { MINUTE_MS } from "~/lib/time";

// A shorter gap, such as a tunnel, is drawn on the map but not listed.
const MIN_LISTED_GAP_MS = 5 * MINUTE_MS;

/** Returns `{ from, to }` of each long gap between `points`. */
export default function listGaps(points) {
  return points
    .flatMap((point, index) =>
      point.isAfterGap && index > 0
        ? [{ from: points[index - 1].at, to: point.at }]
        : [],
    )
    .filter(({ from, to }) => to - from >= MIN_LISTED_GAP_MS);
}
