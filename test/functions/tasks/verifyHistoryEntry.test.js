import buildHistoryEntry from "@crewline/functions/domain/tasks/buildHistoryEntry";

import verifyHistoryEntry from "../../../functions/src/tasks/verifyHistoryEntry.js";
import { ADDRESS_FIELDS } from "../../support/builders/taskBuilders";
import { adminFirestore, seedCompany } from "../../support/seedCompany";
import waitUntil from "../../support/waitUntil";

const START = {
  event: "status",
  fromStatus: "en_route",
  toStatus: "in_progress",
};
const ON_SITE = { lat: ADDRESS_FIELDS.lat, lng: ADDRESS_FIELDS.lng };
const PROBLEM = { event: "note", problemKind: "noAccess", note: "Gate locked" };

let company;
let roofTag;
let boilerTag;

beforeAll(async () => {
  company = await seedCompany();
  roofTag = await company.addTag();
  boilerTag = await company.addTag({
    uid: "E004010011223344",
    label: "Boiler room",
  });
});

function addEntry(task, fields) {
  return company.addDocument(
    `tasks/${task.id}/history`,
    buildHistoryEntry({
      taskId: task.id,
      userId: company.employee.id,
      at: 1000,
      ...fields,
    }),
  );
}

/** Runs the handler here as well as in the trigger, so that an absent flag is final. */
async function verifyEntry(task, { id }) {
  const path = `tasks/${task.id}/history/${id}`;
  await verifyHistoryEntry(
    { firestore: adminFirestore },
    await adminFirestore.doc(path).get(),
  );
  return {
    entry: await company.readDocument(path),
    flag: await company.readDocument(`flags/${task.id}_${id}`),
  };
}

async function addAndVerifyEntry(task, fields) {
  return verifyEntry(task, await addEntry(task, fields));
}

test("the trigger flags a reported problem", async () => {
  const task = await company.addTask();

  const { id } = await addEntry(task, PROBLEM);

  expect(
    await waitUntil(() => company.readDocument(`flags/${task.id}_${id}`)),
  ).toMatchObject({
    kind: "problem",
    companyId: company.id,
    taskTitle: task.title,
    userName: "Maya Reyes",
    detail: { problemKind: "noAccess", note: "Gate locked" },
    at: 1000,
    reviewedAt: null,
  });
});

test("a repeated event does not reopen a reviewed flag", async () => {
  const task = await company.addTask();
  const { entry, flag } = await addAndVerifyEntry(task, PROBLEM);
  await company.updateDocument(`flags/${flag.id}`, { reviewedAt: 2000 });

  expect(await verifyEntry(task, entry)).toMatchObject({
    flag: { reviewedAt: 2000 },
  });
});

describe("scans", () => {
  test("flags another tag that the phone reported as a match", async () => {
    const task = await company.addTask({ nfcTagId: roofTag.id });

    expect(
      await addAndVerifyEntry(task, {
        event: "nfc",
        nfcUid: boilerTag.uid,
        nfcMatch: true,
      }),
    ).toMatchObject({
      entry: { nfcMatch: false },
      flag: {
        kind: "wrongTag",
        detail: {
          expectedTagLabel: "Roof hatch",
          scannedTagLabel: "Boiler room",
        },
      },
    });
  });

  test("matches a UID in reverse byte order", async () => {
    const task = await company.addTask({ nfcTagId: boilerTag.id });

    expect(
      await addAndVerifyEntry(task, {
        event: "nfc",
        nfcUid: "44332211000104E0",
      }),
    ).toMatchObject({ entry: { nfcMatch: true }, flag: null });
  });

  test("does not flag a scan on a task without a tag", async () => {
    const task = await company.addTask();

    expect(
      await addAndVerifyEntry(task, { event: "nfc", nfcUid: roofTag.uid }),
    ).toMatchObject({ entry: { nfcMatch: null }, flag: null });
  });
});

describe("arrival", () => {
  test("stores the distance of a start on site", async () => {
    const task = await company.addTask(ADDRESS_FIELDS);

    expect(
      await addAndVerifyEntry(task, { ...START, ...ON_SITE }),
    ).toMatchObject({ entry: { distanceM: 0 }, flag: null });
  });

  test.each([
    ["offSite", 1113, { ...ON_SITE, lat: ON_SITE.lat + 0.01, distanceM: 5 }],
    ["mocked", 0, { ...ON_SITE, isMocked: true }],
    ["noFix", null, {}],
  ])("flags the verdict %s", async (verdict, distanceM, fix) => {
    const task = await company.addTask(ADDRESS_FIELDS);

    expect(await addAndVerifyEntry(task, { ...START, ...fix })).toMatchObject({
      entry: { distanceM },
      flag: { kind: "offSiteStart", detail: { verdict, distanceM } },
    });
  });

  test("accepts a missing fix after a matching scan", async () => {
    const task = await company.addTask({
      ...ADDRESS_FIELDS,
      nfcTagId: roofTag.id,
    });
    await addEntry(task, { event: "nfc", nfcUid: roofTag.uid });

    expect(await addAndVerifyEntry(task, START)).toMatchObject({ flag: null });
  });

  test("flags a missing fix after a scan of another tag", async () => {
    const task = await company.addTask({
      ...ADDRESS_FIELDS,
      nfcTagId: roofTag.id,
    });
    await addEntry(task, {
      event: "nfc",
      nfcUid: boilerTag.uid,
      nfcMatch: true,
    });

    expect(await addAndVerifyEntry(task, START)).toMatchObject({
      flag: { kind: "offSiteStart" },
    });
  });
});
