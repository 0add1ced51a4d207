import fc from "fast-check";

import {
  buildFix,
  buildRoute,
  getTimestamp,
} from "../../../test/support/builders/trackFixes";
import { getDistanceM, getLegs } from "./geometry";
import { summarizeTrack } from "./summarizeTrack";
import {
  addFixes,
  createTrackState,
  finishTrack,
  getTrackProgress,
  previewTrack,
} from "./trackState";

const PROPERTY_OPTIONS = { seed: 20250602, numRuns: 40 };
const WALK = { durationS: 200, speedMps: 1.4 };

const routeArbitrary = fc
  .array(
    fc.record({
      durationS: fc.constantFrom(10, 30, 120, 240, 400),
      speedMps: fc.constantFrom(0, 0, 0.5, 1.4, 12),
      hasSignal: fc.constantFrom(true, true, true, false),
      northM: fc.constantFrom(0, 0, 20, 90, 3000),
      accuracyM: fc.constantFrom(5, 30, 80, null),
    }),
    { maxLength: 12, size: "max" },
  )
  .map(buildRoute);

// Serializes the state after each batch, as the recorder does.
function recordInBatches(fixes, batchSize) {
  const updates = [];
  let state = createTrackState();
  for (let index = 0; index < fixes.length; index += batchSize) {
    updates.push(addFixes(state, fixes.slice(index, index + batchSize)));
    state = JSON.parse(JSON.stringify(updates.at(-1).state));
  }
  return [...updates, finishTrack(state)];
}

function assertForAllRoutes(assertSummary) {
  fc.assert(
    fc.property(routeArbitrary, (fixes) =>
      assertSummary(summarizeTrack(fixes)),
    ),
    PROPERTY_OPTIONS,
  );
}

test("gives the result of summarizeTrack for any batch size", () => {
  fc.assert(
    fc.property(
      routeArbitrary,
      fc.integer({ min: 1, max: 20 }),
      (fixes, batchSize) => {
        const updates = recordInBatches(fixes, batchSize);
        expect({
          distanceM: previewTrack(updates.at(-1).state).distanceM,
          stops: updates.flatMap((update) => update.closedStops),
          points: updates.flatMap((update) => update.keptPoints),
        }).toEqual(summarizeTrack(fixes));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("reports distanceM as the length of the kept points", () => {
  assertForAllRoutes(({ distanceM, points }) => {
    const lengthM = getLegs(points).reduce(
      (sum, leg) => sum + getDistanceM(...leg),
      0,
    );
    expect(distanceM).toBeCloseTo(lengthM, 6);
  });
});

test("keeps points in strictly increasing time order", () => {
  assertForAllRoutes(({ points }) => {
    const timestamps = points.map(({ at }) => at);
    expect(timestamps).toEqual(
      [...new Set(timestamps)].sort((first, second) => first - second),
    );
  });
});

test("closes only stops of at least 180 s", () => {
  assertForAllRoutes(({ stops }) => {
    expect(stops.filter(({ from, to }) => to - from < 180_000)).toEqual([]);
  });
});

test("does not grow the state with the track length", () => {
  const cycle = [{ durationS: 600, speedMps: 12 }, WALK, { durationS: 1000 }];
  const getMaxStateLength = (cycleCount) => {
    const updates = recordInBatches(
      buildRoute(Array(cycleCount).fill(cycle).flat()),
      6,
    );
    return Math.max(
      ...updates.map(({ state }) => JSON.stringify(state).length),
    );
  };
  expect(getMaxStateLength(24)).toBeLessThan(1.1 * getMaxStateLength(2));
});

test("does not modify the state that it receives", () => {
  const state = createTrackState();
  addFixes(state, buildRoute([WALK]));
  expect(state).toEqual(createTrackState());
});

test("continues a stored state that has no smoother", () => {
  const fixes = buildRoute([WALK, WALK]);
  const { smoother, ...stored } = addFixes(
    createTrackState(),
    fixes.slice(0, 20),
  ).state;
  const { state } = addFixes(stored, fixes.slice(20));
  expect(previewTrack(state).distanceM).toBeCloseTo(
    summarizeTrack(fixes).distanceM,
    0,
  );
});

test("ignores a batch that is delivered again", () => {
  const fixes = buildRoute([WALK]);
  const { state } = addFixes(createTrackState(), fixes);
  expect(addFixes(state, fixes)).toEqual({
    state,
    keptPoints: [],
    closedStops: [],
  });
});

test("returns nothing more when a finished track is finished again", () => {
  const { state } = recordInBatches(
    buildRoute([WALK, { durationS: 240 }]),
    6,
  ).at(-1);
  expect(finishTrack(state)).toEqual({
    state,
    keptPoints: [],
    closedStops: [],
  });
});

describe("previewTrack", () => {
  const fixes = buildRoute([WALK]);
  const { state } = addFixes(createTrackState(), fixes);

  test("continues the kept points to the last fix", () => {
    expect(previewTrack(state).provisionalPoints.at(-1).at).toBe(
      fixes.at(-1).at,
    );
  });

  test("reports the distance that finishing the track gives", () => {
    expect(previewTrack(state).distanceM).toBe(summarizeTrack(fixes).distanceM);
  });

  test("omits a first fix that is not confirmed", () => {
    const unconfirmed = addFixes(createTrackState(), [
      buildFix(0, 3000),
      buildFix(60, 0),
    ]);
    expect(previewTrack(unconfirmed.state)).toEqual({
      distanceM: 0,
      provisionalPoints: [],
    });
  });
});

describe("getTrackProgress", () => {
  test("is empty before the first fix", () => {
    expect(getTrackProgress(createTrackState())).toEqual({
      stopCount: 0,
      openStop: null,
      lastFix: null,
    });
  });

  test("reports the first fix as lastFix at once", () => {
    const { state } = addFixes(createTrackState(), [buildFix(0, 0)]);
    expect(getTrackProgress(state).lastFix).toMatchObject(buildFix(0, 0));
  });

  test("counts a stop while it is open", () => {
    const { state } = addFixes(
      createTrackState(),
      buildRoute([WALK, { durationS: 240 }]),
    );
    expect(getTrackProgress(state)).toMatchObject({
      stopCount: 1,
      openStop: { from: getTimestamp(200), to: getTimestamp(430) },
    });
  });
});
