import { computeDestinationPoint } from "geolib";

import captureLoadStates from "../captureLoadStates.mjs";

const MINUTE_MS = 60_000;
const FIX_INTERVAL_S = 10;

/** Plays legs of `{ minutes, bearingDegrees, speedMps }` from the phone's position and time. */
async function playLegs({ callAdapter }, legs) {
  let at = await callAdapter("clock", "getNow");
  let position = await callAdapter("location", "getPosition");
  const fixes = [];
  for (const { minutes, bearingDegrees = 0, speedMps = 0 } of legs) {
    for (
      let elapsedS = 0;
      elapsedS < minutes * 60;
      elapsedS += FIX_INTERVAL_S
    ) {
      const { latitude, longitude } = computeDestinationPoint(
        position,
        speedMps * FIX_INTERVAL_S,
        bearingDegrees,
      );
      position = { lat: latitude, lng: longitude };
      at += FIX_INTERVAL_S * 1000;
      fixes.push({ ...position, at, speedMps });
    }
  }
  await callAdapter("location", "playRoute", fixes);
}

async function capturePastTracks(phone) {
  const { findById, pressControl } = phone;
  await phone.resetToRoute("Tracks", { isTopLevel: true });
  await findById(/^track-row-/).waitFor();
  await phone.captureState("idle");

  await pressControl(/^track-row-/);
  await findById("stop-row-1").waitFor();
  await phone.captureState("map");
  await pressControl("stop-row-2");
  await findById("stop-card").waitFor();
  await phone.captureState("map-stop");
  await pressControl("go-back");
}

async function captureRecording(phone) {
  const { page, callAdapter, captureState, findById, pressControl } = phone;
  await pressControl("start-recording");
  await findById("live-card").waitFor();
  await playLegs(phone, [
    { minutes: 4, bearingDegrees: 80, speedMps: 6 },
    { minutes: 12 },
    { minutes: 3, bearingDegrees: 350, speedMps: 6 },
  ]);
  await captureState("recording");

  await callAdapter("clock", "shiftBy", 20 * MINUTE_MS);
  await callAdapter("location", "stopBackgroundUpdates");
  await page.evaluate(() => globalThis.crewline.services.dispose());
  await phone.loadApp();
  await page.getByText("Recording paused").waitFor();
  await pressControl("recording-bar");
  await captureState("interrupted");

  const { lat, lng } = await callAdapter("location", "getPosition");
  await callAdapter("location", "setPosition", {
    lat: lat + 0.004,
    lng: lng + 0.008,
  });
  await callAdapter(
    "permissions",
    "setStatus",
    "backgroundLocation",
    "denied",
    { canAskAgain: false },
  );
  await pressControl("resume-recording");
  await findById("stop-recording").waitFor();
  await playLegs(phone, [
    { minutes: 3, bearingDegrees: 350, speedMps: 5 },
    { minutes: 6 },
  ]);
  await captureState("foreground-only");

  await pressControl("view-live-track");
  await findById("gap-row").waitFor();
  await captureState("map-live");
  await phone.resetToRoute("Tasks");
  await captureState("bar");
  await pressControl("open-menu");
  await captureState("menu");
  await pressControl("menu-tracks");
}

async function captureStopping(phone) {
  const { findById, pressControl } = phone;
  await phone.setOnline(false);
  await pressControl("stop-recording");
  await phone.captureState("stop-dialog");
  await pressControl("confirm-dialog-confirm");
  await findById("start-recording").waitFor();
  await phone.captureState("saved-offline");

  await pressControl("start-recording");
  await phone.callAdapter("location", "setServiceEnabled", false);
  await phone.page.getByText(/^Nothing is being recorded/).waitFor();
  await phone.captureState("location-off");
}

async function captureDispatcher(dispatcher, { phone, logins }) {
  const { captureState, findById, findByText, pressControl } = dispatcher;
  // The recorder publishes every two minutes.
  await playLegs(phone, [{ minutes: 3 }]);
  await dispatcher.callAdapter(
    "clock",
    "setNow",
    await phone.callAdapter("clock", "getNow"),
  );
  await dispatcher.navigate("Tracks", { userId: phone.login.id });
  await findById(/^track-row-/).waitFor();
  await captureState("dispatcher-list");
  await pressControl(/^track-row-/);
  await findById("stop-row-2").waitFor();
  await captureState("dispatcher-live");
  await dispatcher.resetToRoute("TrackMap", { trackId: "missing" });
  await findByText("Track not found").waitFor();
  await captureState("not-found");

  const { id: userId } = logins.find(({ name }) => name === "Jo Walsh");
  await dispatcher.resetToRoute("Tracks", { userId });
  await findByText("No tracks yet").waitFor();
  await captureState("empty");
  await dispatcher.close();
}

export default async function captureTracks({ openPhone, logins }) {
  const phone = await openPhone("employee", { areQueriesStalled: true });
  await captureLoadStates(phone, {
    list: ["Tracks", { isTopLevel: true }],
    map: ["TrackMap", { trackId: "missing" }],
  });

  await capturePastTracks(phone);
  await captureRecording(phone);
  await captureDispatcher(await openPhone("dispatcher"), { phone, logins });
  await captureStopping(phone);
}
