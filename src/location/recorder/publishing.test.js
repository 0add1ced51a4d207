import { MINUTE_MS } from "~/lib/time";

import buildWalk from "../../../test/support/builders/buildWalk";
import openRecorder from "../../../test/support/openRecorder";

const MAX_DELAY_MS = 2 * MINUTE_MS + 15_000;

let recorder;

beforeEach(async () => {
  recorder = await openRecorder();
  await recorder.startRecording();
});

function playLegs(legs) {
  const fixes = buildWalk(recorder.adapters, legs);
  return recorder.adapters.location.playRoute(fixes, { batchSize: 2 });
}

describe.each([
  ["a slow walk", 0.7],
  ["a walk", 1.4],
  ["a drive", 12],
])("during %s", (_, speedMps) => {
  let updates;

  beforeEach(async () => {
    await playLegs([{ distanceM: speedMps * 1800, speedMps }]);
    // The updates of Start and of the first fix have no route yet.
    updates = recorder.getUpdates().slice(2);
  });

  test("the queued route is never more than about 2 minutes old", () => {
    const replacedAts = [
      ...updates.slice(1).map(({ presence }) => presence.lastSeenAt),
      recorder.adapters.clock.getNow(),
    ];
    const delaysMs = updates.map(
      ({ summary }, index) => replacedAts[index] - summary.tail.at(-1).at,
    );

    expect(Math.max(...delaysMs)).toBeLessThanOrEqual(MAX_DELAY_MS);
  });

  test("each update has the distance covered until then", () => {
    const errorsS = updates.map(({ summary }) =>
      Math.abs(summary.distanceM / speedMps - summary.durationS),
    );

    expect(Math.max(...errorsS)).toBeLessThan(60);
  });
});

test("the tail holds the final points that have no chunk yet", async () => {
  await playLegs([{ distanceM: 500 }]);

  const { points, tail, startedAt } = recorder.getQueuedTrack();
  expect(points).toEqual([]);
  expect(tail[0].at - startedAt).toBeLessThan(10_000);
});

test("the tail does not grow with the track length", async () => {
  await playLegs([{ distanceM: 10_000 }]);

  const tailLengths = recorder
    .getUpdates()
    .map(({ summary }) => summary.tail.length);
  expect(Math.max(...tailLengths)).toBeLessThan(20);
});

test("a stopped track has an empty tail", async () => {
  await playLegs([{ distanceM: 500 }]);
  await recorder.stopRecording();

  expect(recorder.getQueuedTrack().tail).toEqual([]);
});
