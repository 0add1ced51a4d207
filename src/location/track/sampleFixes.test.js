import {
  buildFix,
  getElapsedS,
} from "../../../test/support/builders/trackFixes";
import { createSamplerState, sampleFixes } from "./sampleFixes";

function getSampledSeconds(fixes, state = createSamplerState()) {
  return sampleFixes(state, fixes).map(({ at }) => getElapsedS(at));
}

test("sorts a batch and removes repeated fixes", () => {
  const fixes = [20, 0, 10, 10].map((elapsedS) => buildFix(elapsedS, 0));
  expect(getSampledSeconds(fixes)).toEqual([0, 10, 20]);
});

test("ignores a fix older than an earlier batch", () => {
  const state = createSamplerState();
  sampleFixes(state, [buildFix(30, 0)]);
  expect(getSampledSeconds([buildFix(10, 90), buildFix(40, 0)], state)).toEqual(
    [40],
  );
});

test.each([
  [1, [0, 10]],
  [6, [0, 4, 8, 12]],
])("samples every 10 s or 20 m at %p m/s", (speedMps, expectedSeconds) => {
  const fixes = Array.from({ length: 13 }, (_, second) =>
    buildFix(second, second * speedMps),
  );
  expect(getSampledSeconds(fixes)).toEqual(expectedSeconds);
});

test("does not let a discarded fix delay the next sample", () => {
  const fixes = [
    buildFix(0, 0),
    buildFix(10, 0, { accuracyM: 80 }),
    buildFix(12, 0),
  ];
  expect(getSampledSeconds(fixes)).toEqual([0, 12]);
});

test.each([null, undefined, -1, NaN])(
  "stores accuracyM and speedMps %p as null",
  (value) => {
    const fixes = [
      buildFix(0, 0),
      buildFix(10, 0, { accuracyM: value, speedMps: value }),
    ];
    expect(sampleFixes(createSamplerState(), fixes)[1]).toMatchObject({
      accuracyM: null,
      speedMps: null,
    });
  },
);

test("treats speedMps 0 as unknown until a positive speed is reported", () => {
  const fixes = [0, 1.2, 0].map((speedMps, index) =>
    buildFix(index * 10, 0, { speedMps }),
  );
  const speedsMps = sampleFixes(createSamplerState(), fixes).map(
    (fix) => fix.speedMps,
  );
  expect(speedsMps).toEqual([null, 1.2, 0]);
});
