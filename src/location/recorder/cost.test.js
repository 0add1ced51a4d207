import { createSamplerState, sampleFixes } from "~/location/track/sampleFixes";
import operations from "~/sync/operations/tracks";

import buildWalk from "../../../test/support/builders/buildWalk";
import openRecorder from "../../../test/support/openRecorder";

const TWELVE_HOUR_WALK_LEGS = Array.from({ length: 60 }, (_, index) => ({
  distanceM: 1000,
  bearingDegrees: (index % 2) * 90,
}));

let recorder;
let location;

beforeEach(async () => {
  recorder = await openRecorder();
  ({ location } = recorder.adapters);
  await recorder.startRecording();
});

test("writes at most 0.3 documents per sampled point over a 12 h walk", async () => {
  const fixes = buildWalk(recorder.adapters, TWELVE_HOUR_WALK_LEGS);

  await location.playRoute(fixes, { batchSize: 2 });
  await recorder.stopRecording();

  const writeCount = recorder
    .getUpdates()
    .flatMap(operations.updateTrack.getWrites).length;
  expect(
    writeCount / sampleFixes(createSamplerState(), fixes).length,
  ).toBeLessThanOrEqual(0.3);
});

test("writes as many bytes per fix in hour 12 as in hour 1", async () => {
  const fixes = buildWalk(recorder.adapters, TWELVE_HOUR_WALK_LEGS);
  const hourFixCount = 720;
  async function measureWrittenBytes(playedFixes) {
    const getBytes = () =>
      recorder.adapters.keyValueStorage.getWriteStats().writtenBytes;
    const bytesBefore = getBytes();
    await location.playRoute(playedFixes, { batchSize: 4 });
    return getBytes() - bytesBefore;
  }

  const firstHourBytes = await measureWrittenBytes(
    fixes.slice(0, hourFixCount),
  );
  await measureWrittenBytes(fixes.slice(hourFixCount, -hourFixCount));
  const lastHourBytes = await measureWrittenBytes(fixes.slice(-hourFixCount));

  expect(lastHourBytes / firstHourBytes).toBeLessThan(1.1);
});
