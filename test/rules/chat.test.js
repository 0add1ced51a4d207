import {
  AT,
  buildMessage,
  buildReceipt,
  MEMBERSHIP_DOCUMENTS,
} from "./support/fixtures";
import setUpRules from "./support/setUpRules";

const MESSAGE_PATH = "threads/owner/messages/message";
const ATTACHMENT = {
  id: "file",
  kind: "photo",
  fileName: "pump.jpg",
  sizeBytes: 1024,
  durationMs: null,
};

const rules = setUpRules("chat");

const SENDERS = [
  ["allowed", "dispatcher", {}],
  ["allowed", "admin", {}],
  ["denied", "colleague", {}],
  ["denied", "colleague", { employeeId: "colleague" }],
  ["denied", "otherAdmin", {}],
  ["denied", "otherAdmin", { companyId: "south" }],
];

describe("messages", () => {
  test.each(SENDERS)(
    "a message in the owner's thread is %s for %s with %j",
    async (expectedOutcome, senderId, overrides) => {
      expect(
        await rules.set(
          senderId,
          MESSAGE_PATH,
          buildMessage({ senderId, ...overrides }),
        ),
      ).toBe(expectedOutcome);
    },
  );

  test.each([
    ["4,000 characters", { text: "ж".repeat(4000) }],
    [
      "10 attachments and no text",
      { text: "", attachments: Array(10).fill(ATTACHMENT) },
    ],
  ])("allows %s", async (_title, overrides) => {
    expect(
      await rules.set("owner", MESSAGE_PATH, buildMessage(overrides)),
    ).toBe("allowed");
  });

  test.each([
    ["4,001 characters", { text: "x".repeat(4001) }],
    ["11 attachments", { attachments: Array(11).fill(ATTACHMENT) }],
    ["neither text nor attachments", { text: "" }],
    ["a taskId that the thread's id lacks", { taskId: "task" }],
    ["another thread's id", { threadId: "colleague" }],
    ["the dispatcher as sender", { senderId: "dispatcher" }],
    ["the dispatcher's name", { senderName: "Dana Okafor" }],
    ["an urgent flag that is not a boolean", { urgent: "yes" }],
  ])("denies %s", async (_title, overrides) => {
    expect(
      await rules.set("owner", MESSAGE_PATH, buildMessage(overrides)),
    ).toBe("denied");
  });

  test.each(["owner", "dispatcher"])(
    "allows %s 50 messages to 50 task threads in one commit",
    async (senderId) => {
      const writes = Array.from({ length: 50 }, (_, index) => {
        const taskId = `task${index}`;
        const threadId = `owner_${taskId}`;
        return {
          type: "set",
          path: `threads/${threadId}/messages/message`,
          data: buildMessage({ senderId, threadId, taskId }),
        };
      });

      expect(await rules.commit(senderId, writes)).toBe("allowed");
    },
  );

  test("allows a message that was queued before its sender was renamed", async () => {
    await rules.storeDocuments({
      "users/owner": {
        ...MEMBERSHIP_DOCUMENTS["users/owner"],
        name: "Maya Berg",
        previousNames: ["Maya Reyes"],
      },
    });

    expect(
      await rules.set(
        "owner",
        MESSAGE_PATH,
        buildMessage({ senderName: "Maya Reyes" }),
      ),
    ).toBe("allowed");
  });

  test("denies the whole commit when one message is a repeat", async () => {
    await rules.storeDocuments({ [MESSAGE_PATH]: buildMessage() });
    const writes = [`${MESSAGE_PATH}-new`, MESSAGE_PATH].map((path) => ({
      type: "set",
      path,
      data: buildMessage(),
    }));

    expect(await rules.commit("owner", writes)).toBe("denied");
  });
});

describe("read receipts", () => {
  test.each(SENDERS)(
    "a receipt in the owner's thread is %s for %s with %j",
    async (expectedOutcome, userId, overrides) => {
      expect(
        await rules.set(
          userId,
          `threads/owner/readReceipts/${userId}`,
          buildReceipt({ userId, ...overrides }),
        ),
      ).toBe(expectedOutcome);
    },
  );

  test("denies a receipt under another reader's id", async () => {
    expect(
      await rules.set(
        "owner",
        "threads/owner/readReceipts/dispatcher",
        buildReceipt(),
      ),
    ).toBe("denied");
  });

  test("denies moving readUpTo backwards", async () => {
    const path = "threads/owner/readReceipts/owner";
    await rules.storeDocuments({ [path]: buildReceipt() });

    expect(
      await rules.set("owner", path, buildReceipt({ readUpTo: AT - 1 })),
    ).toBe("denied");
  });
});
