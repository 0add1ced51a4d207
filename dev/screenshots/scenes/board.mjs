import moment from "moment";

function createControls({ page }) {
  const getVisible = (testId) =>
    page.getByTestId(testId).filter({ visible: true }).first();
  return { getVisible, press: (testId) => getVisible(testId).click() };
}

async function captureTeam(phone) {
  const { getVisible, press } = createControls(phone);
  await getVisible("attention-wrongTag").waitFor();
  await phone.captureState("team");

  await press("attention-wrongTag");
  await getVisible("remedy-open").waitFor();
  await phone.captureState("remedies");
  await press("mark-reviewed");

  await press(/^assign-/);
  await getVisible(/^candidate-/).waitFor();
  await phone.captureState("candidates");
  await press(/^candidate-/);

  await phone.page.mouse.move(160, 400);
  await phone.page.mouse.wheel(0, 2000);
  await phone.captureState("people");

  await press("toggle-search");
  await getVisible("board-search").fill("maya");
  await getVisible(/^task-card-/).waitFor();
  await phone.captureState("search");
  await press("toggle-search");
}

async function captureTimelineAndMap(phone) {
  const { getVisible, press } = createControls(phone);
  await press("board-tab-timeline");
  await getVisible(/^gantt-bar-/).waitFor();
  await phone.captureState("timeline");

  await press("board-tab-map");
  await getVisible("team-map")
    .getByLabel(/^Amir Khan/)
    .click();
  await getVisible("selected-member").waitFor();
  await phone.captureState("map");
}

async function captureEditor(phone) {
  const { getVisible, press } = createControls(phone);
  await press("board-tab-team");
  await press("new-task");
  await press("save-task");
  await phone.captureState("editor-errors");

  await getVisible("task-title").fill("Replace the lobby thermostat");
  await getVisible("task-address").fill("massachusetts ave");
  await getVisible("address-match-0").waitFor();
  await phone.captureState("editor-search");

  await press("address-match-0");
  await phone.captureState("editor-pin");
  await press("move-pin");
  await phone.captureState("pin-picker");
  await press("confirm-pin");

  await press("task-start");
  await phone.captureState("time-slots");
  await press("time-slot-10:00");
  await press("task-assignee");
  await getVisible("assignee-sheet").getByRole("radio").last().click();
  await press("task-repeat");
  await press("add-end-date");
  await getVisible("task-assignee").scrollIntoViewIfNeeded();
  await phone.captureState("editor-schedule");
  await getVisible("task-tag").scrollIntoViewIfNeeded();
  await phone.captureState("editor-details");
  await press("save-task");
}

async function captureEmployee(phone) {
  const { getVisible, press } = createControls(phone);
  await press(/^member-card-/);
  await getVisible(/^task-card-/).waitFor();
  await phone.captureState("employee");

  await press("employee-tab-tracks");
  await getVisible("track-list").waitFor();
  await phone.captureState("employee-tracks");
  await press("go-back");
}

async function captureOtherDay(phone) {
  const day = moment().add(3, "days").format("YYYY-MM-DD");
  await phone.navigate("Board", { day });
  await createControls(phone).getVisible("day-stepper").waitFor();
  await phone.captureState("other-day");
}

export default async function captureBoard({ openPhone }) {
  const phone = await openPhone("dispatcher");
  await captureTeam(phone);
  await captureTimelineAndMap(phone);
  await captureEditor(phone);
  await captureEmployee(phone);
  await captureOtherDay(phone);
}
