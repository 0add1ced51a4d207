import { MINUTE_MS } from "~/lib/time";

import {
  ADDRESS_FIELDS,
  buildTag,
  buildTask,
} from "../../../test/support/builders/taskBuilders";
import createFakeTaskScope, {
  EMPLOYEE,
} from "../../../test/support/createFakeTaskScope";

const SCAN = { uid: "04A2246B5C1180", isMatch: true };

function openStore(fields, options) {
  const task = buildTask({ id: "task", assigneeId: EMPLOYEE.id, ...fields });
  const tag = buildTag({
    id: "tag",
    companyId: "company",
    uid: "E004010011223344",
  });
  const scope = createFakeTaskScope(
    { "tasks/task": task, "nfcTags/tag": tag },
    options,
  );
  return { ...scope, task, actions: scope.stores.tasks.getState() };
}

describe("changeStatus", () => {
  test("queues one entry for two concurrent calls", async () => {
    const { actions, entries } = openStore();

    await Promise.allSettled([
      actions.changeStatus("task", "accepted"),
      actions.changeStatus("task", "accepted"),
    ]);

    expect(entries).toHaveLength(1);
  });

  test("records the time of the action, not that of the fix", async () => {
    const fix = { lat: 42, lng: -71, accuracyM: 8, isMocked: false };
    const { actions, entries } = openStore({}, { fix: { ...fix, at: 1 } });

    await actions.changeStatus("task", "accepted");

    expect(entries).toMatchObject([fix]);
    expect(entries[0].at).toBeGreaterThan(1);
  });

  test.each([
    ["formRequired", { status: "in_progress", formTemplateId: "template" }],
    ["invalidTransition", { status: "accepted" }],
    ["invalidTransition", { status: "cancelled" }],
    ["invalidTransition", { status: "in_progress", assigneeId: "tom" }],
  ])("refuses done with %s for %j", async (reason, fields) => {
    const { actions } = openStore(fields);

    await expect(actions.changeStatus("task", "done")).rejects.toMatchObject({
      reason,
    });
  });
});

describe("startWork", () => {
  test("queues en_route, then in_progress for an accepted task", async () => {
    const { actions, entries } = openStore({ status: "accepted" });

    await actions.startWork("task");

    expect(entries).toMatchObject([
      { fromStatus: "accepted", toStatus: "en_route" },
      { fromStatus: "en_route", toStatus: "in_progress" },
    ]);
  });

  test("queues nothing while a scan is required", async () => {
    const { actions, entries } = openStore({
      status: "accepted",
      nfcTagId: "tag",
    });

    await expect(actions.startWork("task")).rejects.toMatchObject({
      reason: "scanRequired",
    });
    expect(entries).toEqual([]);
  });

  test("is allowed after a mismatched scan", async () => {
    const { actions, entries } = openStore({
      status: "en_route",
      nfcTagId: "tag",
    });
    await actions.recordScan("task", { ...SCAN, isMatch: false });

    await actions.startWork("task");

    expect(entries.at(-1).toStatus).toBe("in_progress");
  });

  test("stores the distance to the pin", async () => {
    const fix = { lat: ADDRESS_FIELDS.lat + 0.001, lng: ADDRESS_FIELDS.lng };
    const { actions, entries } = openStore(
      { ...ADDRESS_FIELDS, status: "en_route" },
      { fix },
    );

    await actions.startWork("task");

    expect(entries).toMatchObject([{ distanceM: 111 }]);
  });

  test("is allowed without a fix", async () => {
    const { actions, entries } = openStore({
      ...ADDRESS_FIELDS,
      status: "en_route",
    });

    await actions.startWork("task");

    expect(entries).toMatchObject([{ lat: null, distanceM: null }]);
  });
});

test.each([
  ["the same tag a minute later", 1, SCAN, MINUTE_MS],
  ["the same tag an hour later", 2, SCAN, 60 * MINUTE_MS],
  ["another tag a minute later", 2, { ...SCAN, uid: "04112233" }, MINUTE_MS],
])(
  "recordScan of %s leaves %i entries",
  async (name, expectedCount, secondScan, delayMs) => {
    const { actions, adapters, entries } = openStore();
    await actions.recordScan("task", SCAN);

    adapters.clock.shiftBy(delayMs);
    await actions.recordScan("task", secondScan);

    expect(entries).toHaveLength(expectedCount);
  },
);

test.each([
  ["44332211000104E0", "tag", { isMatch: true, tagLabel: "Roof hatch" }],
  ["04:11:22:33", "tag", { isMatch: false, uid: "04112233", tagLabel: null }],
  ["e004010011223344", null, { isMatch: null, tagLabel: "Roof hatch" }],
  ["E004010011223344", "notOnThePhone", { isMatch: null }],
])("identifyTag of %s for nfcTagId %s gives %j", (uid, nfcTagId, expected) => {
  const { actions, task } = openStore({ nfcTagId });

  expect(actions.identifyTag(uid, task)).toMatchObject(expected);
});
