import { HOUR_MS, MINUTE_MS } from "~/lib/time";
import { summarizeTrack } from "~/location/track/summarizeTrack";

import buildWalk from "../../../test/support/builders/buildWalk";
import openRecorder from "../../../test/support/openRecorder";

let recorder;
let clock;
let location;

beforeEach(async () => {
  recorder = await openRecorder();
  ({ clock, location } = recorder.adapters);
  await recorder.startRecording();
});

async function recordTrack(fixes, options) {
  await location.playRoute(fixes, options);
  await recorder.stopRecording();
  return recorder.getQueuedTrack();
}

test("queues the points, stops and distance that summarizeTrack gives", async () => {
  const fixes = buildWalk(recorder.adapters);
  const { points, stops, distanceM } = summarizeTrack(fixes);

  expect(await recordTrack(fixes)).toMatchObject({
    points,
    stops,
    distanceM: Math.round(distanceM),
    state: "stopped",
  });
});

test("keeps one track when Start is pressed twice", async () => {
  await Promise.all([recorder.startRecording(), recorder.startRecording()]);

  expect(recorder.getUpdates()).toHaveLength(1);
});

test("stores nothing for a fix dated 5 minutes after Stop", async () => {
  const { keyValueStorage } = recorder.adapters;
  await recordTrack(buildWalk(recorder.adapters));
  const { writeCount } = keyValueStorage.getWriteStats();

  clock.shiftBy(5 * MINUTE_MS);
  await location.deliverBackgroundFixes([location.getPosition()]);

  expect(keyValueStorage.getWriteStats().writeCount).toBe(writeCount);
});

test.each([
  ["before Start", -MINUTE_MS],
  ["in the future", HOUR_MS],
])("drops a fix dated %s", async (_, offsetMs) => {
  await location.deliverBackgroundFixes([
    { ...location.getPosition(), at: clock.getNow() + offsetMs },
  ]);

  expect(recorder.getState().recording.lastFix).toBeNull();
});

test.each([
  [
    "a first fix kilometres off",
    ([first, ...rest]) => [{ ...first, lat: first.lat + 0.05 }, ...rest],
  ],
  ["repeated fixes", (fixes) => fixes.flatMap((fix) => [fix, fix])],
  [
    "late fixes",
    (fixes) =>
      fixes.flatMap((fix, index) => [fixes[Math.max(0, index - 30)], fix]),
  ],
  [
    "out-of-order fixes",
    (fixes) =>
      fixes.map((fix, index) => fixes[index + (index % 2 ? -1 : 1)] ?? fix),
  ],
  [
    "null accuracy and speed",
    (fixes) =>
      fixes.map((fix) => ({ ...fix, accuracyM: null, speedMps: null })),
  ],
  [
    "negative accuracy and speed",
    (fixes) => fixes.map((fix) => ({ ...fix, accuracyM: -1, speedMps: -1 })),
  ],
])("measures 2 km and one stop despite %s", async (_, corruptFixes) => {
  const { distanceM, stopCount } = await recordTrack(
    corruptFixes(buildWalk(recorder.adapters)),
  );

  expect(Math.abs(distanceM - 2000)).toBeLessThanOrEqual(100);
  expect(stopCount).toBe(1);
});

test("records one stop and under 50 m for a phone parked 4 hours", async () => {
  const track = await recordTrack(
    buildWalk(recorder.adapters, [{ pauseS: 4 * 3600 }]),
  );

  expect(track.stops).toHaveLength(1);
  expect(track.distanceM).toBeLessThan(50);
});

test("publishes the position of a parked phone about every 2 minutes", async () => {
  await location.playRoute(buildWalk(recorder.adapters, [{ pauseS: 3600 }]), {
    batchSize: 2,
  });

  const times = recorder
    .getUpdates()
    .flatMap(({ presence }) => presence.lastPositionAt ?? []);
  const intervalsMs = [...times.slice(1), clock.getNow()].map(
    (at, index) => at - times[index],
  );
  expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(2 * MINUTE_MS + 15_000);
});

test("stops at 12 h with a notification and a clamped endedAt", async () => {
  const deadline = recorder.getState().recording.startedAt + 12 * HOUR_MS;
  recorder.adapters.appState.setActive(false);
  clock.setNow(deadline - 10 * MINUTE_MS);

  await location.playRoute(buildWalk(recorder.adapters), { batchSize: 100 });

  const track = recorder.getQueuedTrack();
  expect(track).toMatchObject({
    state: "stopped",
    endedAt: deadline,
    durationS: 12 * 3600,
  });
  expect(track.points.at(-1).at).toBeLessThanOrEqual(deadline);
  expect(location.getBackgroundOptions()).toBeNull();
  expect(recorder.adapters.notifications.getShownNotifications()).toMatchObject(
    [{ title: "Recording stopped" }],
  );
});

test("never ends a track before its start when the clock is set back", async () => {
  clock.shiftBy(-HOUR_MS);
  await recorder.stopRecording();

  const { startedAt, endedAt } = recorder.getQueuedTrack();
  expect(endedAt).toBe(startedAt);
});

test("splits a batch that keeps over 500 points into several chunks", async () => {
  const zigzagLegs = Array.from({ length: 700 }, (_, index) => ({
    distanceM: 300,
    bearingDegrees: (index % 2) * 90,
    speedMps: 10,
  }));
  const fixes = buildWalk(recorder.adapters, zigzagLegs);

  const track = await recordTrack(fixes, { batchSize: fixes.length });

  const chunkSizes = recorder
    .getUpdates()
    .map(({ route }) => route?.chunk?.points.length ?? 0);
  expect(Math.max(...chunkSizes)).toBe(500);
  expect(track.points).toEqual(summarizeTrack(fixes).points);
});
