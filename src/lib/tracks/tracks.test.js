import { HOUR_MS, MINUTE_MS } from "~/lib/time";

import assembleRoute from "./assembleRoute";
import buildRoutePolylines from "./buildRoutePolylines";
import listGaps from "./listGaps";
import { addTrackPhase } from "./trackPhase";

function buildPoint(minute, isAfterGap = false) {
  return { at: minute * MINUTE_MS, lat: minute, lng: 0, isAfterGap };
}

describe("assembleRoute", () => {
  const chunks = [
    { index: 1, points: [buildPoint(2)] },
    { index: 0, points: [buildPoint(1)] },
  ];
  const parts = {
    chunks,
    stopDocuments: [],
    hasOpenStop: false,
    recording: null,
  };

  test("orders the chunks by index", () => {
    expect(assembleRoute(parts).points).toEqual([buildPoint(1), buildPoint(2)]);
  });

  test("shows a point once while it is both queued and unpublished", () => {
    const recording = {
      publishedChunkCount: 1,
      points: [buildPoint(2)],
      stops: [],
    };

    expect(assembleRoute({ ...parts, recording }).points).toHaveLength(2);
  });

  test("appends the points of the tail that no chunk has", () => {
    const tail = [buildPoint(2), buildPoint(3)];

    expect(assembleRoute({ ...parts, tail }).points).toEqual([
      buildPoint(1),
      ...tail,
    ]);
  });

  test("starts the open stop before the tail", () => {
    const tail = [buildPoint(9)];

    expect(
      assembleRoute({ ...parts, hasOpenStop: true, tail }).stops,
    ).toMatchObject([{ from: 2 * MINUTE_MS }]);
  });

  test("puts the open stop at the last kept point", () => {
    expect(assembleRoute({ ...parts, hasOpenStop: true }).stops).toEqual([
      { number: 1, lat: 2, lng: 0, from: 2 * MINUTE_MS, to: null },
    ]);
  });
});

describe("gaps", () => {
  const points = [
    buildPoint(0, true),
    buildPoint(1),
    buildPoint(3, true),
    buildPoint(23, true),
    buildPoint(24),
  ];

  test("draws each gap as a dashed line between its two points", () => {
    const dashedLines = buildRoutePolylines(points, {}).filter(
      ({ isDashed }) => isDashed,
    );

    expect(dashedLines.map(({ coordinates }) => coordinates)).toEqual([
      points.slice(1, 3),
      points.slice(2, 4),
    ]);
  });

  test("lists only the gaps of 5 minutes or more", () => {
    expect(listGaps(points)).toEqual([
      { from: 3 * MINUTE_MS, to: 23 * MINUTE_MS },
    ]);
  });
});

describe("addTrackPhase", () => {
  const track = {
    id: "track",
    startedAt: 0,
    endedAt: null,
    durationS: 3600,
    state: "recording",
  };

  test.each([
    [2, "recording"],
    [16, "unfinished"],
  ])(
    "gives a track last updated %i minutes ago the phase %s",
    (ageMinutes, expectedPhase) => {
      expect(
        addTrackPhase(track, null, HOUR_MS + ageMinutes * MINUTE_MS).phase,
      ).toBe(expectedPhase);
    },
  );

  test("freezes the duration of an interrupted recording", () => {
    const recording = {
      trackId: "track",
      isInterrupted: true,
      activeUntil: MINUTE_MS,
    };

    expect(addTrackPhase(track, recording, HOUR_MS)).toMatchObject({
      phase: "paused",
      durationS: 60,
    });
  });
});
