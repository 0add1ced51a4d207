import {
  ADDRESS_FIELDS,
  buildTask,
} from "../../../test/support/builders/taskBuilders";
import { HOUR_MS } from "../time.js";
import applyTaskChanges from "./applyTaskChanges.js";

const START = Date.UTC(2027, 0, 12, 15);

/** Applies each `[changes, updatedAt]` in the order of arrival. */
function applyEdits(fields, ...edits) {
  return edits.reduce(
    (task, [changes, updatedAt]) => ({
      ...task,
      ...applyTaskChanges(task, changes, updatedAt),
    }),
    buildTask(fields),
  );
}

describe("conflicts", () => {
  test("keeps the later edit of a field that arrives first", () => {
    expect(
      applyEdits({}, [{ title: "Later" }, 2], [{ title: "Earlier" }, 1]).title,
    ).toBe("Later");
  });

  test("keeps the later edit of a field that arrives last", () => {
    expect(
      applyEdits({}, [{ title: "Earlier" }, 1], [{ title: "Later" }, 2]).title,
    ).toBe("Later");
  });

  test("keeps the edit that arrives last when the times are equal", () => {
    expect(
      applyEdits({}, [{ title: "First" }, 1], [{ title: "Second" }, 1]).title,
    ).toBe("Second");
  });

  test("keeps a field's time through an edit of another field", () => {
    const task = applyEdits(
      {},
      [{ title: "Later" }, 2],
      [{ description: "Side door" }, 3],
      [{ title: "Earlier" }, 1],
    );

    expect(task.title).toBe("Later");
  });

  test("does not combine an earlier start with a later end", () => {
    const task = applyEdits(
      { plannedStart: START, plannedEnd: START + 2 * HOUR_MS },
      [{ plannedEnd: START + 4 * HOUR_MS }, 2],
      [{ plannedStart: START + HOUR_MS, plannedEnd: START + 3 * HOUR_MS }, 1],
    );

    expect(task).toMatchObject({
      plannedStart: START,
      plannedEnd: START + 4 * HOUR_MS,
    });
  });

  test("merges edits of different fields", () => {
    const task = applyEdits(
      {},
      [{ title: "Later" }, 2],
      [{ title: "Earlier", description: "Side door" }, 1],
    );

    expect(task).toMatchObject({ title: "Later", description: "Side door" });
  });

  test("does not combine an earlier address with a later pin", () => {
    const task = applyEdits(
      ADDRESS_FIELDS,
      [{ lat: 42.1, lng: -71.1 }, 2],
      [{ address: "1 Main St", lat: 40, lng: -70 }, 1],
    );

    expect(task).toMatchObject({
      address: ADDRESS_FIELDS.address,
      lat: 42.1,
      lng: -71.1,
    });
  });

  test("leaves out a time that would invert the merged window, and keeps the rest", () => {
    const task = applyEdits(
      { plannedStart: START, plannedEnd: START + 4 * HOUR_MS },
      [{ plannedStart: START + 3 * HOUR_MS }, 1],
      [{ plannedEnd: START + HOUR_MS, title: "Shorter" }, 2],
    );

    expect(task).toMatchObject({
      plannedEnd: START + 4 * HOUR_MS,
      title: "Shorter",
    });
  });

  test("keeps the assignee's status through an edit", () => {
    expect(
      applyEdits({ status: "en_route" }, [{ title: "Renamed" }, 1]).status,
    ).toBe("en_route");
  });
});

describe("reassignment", () => {
  const STARTED_FIELDS = {
    assigneeId: "maya",
    status: "in_progress",
    nfcTagId: "tag",
    nfcHistoryId: "scan",
  };

  test("resets the status and the scan", () => {
    expect(
      applyEdits(STARTED_FIELDS, [{ assigneeId: "tom" }, 1]),
    ).toMatchObject({ assigneeId: "tom", status: "new", nfcHistoryId: null });
  });

  test("records each previous assignee once", () => {
    const edits = ["tom", null, "maya", "amir"].map((assigneeId, index) => [
      { assigneeId },
      index,
    ]);

    expect(applyEdits(STARTED_FIELDS, ...edits).previousAssigneeIds).toEqual([
      "maya",
      "tom",
    ]);
  });

  test("resets nothing for the same assignee", () => {
    expect(
      applyEdits(STARTED_FIELDS, [{ assigneeId: "maya" }, 1]),
    ).toMatchObject(STARTED_FIELDS);
  });

  test.each(["done", "cancelled"])("does not reassign a %s task", (status) => {
    expect(
      applyEdits({ assigneeId: "maya", status }, [{ assigneeId: "tom" }, 1]),
    ).toMatchObject({ assigneeId: "maya", status });
  });
});

test("a different tag clears the scan and the waiver", () => {
  const task = applyEdits(
    { nfcTagId: "roof", nfcHistoryId: "scan", nfcWaivedBy: "dana" },
    [{ nfcTagId: "boiler" }, 1],
  );

  expect(task).toMatchObject({
    nfcTagId: "boiler",
    nfcHistoryId: null,
    nfcWaivedBy: null,
  });
});
