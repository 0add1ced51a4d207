import getStatusBlocker from "@crewline/functions/domain/tasks/getStatusBlocker";
import { PROBLEM_KINDS } from "@crewline/functions/domain/tasks/history";
import { TASK_STATUSES } from "@crewline/functions/domain/tasks/statuses";
import { serverTimestamp } from "firebase/firestore";

import {
  AT,
  buildEntry,
  buildOwnTask,
  buildResponse,
} from "./support/fixtures";
import setUpRules from "./support/setUpRules";

const TASK_PATH = "tasks/task";
const ENTRY_PATH = "tasks/task/history/entry";
const RESPONSE_PATH = "formResponses/task_owner";
const SCAN = { event: "nfc", nfcUid: "04A2246B5C1180", nfcMatch: true };

const rules = setUpRules("tasks");

function storeTask(overrides) {
  return rules.store({ [TASK_PATH]: buildOwnTask(overrides) });
}

function commitWithEntry(entryFields, taskChanges) {
  return rules.commit("owner", [
    { type: "set", path: ENTRY_PATH, data: buildEntry(entryFields) },
    {
      type: "update",
      path: TASK_PATH,
      data: { updatedAt: serverTimestamp(), ...taskChanges },
    },
  ]);
}

function changeStatus(fromStatus, toStatus) {
  return commitWithEntry(
    { event: "status", fromStatus, toStatus },
    { status: toStatus },
  );
}

function recordScan() {
  return commitWithEntry(SCAN, { nfcHistoryId: "entry" });
}

describe("status changes", () => {
  test.each(TASK_STATUSES)(
    "from %s, allows exactly what getStatusBlocker allows",
    async (status) => {
      for (const toStatus of TASK_STATUSES) {
        const task = buildOwnTask({ status });
        await rules.store({ [TASK_PATH]: task });
        const expectedOutcome = getStatusBlocker(task, toStatus)
          ? "denied"
          : "allowed";

        const outcome = await rules.update("owner", TASK_PATH, {
          status: toStatus,
          updatedAt: serverTimestamp(),
        });

        expect({ toStatus, outcome }).toEqual({
          toStatus,
          outcome: expectedOutcome,
        });
      }
    },
  );

  test("denies the repeat of a status change", async () => {
    await storeTask();

    expect(await changeStatus("new", "accepted")).toBe("allowed");
    expect(await changeStatus("new", "accepted")).toBe("denied");
  });

  test("denies a status entry that changes no status", async () => {
    await storeTask();

    expect(
      await rules.set(
        "owner",
        ENTRY_PATH,
        buildEntry({
          event: "status",
          fromStatus: "new",
          toStatus: "accepted",
        }),
      ),
    ).toBe("denied");
  });

  test("denies a status entry whose fromStatus is not the task's", async () => {
    await storeTask();

    expect(await changeStatus("en_route", "accepted")).toBe("denied");
  });

  test.each([
    { title: "Go home" },
    { assigneeId: "colleague" },
    { nfcWaivedBy: "dispatcher" },
    { formTemplateId: "other" },
    { deletedAt: AT },
    { updatedAt: new Date(AT) },
  ])("denies a status change that also writes %j", async (changes) => {
    await storeTask();

    expect(
      await rules.update("owner", TASK_PATH, {
        status: "accepted",
        updatedAt: serverTimestamp(),
        ...changes,
      }),
    ).toBe("denied");
  });
});

describe("NFC condition", () => {
  test.each([
    ["denied", "no scan", {}],
    ["allowed", "a scan", { nfcHistoryId: "scan" }],
    ["allowed", "a waiver", { nfcWaivedBy: "dispatcher" }],
  ])(
    "in_progress is %s with a tag and %s",
    async (expectedOutcome, _title, overrides) => {
      await storeTask({ status: "en_route", nfcTagId: "tag", ...overrides });

      expect(await changeStatus("en_route", "in_progress")).toBe(
        expectedOutcome,
      );
    },
  );

  describe("nfcHistoryId", () => {
    beforeEach(() => storeTask({ status: "en_route", nfcTagId: "tag" }));

    test("can name a scan of the same write", async () => {
      expect(await recordScan()).toBe("allowed");
    });

    test("can name a mismatched scan", async () => {
      expect(
        await commitWithEntry(
          { ...SCAN, nfcMatch: false },
          { nfcHistoryId: "entry" },
        ),
      ).toBe("allowed");
    });

    test("cannot name a missing entry", async () => {
      expect(await commitWithEntry(SCAN, { nfcHistoryId: "missing" })).toBe(
        "denied",
      );
    });

    test("cannot name a note", async () => {
      expect(
        await commitWithEntry({ event: "note" }, { nfcHistoryId: "entry" }),
      ).toBe("denied");
    });

    test("cannot name an earlier scan", async () => {
      await rules.store({
        [ENTRY_PATH]: buildEntry({ ...SCAN, userId: "colleague" }),
      });

      expect(
        await rules.update("owner", TASK_PATH, {
          nfcHistoryId: "entry",
          updatedAt: serverTimestamp(),
        }),
      ).toBe("denied");
    });
  });
});

