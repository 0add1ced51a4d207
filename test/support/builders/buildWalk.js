import buildRoute from "../../../dev/fakes/buildRoute";
import addGpsNoise from "./addGpsNoise";

/** 2 km with one 4-minute pause. */
export const WALK_LEGS = [
  { distanceM: 600, bearingDegrees: 90 },
  { distanceM: 400, bearingDegrees: 0 },
  { pauseS: 240 },
  { distanceM: 500, bearingDegrees: 90 },
  { distanceM: 500, bearingDegrees: 0 },
];

/** Noisy fixes along the `legs` of buildRoute, from the fake device's position and time. */
export default function buildWalk(
  { clock, location },
  legs = WALK_LEGS,
  seed = 1,
) {
  const route = buildRoute({
    start: location.getPosition(),
    startAt: clock.getNow(),
    legs,
  });
  return addGpsNoise(route, seed);
}
