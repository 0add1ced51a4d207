import { PROBLEM_KINDS } from "@crewline/functions/domain/tasks/history";
import { collection, query, where } from "firebase/firestore";

import {
  AT,
  buildEntry,
  buildOwnTask,
  buildResponse,
  COMPANY_ID,
  POSITION,
} from "./support/fixtures";
import setUpRules from "./support/setUpRules";
import {
  buildScanWrites,
  buildStatusWrites,
  ENTRY_PATH,
  RESPONSE_PATH,
  TASK_PATH,
} from "./support/taskWrites";

const rules = setUpRules("history");

describe("history entries", () => {
  beforeEach(() => rules.storeDocuments({ [TASK_PATH]: buildOwnTask() }));

  test.each(PROBLEM_KINDS)("allows the problem %s", async (problemKind) => {
    expect(
      await rules.set(
        "owner",
        ENTRY_PATH,
        buildEntry({ problemKind, note: "ü".repeat(2000) }),
      ),
    ).toBe("allowed");
  });

  test.each([
    ["a dispatcher's event", { event: "waived" }],
    ["isLate", { isLate: true }],
    ["another task's id", { taskId: "other" }],
    ["a colleague's id", { userId: "colleague" }],
    ["a colleague's name", { userName: "Tom Berg" }],
    ["a note of 2,001 characters", { note: "x".repeat(2001) }],
    ["an unknown problem", { problemKind: "weather" }],
    ["a latitude without a longitude", { lat: 42 }],
    ["a scan without a UID", { event: "nfc" }],
    ["a toStatus on a note", { toStatus: "in_progress" }],
    ["no time", { at: null }],
  ])("denies an entry with %s", async (_title, overrides) => {
    expect(await rules.set("owner", ENTRY_PATH, buildEntry(overrides))).toBe(
      "denied",
    );
  });

  test("denies a colleague's entry in their own name", async () => {
    expect(
      await rules.set(
        "colleague",
        ENTRY_PATH,
        buildEntry({ userId: "colleague" }),
      ),
    ).toBe("denied");
  });

  test("lets the author get their entry after reassignment", async () => {
    await rules.storeDocuments({
      [TASK_PATH]: buildOwnTask({ assigneeId: "colleague" }),
      [ENTRY_PATH]: buildEntry(),
    });

    expect(await rules.get("owner", ENTRY_PATH)).toBe("allowed");
  });

  test("hides the new assignee's entries from the previous one", async () => {
    await rules.storeDocuments({
      [TASK_PATH]: buildOwnTask({ assigneeId: "colleague" }),
      [ENTRY_PATH]: buildEntry({ userId: "colleague" }),
    });

    expect(await rules.get("owner", ENTRY_PATH)).toBe("denied");
  });

  test("hides a previous assignee's position from the new one", async () => {
    await rules.storeDocuments({
      [ENTRY_PATH]: buildEntry({ userId: "colleague", ...POSITION }),
    });

    expect(await rules.get("owner", ENTRY_PATH)).toBe("denied");
  });

  test("shows the assignee another user's entry without a position", async () => {
    await rules.storeDocuments({
      [ENTRY_PATH]: buildEntry({ userId: "dispatcher", event: "created" }),
    });

    expect(await rules.get("owner", ENTRY_PATH)).toBe("allowed");
  });

  test("denies the assignee a list that could hold a colleague's position", async () => {
    const buildQuery = (firestore) =>
      query(
        collection(firestore, `${TASK_PATH}/history`),
        where("companyId", "==", COMPANY_ID),
      );

    expect(await rules.list("owner", buildQuery)).toBe("denied");
  });
});

describe.each([
  ["cancelled", { status: "cancelled" }],
  ["deleted", { deletedAt: AT }],
  ["reassigned", { assigneeId: "colleague", previousAssigneeIds: ["owner"] }],
])("late work on a %s task", (_title, overrides) => {
  test.each([
    [
      "a status change",
      () => rules.commit("owner", buildStatusWrites("new", "accepted")),
    ],
    ["a scan", () => rules.commit("owner", buildScanWrites())],
    ["a note", () => rules.set("owner", ENTRY_PATH, buildEntry())],
    ["a form", () => rules.set("owner", RESPONSE_PATH, buildResponse())],
  ])("denies %s", async (_kind, sendWrite) => {
    await rules.storeDocuments({ [TASK_PATH]: buildOwnTask(overrides) });

    expect(await sendWrite()).toBe("denied");
  });
});
