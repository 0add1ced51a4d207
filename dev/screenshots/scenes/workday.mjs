import { findTaskId, updateDocument } from "../editDocuments.mjs";

const PERMISSION_NAMES = [
  "notifications",
  "foregroundLocation",
  "backgroundLocation",
];

async function acceptPrompt({ findById, pressControl }, stepName) {
  await findById(`permission-prompt-${stepName}`).waitFor();
  await pressControl("permission-accept");
}

async function captureStartOfDay(phone) {
  const { captureState, findById, findByText, pressControl } = phone;
  await findById("permission-prompt-notifications").waitFor();
  await captureState("notifications-prompt");
  await acceptPrompt(phone, "notifications");
  await findByText("Service radiant floor").waitFor();
  await captureState("first-tasks");

  await pressControl("tasks-work-status");
  await findByText(/^No time on duty yet/).waitFor();
  await captureState("off-duty");
  await pressControl("status-button-On the way");
  await acceptPrompt(phone, "foreground");

  await pressControl("recording-bar");
  await pressControl("start-recording");
  await findById("permission-prompt-background").waitFor();
  await captureState("background-prompt");
  await acceptPrompt(phone, "background");
  await findById("permission-prompt-battery").waitFor();
  await captureState("battery-prompt");
  await phone.callAdapter("location", "setBatteryOptimized", false);
  await acceptPrompt(phone, "battery");
  await findById("live-card").waitFor();
  await pressControl("go-back");
}

async function captureTasks(phone) {
  const { captureState, findById, findByText, pressButton, pressControl } =
    phone;
  await findByText("Service radiant floor").click();
  for (const label of [
    "Accept task",
    "I'm on my way",
    "Start work",
    "Mark as done",
  ]) {
    await pressButton(label);
  }
  await pressControl("confirm-dialog-confirm");
  await findById("open-next-task").waitFor();
  await captureState("task-done");

  await pressControl("open-next-task");
  await phone.setOnline(false);
  await pressButton("Accept task");
  const taskId = await findTaskId(phone.login, "Read gas meters");
  await updateDocument(`tasks/${taskId}`, { status: "cancelled" });
  await phone.setOnline(true);
  await findById("notice-dialog").waitFor();
  await captureState("late-work");
  await pressButton("OK");
  await captureState("last-task");
  await pressControl("back-to-tasks");
  await captureState("all-done");
}

async function captureEndOfDay({ captureState, findById, pressControl }) {
  await pressControl("tasks-work-status");
  await pressControl("status-button-Off duty");
  await findById("confirm-dialog").waitFor();
  await captureState("stop-recording");
  await pressControl("confirm-dialog-confirm");
}

async function captureEmptyPointList(phone) {
  await phone.pressControl("open-menu");
  await phone.pressControl("menu-map");
  await phone.pressControl("map-point-list");
  await phone.findByText("No marked points yet").waitFor();
  await phone.captureState("no-marked-points");
}

/** A new phone's first day, by taps alone. */
export default async function captureWorkday({ openPhone, logins }) {
  const login = logins.find(({ name }) => name === "Lena Costa");
  const phone = { ...(await openPhone()), login };
  for (const name of PERMISSION_NAMES) {
    await phone.callAdapter("permissions", "setStatus", name, "undetermined");
  }
  await phone.callAdapter("location", "setBatteryOptimized", true);
  await phone.signIn(login);

  await captureStartOfDay(phone);
  await captureTasks(phone);
  await captureEndOfDay(phone);
  await captureEmptyPointList(phone);
}
