function sortByIndex(parts) {
  return [...parts].sort((first, second) => first.index - second.index);
}

/** The documents below `publishedCount`. A later one repeats what the recorder still shows as unpublished. */
function selectPublished(parts, publishedCount = Infinity) {
  return sortByIndex(parts).filter(({ index }) => index < publishedCount);
}

/**
 * Returns `{ points, stops }` from a track's documents and, on the recording phone,
 * from the unpublished part of `recording`. `tail` continues those points. Each stop
 * has a `number`, and the one still in progress has `to: null`.
 */
export default function assembleRoute({
  chunks,
  stopDocuments,
  hasOpenStop,
  recording,
  tail = [],
}) {
  const points = [
    ...selectPublished(chunks, recording?.publishedChunkCount).flatMap(
      (chunk) => chunk.points,
    ),
    ...(recording?.points ?? []),
  ];
  const stops = [
    ...selectPublished(stopDocuments, recording?.publishedStopCount),
    ...(recording?.stops ?? []),
  ];
  // A stop has no document until it ends, but its start is always the last kept point.
  if (hasOpenStop && points.length > 0) {
    const { lat, lng, at } = points.at(-1);
    stops.push({ lat, lng, from: at, to: null });
  }
  // A chunk can arrive before the track document that removes its points from `tail`.
  const lastPointAt = points.at(-1)?.at ?? -Infinity;
  return {
    points: [...points, ...tail.filter(({ at }) => at > lastPointAt)],
    stops: stops.map(({ lat, lng, from, to }, index) => ({
      lat,
      lng,
      from,
      to,
      number: index + 1,
    })),
  };
}
