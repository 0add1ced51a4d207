import { PEOPLE } from "./people.mjs";

// prettier-ignore
const MESSAGES = [
  { employee: "maya", sender: "maya", day: -1, time: "12:05", text: "The pump at Sidney St needs a different flange. I reported it on the task." },
  { employee: "maya", sender: "dana", time: "10:05", text: "The building manager has the roof key. Call (617) 555-0142 when you arrive." },
  { employee: "maya", sender: "maya", time: "10:22", text: "Will do. Traffic is slow on Broadway." },
  { employee: "maya", sender: "dana", time: "10:39", text: "Gas smell reported at 18 Magazine St. Go there first.", urgent: true },
  { employee: "tom", sender: "tom", time: "10:20", taskTitle: "Service chiller", text: "The tag by the chiller reads as a different one. I started anyway." },
  { employee: "amir", sender: "amir", time: "10:24", text: "River St is done. Taking my break now." },
];

const READ_RECEIPTS = [
  { employee: "maya", reader: "maya", time: "10:22" },
  { employee: "maya", reader: "dana", time: "10:39" },
];

export default function buildMessages(context) {
  return [
    ...MESSAGES.map((message, index) => buildMessage(context, message, index)),
    ...READ_RECEIPTS.map((receipt) => buildReadReceipt(context, receipt)),
  ];
}

function buildMessage({ tasks, timeline, toId }, message, index) {
  const {
    employee,
    sender,
    day,
    time,
    taskTitle,
    text,
    urgent = false,
  } = message;
  const employeeId = toId(employee);
  const taskId = tasks.find(({ title }) => title === taskTitle)?.id ?? null;
  const threadId = taskId ? `${employeeId}_${taskId}` : employeeId;
  const sentAt = timeline.toInstant(time, day);
  return {
    path: `threads/${threadId}/messages/${toId(`message${index}`)}`,
    data: {
      threadId,
      employeeId,
      taskId,
      senderId: toId(sender),
      senderName: PEOPLE[sender].name,
      text,
      urgent,
      attachments: [],
      sentAt,
      receivedAt: new Date(sentAt),
    },
  };
}

function buildReadReceipt({ timeline, toId }, { employee, reader, time }) {
  const readUpTo = timeline.toInstant(time);
  return {
    path: `threads/${toId(employee)}/readReceipts/${toId(reader)}`,
    data: {
      employeeId: toId(employee),
      userId: toId(reader),
      readUpTo,
      receivedAt: new Date(readUpTo),
    },
  };
}
