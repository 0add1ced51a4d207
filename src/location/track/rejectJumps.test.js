import {
  buildFix,
  getElapsedS,
} from "../../../test/support/builders/trackFixes";
import {
  createJumpFilterState,
  flushJumpFilter,
  rejectJumps,
} from "./rejectJumps";

function filterRoute(seconds, eastOffsetsM) {
  const state = createJumpFilterState();
  const fixes = seconds.map((second, index) =>
    buildFix(second, eastOffsetsM[index]),
  );
  return [
    ...fixes.flatMap((fix) => rejectJumps(state, fix)),
    ...flushJumpFilter(state),
  ];
}

test.each([
  [
    "a jump within the track",
    [0, 10, 20, 30, 40],
    [0, 14, 28, 900, 56],
    [0, 10, 20, 40],
  ],
  ["a displaced first fix", [0, 10, 20, 30], [5000, 0, 14, 28], [10, 20, 30]],
  ["two displaced first fixes", [0, 10, 20, 30], [5000, 5000, 0, 14], [20, 30]],
  [
    "a displaced first fix below the speed limit",
    [0, 50, 60, 70],
    [2000, 0, 14, 28],
    [50, 60, 70],
  ],
  [
    "a displaced fix after a gap",
    [0, 10, 20, 600, 610],
    [0, 14, 28, 5000, 800],
    [0, 10, 20, 610],
  ],
])("discards %s", (_, seconds, eastOffsetsM, expectedSeconds) => {
  expect(
    filterRoute(seconds, eastOffsetsM).map(({ at }) => getElapsedS(at)),
  ).toEqual(expectedSeconds);
});

test("keeps the first fix of a track that starts at 30 m/s", () => {
  expect(filterRoute([0, 10, 20], [0, 300, 600])).toHaveLength(3);
});

test("sets isAfterGap after more than 60 s without a fix", () => {
  const fixes = filterRoute([0, 60, 121, 131], [0, 60, 120, 130]);
  expect(fixes.map((fix) => fix.isAfterGap)).toEqual([
    false,
    false,
    true,
    false,
  ]);
});