describe("form condition", () => {
  beforeEach(() =>
    storeTask({ status: "in_progress", formTemplateId: "template" }),
  );

  test.each([
    ["denied", "no response", {}],
    ["denied", "a draft", { [RESPONSE_PATH]: buildResponse() }],
    [
      "denied",
      "a previous assignee's response",
      {
        "formResponses/task_colleague": buildResponse({
          userId: "colleague",
          submitted: true,
        }),
      },
    ],
    [
      "allowed",
      "a submitted response",
      { [RESPONSE_PATH]: buildResponse({ submitted: true }) },
    ],
  ])("done is %s with %s", async (expectedOutcome, _title, documents) => {
    await rules.store(documents);

    expect(await changeStatus("in_progress", "done")).toBe(expectedOutcome);
  });

  test("allows a submission with its history entry", async () => {
    expect(
      await rules.commit("owner", [
        { type: "set", path: ENTRY_PATH, data: buildEntry({ event: "form" }) },
        {
          type: "merge",
          path: RESPONSE_PATH,
          data: buildResponse({ submitted: true }),
        },
      ]),
    ).toBe("allowed");
  });

  test("denies a change after submission", async () => {
    await rules.store({ [RESPONSE_PATH]: buildResponse({ submitted: true }) });

    expect(
      await rules.set("owner", RESPONSE_PATH, buildResponse({ revision: 2 })),
    ).toBe("denied");
  });

  test("denies an older revision", async () => {
    await rules.store({ [RESPONSE_PATH]: buildResponse({ revision: 3 }) });

    expect(
      await rules.set("owner", RESPONSE_PATH, buildResponse({ revision: 2 })),
    ).toBe("denied");
  });

  test("denies a response under a colleague's id", async () => {
    expect(
      await rules.set("owner", "formResponses/task_colleague", buildResponse()),
    ).toBe("denied");
  });

  test.each([
    { values: "none" },
    { fields: {} },
    { submitted: true, submittedAt: null },
    { revision: 1.5 },
  ])("denies a response with %j", async (overrides) => {
    expect(
      await rules.set("owner", RESPONSE_PATH, buildResponse(overrides)),
    ).toBe("denied");
  });
});

describe("history entries", () => {
  beforeEach(() => storeTask());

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
    await rules.store({
      [TASK_PATH]: buildOwnTask({ assigneeId: "colleague" }),
      [ENTRY_PATH]: buildEntry(),
    });

    expect(await rules.get("owner", ENTRY_PATH)).toBe("allowed");
  });

  test("hides the new assignee's entries from the previous one", async () => {
    await rules.store({
      [TASK_PATH]: buildOwnTask({ assigneeId: "colleague" }),
      [ENTRY_PATH]: buildEntry({ userId: "colleague" }),
    });

    expect(await rules.get("owner", ENTRY_PATH)).toBe("denied");
  });
});

describe.each([
  ["cancelled", { status: "cancelled" }],
  ["deleted", { deletedAt: AT }],
  ["reassigned", { assigneeId: "colleague", previousAssigneeIds: ["owner"] }],
])("late work on a %s task", (_title, overrides) => {
  test.each([
    ["a status change", () => changeStatus("new", "accepted")],
    ["a scan", recordScan],
    ["a note", () => rules.set("owner", ENTRY_PATH, buildEntry())],
    ["a form", () => rules.set("owner", RESPONSE_PATH, buildResponse())],
  ])("denies %s", async (_kind, sendWrite) => {
    await storeTask(overrides);

    expect(await sendWrite()).toBe("denied");
  });
});
