import { randomUUID } from "node:crypto";

import { FORMAT_VERSION } from "~/storage/ensureFormatVersion";
import { DEVICE_OWNER, getStorageKey, SECTIONS } from "~/storage/storageKeys";

import { seedCompany } from "../support/seedCompany";
import {
  createSyncedPhone,
  getActions,
  waitForSyncPhase,
} from "../support/syncHelpers";
import waitUntil from "../support/waitUntil";
import formatVersion1 from "./fixtures/formatVersion1.json";

// The fixture is what a phone stored, by key. Never regenerate it: a new format gets a new file.
const FIXTURE_TIME_MS =
  formatVersion1["crewline/USER_ID/recording/current"].recording.activeUntil;
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Gives the fixture this test's company, and ids that no earlier run has sent. */
function buildStoredPairs(idsByPlaceholder) {
  const runId = randomUUID().slice(0, 8);
  const text = JSON.stringify(formatVersion1)
    .replace(UUID_PATTERN, (id) => runId + id.slice(8))
    .replace(/[A-Z]+_ID/g, (placeholder) => idsByPlaceholder[placeholder]);
  return Object.entries(JSON.parse(text)).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
}

async function restartOffline(phone, storedPairs) {
  phone.setOnline(false);
  await phone.adapters.keyValueStorage.multiSet(storedPairs);
  await phone.restart();
}

describe("a phone with data of format version 1", () => {
  async function openFixture() {
    const company = await seedCompany();
    const phone = await createSyncedPhone(company.employee);
    phone.setOnline(false);
    const task = await company.addTask();
    const ids = {
      COMPANY_ID: company.id,
      USER_ID: company.employee.id,
      TASK_ID: task.id,
      TEMPLATE_ID: randomUUID(),
      TRACK_ID: randomUUID(),
    };
    phone.adapters.clock.setNow(FIXTURE_TIME_MS);
    await restartOffline(phone, buildStoredPairs(ids));
    return { company, phone, ids, scope: await phone.waitForUserScope() };
  }

  test("opens its offline copy, queue, drafts and recording", async () => {
    const { phone, ids, scope } = await openFixture();

    expect(await scope.storage.listIds(SECTIONS.unreadable)).toEqual([]);
    expect(scope.view.getDocument(`tasks/${ids.TASK_ID}`)).toMatchObject({
      title: "Replace air filters",
      status: "accepted",
    });
    expect(
      Object.values(
        getActions(phone, "forms").draftsByTaskId[ids.TASK_ID].values,
      ),
    ).toEqual(["Belt worn"]);
    expect(getActions(phone, "chat").draftsByThreadId[ids.USER_ID].text).toBe(
      "Running late",
    );
    expect(getActions(phone, "tracks").recording).toMatchObject({
      trackId: ids.TRACK_ID,
      distanceM: expect.closeTo(686, 0),
    });
  });

  test("delivers its queue", async () => {
    const { company, phone, ids } = await openFixture();

    phone.setOnline(true);
    await waitForSyncPhase(phone, "synced");

    expect((await company.readTask(ids.TASK_ID)).status).toBe("accepted");
    expect(await company.listDocuments("statusEntries")).toMatchObject([
      { status: "Working" },
    ]);
    expect(await company.listDocuments("markedPoints")).toMatchObject([
      { label: "Side gate" },
    ]);
    expect(
      await company.listDocuments(`threads/${ids.USER_ID}/messages`),
    ).toMatchObject([{ text: "On my way" }]);
    expect(await company.listDocuments("tracks")).toMatchObject([
      { id: ids.TRACK_ID },
    ]);
  });
});

test("refuses to open data of a newer format", async () => {
  const phone = await createSyncedPhone((await seedCompany()).employee);

  await restartOffline(phone, [
    [
      getStorageKey(DEVICE_OWNER, SECTIONS.meta, "formatVersion"),
      String(FORMAT_VERSION + 1),
    ],
  ]);

  expect(
    await waitUntil(() => phone.services.session.getState().error),
  ).toMatchObject({ reason: "newerFormat" });
});

test("recovers 3 MB of queued messages after a restart with Android's original 6 MB of storage", async () => {
  const { employee } = await seedCompany();
  const phone = await createSyncedPhone(employee);
  phone.setOnline(false);
  phone.adapters.keyValueStorage.setCapacityBytes(6 * 1024 * 1024);
  // 270 messages of 12 kB in UTF-8.
  const texts = Array.from({ length: 270 }, (_, index) =>
    String(index).padEnd(4000, "€"),
  );
  for (const text of texts) {
    await getActions(phone, "chat").sendMessage(
      { employeeId: employee.id, taskId: null },
      { text },
    );
  }

  await phone.restart();

  const { queue } = await phone.waitForUserScope();
  expect(queue.getItems().map(({ payload }) => payload.message.text)).toEqual(
    texts,
  );
});
