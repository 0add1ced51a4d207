/** The fields of `users/{id}` that a status or history entry updates. Without a fix, the last position stays, with its own time. */
export default function buildPresence({ at, lat, lng, accuracyM }) {
  return lat === null
    ? { lastSeenAt: at }
    : {
        lastSeenAt: at,
        lastLat: lat,
        lastLng: lng,
        lastAccuracyM: accuracyM,
        lastPositionAt: at,
      };
}
