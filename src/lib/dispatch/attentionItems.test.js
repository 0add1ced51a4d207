import {
  buildDayTask,
  buildMember,
  buildPosition,
  buildWindow,
  getTime,
  NOW_MS,
} from "../../../test/support/builders/dispatchBuilders";
import { ADDRESS_FIELDS } from "../../../test/support/builders/taskBuilders";
import { listAttentionItems } from "./attentionItems";
import listRemedies from "./listRemedies";
import { isRecordingWithoutPosition } from "./presence";

const LATE_TASK = buildDayTask("late", buildWindow("08:00", "08:30"));

function listItems(sources) {
  return listAttentionItems({
    flags: [],
    usersWithoutPosition: [],
    tasks: [],
    overdueTasks: [],
    nowMs: NOW_MS,
    ...sources,
  });
}

test("lists flags newest first, then users without a position, then late tasks", () => {
  const items = listItems({
    flags: [
      { id: "old", kind: "problem", at: 1 },
      { id: "new", kind: "wrongTag", at: 2 },
    ],
    usersWithoutPosition: [buildMember("ann")],
    tasks: [LATE_TASK, buildDayTask("onTime", buildWindow("10:00", "11:00"))],
  });

  expect(items.map(({ kind }) => kind)).toEqual([
    "wrongTag",
    "problem",
    "noPosition",
    "late",
  ]);
});

test.each([
  ["stays hidden while it is unchanged", {}, 0],
  ["returns when its new time is missed too", buildWindow("08:30", "09:30"), 1],
  ["returns when the work overruns", { status: "in_progress" }, 1],
])("a reviewed late task %s", (title, changes, expectedCount) => {
  const [{ id }] = listItems({ tasks: [LATE_TASK] });

  expect(
    listItems({
      tasks: [{ ...LATE_TASK, ...changes, reviewedItemId: id }],
    }),
  ).toHaveLength(expectedCount);
});

test.each([
  [true, "08:45", false],
  [true, "08:44", true],
  [false, "08:00", false],
])(
  "with isRecording %s and a position from %s, isRecordingWithoutPosition at 09:00 is %s",
  (isRecording, timeKey, isExpected) => {
    const user = buildMember("ann", {
      isRecording,
      ...buildPosition(ADDRESS_FIELDS, getTime(timeKey)),
    });

    expect(isRecordingWithoutPosition(user, NOW_MS)).toBe(isExpected);
  },
);

test("offers a waiver only while the scan is required", () => {
  expect(listRemedies("problem", { ...LATE_TASK, nfcTagId: "tag" })).toContain(
    "waive",
  );
  expect(listRemedies("problem", LATE_TASK)).not.toContain("waive");
});

test("offers no change to a finished task", () => {
  expect(listRemedies("problem", { ...LATE_TASK, status: "done" })).toEqual([
    "open",
  ]);
});
