import { DAY_MS, HOUR_MS } from "~/lib/time";

import buildMessageRows from "./buildMessageRows";

const NOON_MS = new Date(2027, 0, 12, 12).getTime();

const buildMessage = (senderId, offsetMs, fields) => ({
  id: `${offsetMs}`,
  senderId,
  urgent: false,
  receivedAt: NOON_MS + offsetMs,
  ...fields,
});

function listValues(name, messages, { thread, unreadRange = {} } = {}) {
  return buildMessageRows({
    messages,
    thread: { flaggedMessageIds: [], ...thread },
    address: { employeeId: "maya" },
    userId: "maya",
    unreadRange,
  }).map((row) => row[name]);
}

test("puts a day separator on the first message of each day, by server time", () => {
  const messages = [
    buildMessage("dana", 1, { sentAt: NOON_MS + 2 * DAY_MS }),
    buildMessage("dana", 0),
    buildMessage("dana", -DAY_MS),
  ];

  expect(listValues("dayKey", messages)).toEqual([
    null,
    "2027-01-12",
    "2027-01-11",
  ]);
});

test("starts a run for another sender and after a pause", () => {
  const messages = [
    buildMessage("alex", HOUR_MS),
    buildMessage("alex", 2),
    buildMessage("dana", 1),
    buildMessage("dana", 0),
  ];

  expect(listValues("startsRun", messages)).toEqual([true, true, false, true]);
});

test("marks outgoing messages pending, sent or read", () => {
  const messages = [
    buildMessage("maya", 3, {
      receivedAt: undefined,
      sentAt: NOON_MS,
      syncState: "pending",
    }),
    buildMessage("maya", 2),
    buildMessage("maya", 1),
    buildMessage("dana", 0),
  ];
  const thread = { dispatchReadUpTo: NOON_MS + 1 };

  expect(listValues("deliveryState", messages, { thread })).toEqual([
    "pending",
    "sent",
    "read",
    null,
  ]);
});

test("shows a message as urgent when the summary lists it as flagged", () => {
  const messages = [buildMessage("dana", 1), buildMessage("dana", 0)];
  const thread = { flaggedMessageIds: ["0"] };

  expect(listValues("isUrgent", messages, { thread })).toEqual([false, true]);
});

test("separates the oldest incoming message that was unread at opening", () => {
  const messages = [3, 2, 1, 0].map((offsetMs) =>
    buildMessage(offsetMs === 1 ? "maya" : "dana", offsetMs),
  );
  const unreadRange = { after: NOON_MS, upTo: NOON_MS + 3 };

  expect(listValues("startsUnread", messages, { unreadRange })).toEqual([
    false,
    true,
    false,
    false,
  ]);
});
