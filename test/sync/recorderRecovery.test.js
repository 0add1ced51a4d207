import { MINUTE_MS } from "~/lib/time";
import { summarizeTrack } from "~/location/track/summarizeTrack";

import buildWalk from "../support/builders/buildWalk";
import startRecording from "../support/startRecording";
import waitUntil from "../support/waitUntil";

const SHORT_LEGS = [{ distanceM: 500, bearingDegrees: 90 }];

test("appends to the same track when the task runs in a new process with no UI", async () => {
  const { phone, getStore, readServerTrack } = await startRecording();
  const fixes = buildWalk(phone.adapters);
  await phone.adapters.location.playRoute(fixes.slice(0, 150), {
    batchSize: 50,
  });

  phone.adapters.appState.setActive(false);
  await phone.restart();
  phone.adapters.appState.setActive(false);
  await phone.adapters.location.playRoute(fixes.slice(150), { batchSize: 50 });
  await getStore().stopRecording();

  expect((await readServerTrack()).points).toEqual(
    summarizeTrack(fixes).points,
  );
});

test("uploads a due update before a background batch resolves", async () => {
  const { phone, readServerUser } = await startRecording();
  phone.adapters.appState.setActive(false);
  const fixes = buildWalk(phone.adapters, SHORT_LEGS);

  await phone.adapters.location.playRoute(fixes, { batchSize: 2 });

  const { lastPositionAt, isRecording } = await readServerUser();
  expect(isRecording).toBe(true);
  expect(fixes.at(-1).at - lastPositionAt).toBeLessThanOrEqual(
    2 * MINUTE_MS + 15_000,
  );
});

test("delivers every point of 12 h recorded offline after a restart", async () => {
  const { phone, getStore, readServerTrack } = await startRecording();
  phone.setOnline(false);
  const visitLegs = (bearingDegrees) => [
    { distanceM: 9000, bearingDegrees, speedMps: 10 },
    { pauseS: 44 * 60 },
  ];
  const fixes = buildWalk(
    phone.adapters,
    Array.from({ length: 12 }, (_, index) => visitLegs(index * 30)).flat(),
  );
  await phone.adapters.location.playRoute(fixes);
  await getStore().stopRecording();

  await phone.restart();
  phone.setOnline(true);

  const expected = summarizeTrack(fixes);
  const track = await readServerTrack();
  expect(track.points).toEqual(expected.points);
  expect(track.stops).toMatchObject(expected.stops);
  expect(track).toMatchObject({ state: "stopped", stopCount: 12 });
});

test("accepts an update that is enqueued again after the server stored it", async () => {
  const { phone, getStore, readServerTrack } = await startRecording();
  const { queue } = phone.services.getUserScope();
  phone.setOnline(false);
  await phone.adapters.location.playRoute(buildWalk(phone.adapters));
  await getStore().stopRecording();
  const items = queue.getItems();
  phone.setOnline(true);
  const expectedTrack = await readServerTrack();

  for (const { type, payload, id } of items.slice(0, 5)) {
    await queue.enqueueWrite(type, payload, id);
  }

  expect(await readServerTrack()).toEqual(expectedTrack);
});

test("stops the recording and the background task on sign-out", async () => {
  const { company, phone, trackId, readServerUser } = await startRecording();

  await phone.services.session.getState().signOut();

  expect(phone.adapters.location.getBackgroundOptions()).toBeNull();
  await phone.signIn(company.employee);
  await waitUntil(
    async () =>
      (await company.readDocument(`tracks/${trackId}`))?.state === "stopped",
  );
  expect((await readServerUser()).isRecording).toBe(false);
});

test("restarts the background task in a changed accuracy mode", async () => {
  const { phone } = await startRecording();
  const getMode = () => phone.adapters.location.getBackgroundOptions().mode;
  expect(getMode()).toBe("high");

  await phone.services.preferences
    .getState()
    .setPreference("accuracyMode", "balanced");

  await waitUntil(() => getMode() === "balanced");
});
