import moment from "moment";

import { findTaskId, LONG_TITLE, updateDocument } from "../editDocuments.mjs";
import { failNextCall } from "../interceptCallable.mjs";
import openNewCompany from "../openNewCompany.mjs";

const OVERDUE_TITLES = [
  "Inspect flue",
  "Read gas meters",
  "Seal duct joints",
  "Replace damper motor",
];

const getDay = (dayOffset) =>
  moment().add(dayOffset, "days").format("YYYY-MM-DD");

async function captureUnloadedStates(phone) {
  const { captureState, findById, findByText } = phone;
  await findById("skeleton-list").waitFor();
  await captureState("loading");

  await phone.setOnline(false);
  await findById("day-unavailable").waitFor();
  await captureState("not-stored");
  await phone.setOnline(true);

  await phone.failQueries();
  await findByText("Retry").waitFor();
  await captureState("load-error");
}

async function captureTeam(phone) {
  const { captureState, findById, findByText, pressControl } = phone;
  await findById("attention-late").waitFor();
  await captureState("team");

  await pressControl(/^assign-/);
  await findById(/^candidate-/).waitFor();
  await captureState("candidates");
  await pressControl(/^candidate-/);

  await pressControl("attention-late");
  await findById("remedy-cancel").waitFor();
  await captureState("remedies");
  await pressControl("remedy-cancel");
  await findById("confirm-dialog").waitFor();
  await captureState("cancel-task");
  await pressControl("confirm-dialog-cancel");

  await phone.scrollToTop(/^member-card-/);
  await captureState("people");

  await pressControl("toggle-search");
  await findById("board-search").fill("maya");
  await findById(/^task-card-/).waitFor();
  await captureState("search");
  await findById("board-search").fill("zeppelin");
  await findByText("No matches").waitFor();
  await captureState("no-match");
  await pressControl("toggle-search");
  await findById("total-done").waitFor();
}

/** Zooms into a group, unless a person has a pin of their own already. */
async function selectPerson({ findById }) {
  const personPin = findById("team-map")
    .getByLabel(/ ago|just now/)
    .first();
  if (!(await personPin.isVisible())) {
    await findById("team-map")
      .getByLabel(/ people: /)
      .first()
      .click();
  }
  await personPin.click();
  await findById("selected-member").waitFor();
}

async function captureTimelineAndMap(phone) {
  const { captureState, findById, pressControl } = phone;
  await pressControl("board-tab-timeline");
  await findById(/^gantt-bar-/).waitFor();
  await captureState("timeline");

  await pressControl("board-tab-map");
  await findById("team-map").waitFor();
  await captureState("map");
  await selectPerson(phone);
  await captureState("map-selection");
  await pressControl("filter-all");
  await captureState("map-all");
  await pressControl("board-tab-team");
}

async function captureAddress(phone) {
  const { captureState, findById, findByText, pressControl } = phone;
  await failNextCall(phone, "searchAddresses");
  await findById("task-address").fill("massachusetts");
  await findByText("search didn't work").waitFor();
  await captureState("editor-search-error");

  await findById("task-address").fill("zzyzx qwx");
  await findByText("No match").waitFor();
  await captureState("editor-no-match");

  await findById("task-address").fill("massachusetts ave");
  await findById("address-match-0").waitFor();
  await captureState("editor-search");

  await pressControl("address-match-0");
  await captureState("editor-pin");
  await pressControl("move-pin");
  await captureState("pin-picker");
  await pressControl("confirm-pin");
}

