import getStatusBlocker from "@crewline/functions/domain/tasks/getStatusBlocker";
import { TASK_STATUSES } from "@crewline/functions/domain/tasks/statuses";
import { serverTimestamp } from "firebase/firestore";

import { AT, buildEntry, buildOwnTask } from "./support/fixtures";
import setUpRules from "./support/setUpRules";
import {
  buildScanWrites,
  buildStatusWrites,
  buildTaskWrites,
  ENTRY_PATH,
  SCAN,
  TASK_PATH,
} from "./support/taskWrites";

const rules = setUpRules("tasks");

describe("status changes", () => {
  test.each(TASK_STATUSES)(
    "from %s, allows exactly what getStatusBlocker allows",
    async (status) => {
      for (const toStatus of TASK_STATUSES) {
        const task = buildOwnTask({ status });
        await rules.storeDocuments({ [TASK_PATH]: task });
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
    await rules.storeDocuments({ [TASK_PATH]: buildOwnTask() });

    expect(
      await rules.commit("owner", buildStatusWrites("new", "accepted")),
    ).toBe("allowed");
    expect(
      await rules.commit("owner", buildStatusWrites("new", "accepted")),
    ).toBe("denied");
  });

  test("denies a status entry that changes no status", async () => {
    await rules.storeDocuments({ [TASK_PATH]: buildOwnTask() });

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
    await rules.storeDocuments({ [TASK_PATH]: buildOwnTask() });

    expect(
      await rules.commit("owner", buildStatusWrites("en_route", "accepted")),
    ).toBe("denied");
  });

  test.each([
    { title: "Go home" },
    { assigneeId: "colleague" },
    { nfcWaivedBy: "dispatcher" },
    { formTemplateId: "other" },
    { deletedAt: AT },
    { updatedAt: new Date(AT) },
  ])("denies a status change that also writes %j", async (changes) => {
    await rules.storeDocuments({ [TASK_PATH]: buildOwnTask() });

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
      await rules.storeDocuments({
        [TASK_PATH]: buildOwnTask({
          status: "en_route",
          nfcTagId: "tag",
          ...overrides,
        }),
      });

      expect(
        await rules.commit(
          "owner",
          buildStatusWrites("en_route", "in_progress"),
        ),
      ).toBe(expectedOutcome);
    },
  );

  describe("nfcHistoryId", () => {
    beforeEach(() =>
      rules.storeDocuments({
        [TASK_PATH]: buildOwnTask({ status: "en_route", nfcTagId: "tag" }),
      }),
    );

    test("can name a scan of the same write", async () => {
      expect(await rules.commit("owner", buildScanWrites())).toBe("allowed");
    });

    test("can name a mismatched scan", async () => {
      expect(
        await rules.commit(
          "owner",
          buildTaskWrites(
            { ...SCAN, nfcMatch: false },
            { nfcHistoryId: "entry" },
          ),
        ),
      ).toBe("allowed");
    });

    test("cannot name a missing entry", async () => {
      expect(
        await rules.commit(
          "owner",
          buildTaskWrites(SCAN, { nfcHistoryId: "missing" }),
        ),
      ).toBe("denied");
    });

    test("cannot name a note", async () => {
      expect(
        await rules.commit(
          "owner",
          buildTaskWrites({ event: "note" }, { nfcHistoryId: "entry" }),
        ),
      ).toBe("denied");
    });

    test("cannot name an earlier scan", async () => {
      await rules.storeDocuments({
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
