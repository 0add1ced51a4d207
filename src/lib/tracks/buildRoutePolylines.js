/** Returns MapView polylines: a solid one per run of points, and a dashed one across each gap. */
export default function buildRoutePolylines(points, mapColors) {
  const runs = [];
  for (const point of points) {
    if (point.isAfterGap || runs.length === 0) {
      runs.push([]);
    }
    runs.at(-1).push(point);
  }

  const routeLines = runs
    .map((run, index) => ({
      id: `route-${index}`,
      coordinates: run,
      color: mapColors.route,
      width: 5,
    }))
    .filter(({ coordinates }) => coordinates.length > 1);
  const gapLines = runs.slice(1).map((run, index) => ({
    id: `gap-${index}`,
    coordinates: [runs[index].at(-1), run[0]],
    color: mapColors.routeGap,
    width: 3,
    isDashed: true,
  }));
  return [...routeLines, ...gapLines];
}