async function captureEditor(phone) {
  const { captureState, findById, pressControl, scrollToTop } = phone;
  await pressControl("new-task");
  await findById("task-title").waitFor();
  await captureState("editor");
  await pressControl("save-task");
  await captureState("editor-errors");

  await findById("task-title").fill(LONG_TITLE);
  await captureAddress(phone);

  await pressControl("task-start");
  await captureState("time-slots");
  await pressControl("time-slot-10:00");
  await pressControl("task-assignee");
  await findById("assignee-sheet").getByText("Maya Reyes").click();
  await pressControl("task-repeat");
  await scrollToTop("task-start");
  await captureState("editor-schedule");
  await scrollToTop("task-repeat");
  await captureState("editor-repeat");
  await pressControl("task-repeat");

  await pressControl("task-tag");
  await captureState("editor-tags");
  await phone.findByText("Roof hatch").click();
  await captureState("editor-details");

  await pressControl("go-back");
  await findById("confirm-dialog").waitFor();
  await captureState("editor-discard");
  await pressControl("confirm-dialog-cancel");
}

/** Saves the editor's task without a connection. */
async function captureOffline(phone) {
  const { captureState, findById, pressControl } = phone;
  await phone.setOnline(false);
  await pressControl("save-task");
  await findById("total-done").waitFor();
  await captureState("offline");

  await pressControl("toggle-search");
  await findById("board-search").fill("variable-frequency");
  await findById(/^task-card-/).waitFor();
  await captureState("pending-task");
  await pressControl("toggle-search");

  await phone.navigate("Board", { day: getDay(20) });
  await findById("day-unavailable").waitFor();
  await captureState("other-day-offline");
  await phone.setOnline(true);
}

async function captureOtherDays(phone) {
  const { captureState, findById, pressControl } = phone;
  await findById("empty-day").waitFor();
  await captureState("empty-day");
  await pressControl("board-tab-map");
  await phone.findByText("has an address").waitFor();
  await captureState("empty-map");
  await pressControl("board-tab-team");

  await phone.navigate("Board", { day: getDay(1) });
  await findById("total-done").waitFor();
  await captureState("other-day");
  await pressControl("choose-day");
  await findById("date-picker").waitFor();
  await captureState("date-picker");
  await phone.pressButton("Cancel");
}

async function captureEmployee(phone, { id: userId }) {
  const { captureState, findById, findByText, pressControl } = phone;
  await phone.navigate("Employee", { userId });
  await findById(/^task-card-/).waitFor();
  await captureState("employee");

  await pressControl("employee-tab-report");
  await findByText("Started on site").waitFor();
  await captureState("employee-report");

  await pressControl("employee-tab-tracks");
  await findById("latest-route").waitFor();
  await captureState("employee-tracks");
  await pressControl("go-back");

  await phone.navigate("Employee", { userId, day: getDay(20) });
  await findByText("No tasks on this day").waitFor();
  await captureState("employee-empty");

  await phone.navigate("TaskEditor", { taskId: "missing" });
  await findByText("no longer available").waitFor();
  await captureState("editor-not-found");
}

/** Overdue tasks lengthen "Needs attention" until it collapses and offers "Mark all reviewed". */
async function captureReviewAll(phone) {
  const { captureState, findById, pressControl } = phone;
  for (const title of OVERDUE_TITLES) {
    const taskId = await findTaskId(phone.login, title);
    await updateDocument(`tasks/${taskId}`, {
      scheduledDate: getDay(-1),
      plannedStart: null,
      plannedEnd: null,
    });
  }
  await phone.resetToRoute("Board");
  await phone.navigate("Board", { day: getDay(0) });
  await findById("review-all").waitFor();
  await captureState("attention-collapsed");
  await pressControl("review-all");
  await findById("confirm-dialog").waitFor();
  await captureState("review-all");
}

export default async function captureBoard({ openPhone, logins }) {
  const phone = await openPhone("dispatcher", { areQueriesStalled: true });
  await captureUnloadedStates(phone);
  await phone.resumeQueries();
  await captureTeam(phone);
  await captureTimelineAndMap(phone);
  await captureEditor(phone);
  await captureOffline(phone);
  await captureOtherDays(phone);
  await captureEmployee(
    phone,
    logins.find(({ role }) => role === "employee"),
  );
  await captureReviewAll(phone);
  await phone.close();

  const newPhone = await openNewCompany(openPhone);
  await newPhone.findById("empty-team").waitFor();
  await newPhone.captureState("no-team");
}
