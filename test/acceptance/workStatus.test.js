import { waitFor, within } from "@testing-library/react-native";

import { combineDateAndTime, MINUTE_MS, toDateKey } from "~/lib/time";

import openApp from "../support/openApp";
import createFormControls from "../support/pages/createFormControls";
import createPermissionPromptPage from "../support/pages/createPermissionPromptPage";
import createStatusPage from "../support/pages/createStatusPage";
import { seedCompany } from "../support/seedCompany";
import waitUntil from "../support/waitUntil";

let company;

beforeEach(async () => {
  company = await seedCompany();
});

async function openStatus(deviceOptions) {
  const phone = await openApp(company.employee, deviceOptions);
  const status = createStatusPage(phone);
  await status.openScreen();
  return { phone, status };
}

function waitForEntry(statusName) {
  return waitUntil(async () =>
    (await company.listDocuments("statusEntries")).find(
      ({ status }) => status === statusName,
    ),
  );
}

test("a status chosen from the chip on Tasks returns to Tasks", async () => {
  const phone = await openApp(company.employee);
  await createFormControls(phone).pressButton("tasks-work-status");

  await createStatusPage(phone).chooseStatus("Lunch");

  await waitFor(() =>
    expect(phone.screen.queryByTestId("status-screen")).toBeNull(),
  );
  expect(phone.screen.getByTestId("tasks-work-status")).toHaveAccessibleName(
    "Lunch",
  );
});

test('check 6: choosing "Lunch" while "Working" stores an entry and shows on the Board', async () => {
  await company.updateDocument(`users/${company.employee.id}`, {
    currentStatus: "Working",
    statusAt: Date.now(),
  });
  const dispatcherPhone = await openApp(company.dispatcher);
  const { phone, status } = await openStatus();
  await status.findCurrentStatus("Working");
  phone.adapters.clock.shiftBy(MINUTE_MS);
  await phone.adapters.location.setPosition({
    lat: 42.37,
    lng: -71.11,
    accuracyM: 3,
  });
  const startedAt = phone.adapters.clock.getNow();

  await status.chooseStatus("Lunch");

  const entry = await waitForEntry("Lunch");
  expect(entry).toMatchObject({
    userId: company.employee.id,
    kind: "break",
    lat: 42.37,
    lng: -71.11,
  });
  expect(entry.at).toBeGreaterThanOrEqual(startedAt);
  const card = await dispatcherPhone.screen.findByTestId(
    `member-card-${company.employee.id}`,
  );
  expect(await within(card).findByText(/Lunch/)).toBeOnTheScreen();
});

test('saves at once with "location unavailable" when the position request never answers', async () => {
  const { phone, status } = await openStatus();
  phone.adapters.location.setHanging(true);
  phone.adapters.clock.shiftBy(MINUTE_MS);

  await status.chooseStatus("Lunch");

  const button = await status.findCurrentStatus("Lunch");
  expect(await button.findByText("Location unavailable")).toBeOnTheScreen();
  expect(await waitForEntry("Lunch")).toMatchObject({ lat: null, lng: null });
});

test("counts a status carried over midnight in today's time", async () => {
  const midnightMs = combineDateAndTime(toDateKey(Date.now()), "00:00");
  const addEntry = (status, kind, minuteOffset) =>
    company.addDocument("statusEntries", {
      userId: company.employee.id,
      status,
      kind,
      at: midnightMs + minuteOffset * MINUTE_MS,
    });
  await addEntry("Working", "work", -120);
  await addEntry("Off duty", "offDuty", 90);

  const { status } = await openStatus({ now: midnightMs + 180 * MINUTE_MS });

  expect(await status.waitForTotal("Working", "1 h 30 min")).toBeOnTheScreen();
});

test("saves the first status without waiting for the permission prompt", async () => {
  const { phone, status } = await openStatus({
    permissionStatus: "undetermined",
  });
  await createPermissionPromptPage(phone).declineStep("notifications");

  await status.chooseStatus("Working");

  expect(await waitForEntry("Working")).toMatchObject({ lat: null });
  expect(
    await phone.screen.findByText(/Your company sees where you were/),
  ).toBeOnTheScreen();
  expect(phone.adapters.permissions.getPromptedNames()).not.toContain(
    "foregroundLocation",
  );
});

test('"Off duty" stops the recording when the user agrees', async () => {
  const { phone, status } = await openStatus();
  const { tracks } = (await phone.waitForUserScope()).stores;
  await tracks.getState().startRecording();

  await status.chooseStatus("Off duty");
  await createFormControls(phone).pressText("Stop recording");

  await waitFor(() => expect(tracks.getState().recording).toBeNull());
});
