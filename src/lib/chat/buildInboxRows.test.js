import buildInboxRows from "./buildInboxRows";

const buildThread = (id, lastMessageAt, fields) => ({
  id,
  employeeId: id,
  lastMessageAt,
  ...fields,
});

const buildRows = (input) =>
  buildInboxRows({
    threads: [],
    unreadThreads: [],
    messages: [],
    addresses: [],
    userId: "dana",
    ...input,
  });

const listIds = (input) => buildRows(input).map(({ id }) => id);

test("lists an unread urgent thread before newer ones", () => {
  const threads = [buildThread("tom", 3), buildThread("jo", 2)];
  const unreadThreads = [
    buildThread("maya", 1, { dispatchUnreadUrgentCount: 1 }),
  ];

  expect(listIds({ threads, unreadThreads })).toEqual(["maya", "tom", "jo"]);
});

test("lists an employee's dispatcher thread first, even without messages", () => {
  expect(
    listIds({
      threads: [buildThread("maya_task", 1, { employeeId: "maya" })],
      addresses: [{ employeeId: "maya" }],
      userId: "maya",
    }),
  ).toEqual(["maya", "maya_task"]);
});

test("shows no count for a thread that was read on this phone", () => {
  const threads = [buildThread("maya", 1, { dispatchUnreadCount: 2 })];

  expect(buildRows({ threads })).toMatchObject([{ unreadCount: 0 }]);
});

test("lists a thread whose first message is still unsent", () => {
  const message = {
    threadId: "tom",
    employeeId: "tom",
    text: "Hello",
    attachments: [],
    sentAt: 5,
    syncState: "pending",
  };

  expect(buildRows({ messages: [message] })).toMatchObject([
    { id: "tom", lastMessage: { text: "Hello", syncState: "pending" } },
  ]);
});
