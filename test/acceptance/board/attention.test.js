import {
  buildFlag,
  buildPosition,
  buildWindow,
  getTime,
} from "../../support/builders/dispatchBuilders";
import { ADDRESS_FIELDS } from "../../support/builders/taskBuilders";
import openBoard from "../../support/openBoard";
import { seedCompany } from "../../support/seedCompany";
import waitUntil from "../../support/waitUntil";

let company;

beforeEach(async () => {
  company = await seedCompany();
});

async function addFlaggedTask(kind, detail, taskFields) {
  const task = await company.addTask({
    ...buildWindow("10:00", "11:00"),
    ...taskFields,
  });
  const flag = await company.addDocument(
    "flags",
    buildFlag({ kind, detail, task, user: company.employee }),
  );
  return { task, flag };
}

function waitForReview(flag) {
  return waitUntil(
    async () => (await company.readDocument(`flags/${flag.id}`)).reviewedBy,
  );
}

test("explains each kind of attention item and clears it when reviewed", async () => {
  const flagged = await Promise.all([
    addFlaggedTask("problem", { problemKind: "noAccess", note: "Gate locked" }),
    addFlaggedTask("wrongTag", {
      expectedTagLabel: "Roof hatch",
      scannedTagLabel: "Boiler room",
    }),
    addFlaggedTask("offSiteStart", { verdict: "offSite", distanceM: 1200 }),
    addFlaggedTask("lateWork", { lateReason: "cancelled" }),
  ]);
  await company.addTask({ scheduledDate: "2027-01-08" });
  await company.updateDocument(`users/${company.employee.id}`, {
    ...buildPosition(ADDRESS_FIELDS, getTime("08:30")),
    isRecording: true,
  });
  const expectedTextsByKind = {
    problem: "“Gate locked”",
    wrongTag: "Expected “Roof hatch”, but scanned “Boiler room”.",
    offSiteStart: "Started 1.2 km from the site",
    lateWork: "Work on a cancelled task",
    noPosition: "No position while recording",
    late: "Overdue",
  };
  const { board } = await openBoard(company.dispatcher);
  await board.waitForTotal("Need attention: 6");
  await board.showAllAttentionItems();

  for (const [kind, expectedText] of Object.entries(expectedTextsByKind)) {
    const sheet = await board.openAttentionItem(kind);
    expect(sheet.getByText(expectedText)).toBeVisible();
    await board.markReviewed();
  }

  await board.waitForTotal("Need attention: 0");
  await Promise.all(flagged.map(({ flag }) => waitForReview(flag)));
});

test("waives the scan of a task whose tag is missing, which reviews the flag", async () => {
  const { task, flag } = await addFlaggedTask(
    "problem",
    { problemKind: "tagMissing", note: null },
    { nfcTagId: (await company.addTag()).id },
  );
  const { board } = await openBoard(company.dispatcher);

  await board.openAttentionItem("problem");
  await board.chooseRemedy("waive");
  await board.confirmDialog();

  await waitForReview(flag);
  expect((await company.readTask(task.id)).nfcWaivedBy).toBe(
    company.dispatcher.id,
  );
});

test("clears a late task by rescheduling it", async () => {
  await company.addTask(buildWindow("08:03", "09:30"));
  const { board, editor } = await openBoard(company.dispatcher);

  const sheet = await board.openAttentionItem("late");
  expect(sheet.getByText(/^5\d min late$/)).toBeVisible();
  await board.chooseRemedy("reschedule");
  await editor.chooseTimeSlot("start", "13:00");
  await editor.saveTask();

  expect(await board.waitForTotal("Need attention: 0")).toBeVisible();
});

describe("a reported problem", () => {
  const detail = { problemKind: "noAccess", note: null };

  test("is reviewed by reassigning its task", async () => {
    const { task, flag } = await addFlaggedTask("problem", detail);
    const { board } = await openBoard(company.dispatcher);

    await board.openAttentionItem("problem");
    await board.chooseRemedy("reassign");
    await board.chooseCandidate(company.colleague);

    await waitForReview(flag);
    expect((await company.readTask(task.id)).assigneeId).toBe(
      company.colleague.id,
    );
  });

  test("is reviewed by rescheduling its task", async () => {
    const { flag } = await addFlaggedTask("problem", detail);
    const { board, editor } = await openBoard(company.dispatcher);

    await board.openAttentionItem("problem");
    await board.chooseRemedy("reschedule");
    await editor.chooseTimeSlot("start", "13:00");
    await editor.saveTask();

    expect(await waitForReview(flag)).toBe(company.dispatcher.id);
  });
});

test("marks a long list reviewed at once", async () => {
  await Promise.all(
    Array.from({ length: 5 }, () =>
      company.addTask({ scheduledDate: "2027-01-08" }),
    ),
  );
  const { board } = await openBoard(company.dispatcher);
  await board.waitForTotal("Need attention: 5");

  await board.markAllReviewed();
  await board.confirmDialog();

  expect(await board.waitForTotal("Need attention: 0")).toBeVisible();
});

test.each([
  [
    "a late task",
    () => company.addTask({ scheduledDate: "2027-01-08" }),
    "late",
  ],
  [
    "a missing position",
    () =>
      company.updateDocument(`users/${company.employee.id}`, {
        ...buildPosition(ADDRESS_FIELDS, getTime("08:30")),
        isRecording: true,
      }),
    "noPosition",
  ],
])(
  "clears %s for another dispatcher when it is reviewed",
  async (title, addSource, kind) => {
    await addSource();
    const { board } = await openBoard(company.dispatcher);
    const { board: otherBoard } = await openBoard(company.admin);
    await otherBoard.waitForTotal("Need attention: 1");

    await board.openAttentionItem(kind);
    await board.markReviewed();

    expect(await otherBoard.waitForTotal("Need attention: 0")).toBeVisible();
  },
);
