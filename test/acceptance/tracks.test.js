import { fireEvent, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { DAY_MS, HOUR_MS, MINUTE_MS, toDateKey } from "~/lib/time";

import buildWalk, { WALK_LEGS } from "../support/builders/buildWalk";
import openApp from "../support/openApp";
import createSideMenuPage from "../support/pages/createSideMenuPage";
import createTracksPage from "../support/pages/createTracksPage";
import renderApp from "../support/renderApp";
import { seedCompany } from "../support/seedCompany";
import waitUntil from "../support/waitUntil";

const STOP_MARKER_LABEL = /^Stop \d+[,:]/;

let company;
let phone;
let page;

beforeEach(async () => {
  company = await seedCompany();
  phone = await openApp(company.employee, {
    now: new Date().setHours(9, 0, 0, 0),
  });
  page = createTracksPage(phone);
});

function playWalk(legs) {
  return phone.adapters.location.playRoute(buildWalk(phone.adapters, legs), {
    batchSize: 60,
  });
}

async function startRecording() {
  await page.openScreen();
  await page.startRecording();
}

function waitForStoppedTrack() {
  return waitUntil(async () =>
    (await company.listDocuments("tracks")).find(
      ({ state }) => state === "stopped",
    ),
  );
}

/** Records a short walk, reboots, and opens Tracks 20 minutes later. Resolves to the time of the reboot. */
async function rebootWhileRecording() {
  await startRecording();
  await playWalk(WALK_LEGS.slice(0, 1));
  await phone.kill();
  const rebootedAt = phone.adapters.clock.getNow();
  phone.adapters.clock.shiftBy(20 * MINUTE_MS);
  await phone.restart({ isReboot: true });
  fireEvent.press(await renderApp(phone).findByText("Recording paused"));
  return rebootedAt;
}

test("check 7: a 2 km walk with one 4-minute pause gives 2.0 km and one stop marker", async () => {
  await startRecording();
  await playWalk();
  await page.stopRecording();

  const track = await waitForStoppedTrack();
  expect(Math.abs(track.distanceM - 2000)).toBeLessThanOrEqual(100);
  expect(track.stopCount).toBe(1);
  const summary = await page.openLatestTrack();
  expect(summary.getByLabelText("Distance: 2.0 km")).toBeOnTheScreen();
  expect(await phone.screen.findAllByLabelText(STOP_MARKER_LABEL)).toHaveLength(
    1,
  );
  expect(phone.screen.getByTestId("map-polyline-route-0")).toBeOnTheScreen();
});

test("shows the live figures on Tracks, in the menu and on Tasks", async () => {
  // The preset's fontScale is 2, at which the bar omits the stop count.
  const windowSize = { ...Dimensions.get("window"), fontScale: 1 };
  const getDimensions = jest
    .spyOn(Dimensions, "get")
    .mockReturnValue(windowSize);
  await startRecording();
  await playWalk();

  const card = within(phone.screen.getByTestId("live-card"));
  expect(await card.findByLabelText("Stops: 1")).toBeOnTheScreen();
  expect(card.getByLabelText("Distance: 2.0 km")).toBeOnTheScreen();
  expect(card.getByLabelText(/^Time: 27:\d\d$/)).toBeOnTheScreen();
  const menu = createSideMenuPage(phone);
  expect((await menu.openMenu()).getByText("Recording")).toBeOnTheScreen();
  await page.pressControl("menu-tasks");
  expect(await phone.screen.findByTestId("recording-bar")).toHaveTextContent(
    /2\.0 km · 1 stop/,
  );
  getDimensions.mockRestore();
});

test("keeps recording when the Stop dialog is cancelled", async () => {
  await startRecording();

  await page.pressControl("stop-recording");
  await page.pressControl("confirm-dialog-cancel");

  expect(phone.adapters.location.getBackgroundOptions()).not.toBeNull();
  expect(phone.screen.getByTestId("live-card")).toBeOnTheScreen();
});

test("a dispatcher sees a track while it is recorded, with the stop in progress", async () => {
  await startRecording();
  await playWalk(WALK_LEGS.slice(0, 2));
  const dispatcher = await openApp(company.dispatcher, {
    now: phone.adapters.clock.getNow(),
  });
  dispatcher.services.navigationRef.navigate("Tracks", {
    userId: company.employee.id,
  });
  const summary = await createTracksPage(dispatcher).openLatestTrack();
  expect(summary.getByText("Recording")).toBeOnTheScreen();
  expect(
    await dispatcher.screen.findByLabelText(/^Position at 09:1\d/),
  ).toBeOnTheScreen();

  await playWalk([{ pauseS: 600 }]);

  expect(await summary.findByTestId("stop-row-1")).toHaveTextContent(
    /Since 09:1\d/,
  );
  expect(
    await dispatcher.screen.findByLabelText(/^Position at 09:2\d/),
  ).toBeOnTheScreen();
});

test("a dispatcher sees the route and distance of the first 2 minutes", async () => {
  await startRecording();
  await playWalk([{ distanceM: 200 }]);
  const dispatcher = await openApp(company.dispatcher, {
    now: phone.adapters.clock.getNow(),
  });
  dispatcher.services.navigationRef.navigate("Tracks", {
    userId: company.employee.id,
  });

  const summary = await createTracksPage(dispatcher).openLatestTrack();

  expect(await summary.findByLabelText("Distance: 0.2 km")).toBeOnTheScreen();
  expect(
    await dispatcher.screen.findByTestId("map-polyline-route-0"),
  ).toBeOnTheScreen();
});

test("resumes after a reboot, keeping the points and drawing the gap", async () => {
  await rebootWhileRecording();
  const { lat, lng } = phone.adapters.location.getPosition();
  await phone.adapters.location.setPosition({ lat: lat + 0.02, lng });

  await page.pressControl("resume-recording");
  await phone.screen.findByTestId("stop-recording");
  await playWalk(WALK_LEGS.slice(0, 1));
  await page.stopRecording();

  const summary = await page.openLatestTrack();
  expect(await summary.findByTestId("gap-row")).toHaveTextContent(
    /Not recorded.*20 min/,
  );
  for (const id of ["route-0", "gap-0", "route-1"]) {
    expect(phone.screen.getByTestId(`map-polyline-${id}`)).toBeOnTheScreen();
  }
});

test("finishes after a reboot at the time of the interruption", async () => {
  const rebootedAt = await rebootWhileRecording();

  await page.stopRecording("finish-recording");

  const { endedAt, distanceM } = await waitForStoppedTrack();
  expect(Math.abs(endedAt - rebootedAt)).toBeLessThan(MINUTE_MS);
  expect(Math.abs(distanceM - 600)).toBeLessThan(50);
});

test("records in the foreground with a warning when background location is denied", async () => {
  phone.adapters.permissions.setStatus("backgroundLocation", "denied", {
    canAskAgain: false,
  });
  await startRecording();
  await playWalk();

  expect(
    phone.screen.getByText(/^Recording works only while Crewline is open/),
  ).toBeOnTheScreen();
  expect(phone.adapters.location.getBackgroundOptions()).toBeNull();
  await page.stopRecording();
  expect((await waitForStoppedTrack()).stopCount).toBe(1);
});

test("says that nothing is recorded after the permission is revoked", async () => {
  await startRecording();

  phone.adapters.appState.setActive(false);
  phone.adapters.permissions.setStatus("foregroundLocation", "denied");
  phone.adapters.appState.setActive(true);

  expect(
    await phone.screen.findByText(/^Nothing is being recorded/),
  ).toBeOnTheScreen();
  expect(
    phone.screen.getByText("Allow location to record your route."),
  ).toBeOnTheScreen();
});

test("names a stop after the task that it served, on the map and in the GPX file", async () => {
  const { lat, lng } = phone.adapters.location.getPosition();
  await company.addTask({
    title: "Boiler & flue",
    subtype: "address",
    address: "45 Prospect St",
    lat,
    lng,
    scheduledDate: toDateKey(phone.adapters.clock.getNow()),
  });
  await startRecording();
  await playWalk([{ pauseS: 600 }, { distanceM: 500 }]);
  await page.stopRecording();
  await page.openLatestTrack();
  await phone.screen.findByLabelText(/^Stop 1: Boiler & flue/);

  await page.pressControl("share-track");

  const { name, blob } = await waitUntil(
    () => phone.adapters.sharing.getSharedFiles()[0],
  );
  expect(name).toMatch(/^track-[\d-]+\.gpx$/);
  expect(await blob.text()).toContain("<name>Stop 1: Boiler &amp; flue</name>");
});

test("shows a track recorded offline, marked as unsent", async () => {
  phone.setOnline(false);
  await startRecording();
  await playWalk();
  await page.stopRecording();

  const summary = await page.openLatestTrack();

  expect(summary.getByLabelText("Waiting to sync")).toBeOnTheScreen();
  expect(phone.screen.getAllByLabelText(STOP_MARKER_LABEL)).toHaveLength(1);
});

test("loads older tracks at the end of the list", async () => {
  const nowMs = phone.adapters.clock.getNow();
  const tracks = await Promise.all(
    Array.from({ length: 22 }, (_, index) => {
      const startedAt = nowMs - (index + 1) * DAY_MS;
      return company.addDocument("tracks", {
        userId: company.employee.id,
        startedAt,
        endedAt: startedAt + HOUR_MS,
        distanceM: 1000,
        durationS: 3600,
        stopCount: 0,
        state: "stopped",
        revision: 1,
      });
    }),
  );
  await page.openScreen();
  await phone.screen.findByTestId(`track-row-${tracks[0].id}`);

  fireEvent(phone.screen.getByTestId("tracks-list"), "endReached");

  const { view } = phone.services.getUserScope();
  await waitUntil(() => view.getDocument(`tracks/${tracks.at(-1).id}`));
});
