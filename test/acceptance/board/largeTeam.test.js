import { randomUUID } from "node:crypto";

import LastSeen from "~/components/LastSeen";

import { buildUser } from "../../support/builders/companyBuilders";
import { buildPosition } from "../../support/builders/dispatchBuilders";
import { ADDRESS_FIELDS } from "../../support/builders/taskBuilders";
import openBoard from "../../support/openBoard";
import { adminFirestore, seedCompany } from "../../support/seedCompany";

jest.mock("~/components/LastSeen", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("~/components/LastSeen").default),
}));

const EMPLOYEE_COUNT = 300;
const MAX_MOUNTED_ROW_COUNT = 30;

let company;
let userIds;

beforeAll(async () => {
  company = await seedCompany();
  const { companyId } = company;
  const batch = adminFirestore.batch();
  userIds = Array.from({ length: EMPLOYEE_COUNT }, () => randomUUID());
  userIds.forEach((id, index) =>
    batch.set(
      adminFirestore.doc(`users/${id}`),
      buildUser({ companyId, name: `Crew ${String(index).padStart(3, "0")}` }),
    ),
  );
  await batch.commit();
});

async function openLoadedBoard() {
  const pages = await openBoard(company.dispatcher);
  await pages.phone.screen.findByText(`People · ${EMPLOYEE_COUNT + 2}`);
  return pages;
}

test("mounts only the rows in view, on Team and on Timeline", async () => {
  const { phone, board } = await openLoadedBoard();
  const cards = phone.screen.getAllByTestId(/^member-card-/);

  await board.openTab("timeline");

  const rows = await phone.screen.findAllByTestId(/^timeline-label-/);
  expect(cards.length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  expect(rows.length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test("renders one row for one position update", async () => {
  const { phone, board } = await openLoadedBoard();
  const card = await board.findMemberCard({ id: userIds[0] });
  // A stopped clock keeps the periodic refresh of "last seen" from rendering every row.
  const { clock } = phone.adapters;
  const { nowMs } = LastSeen.mock.lastCall[0];
  jest.spyOn(clock, "getNow").mockReturnValue(nowMs);
  LastSeen.mockClear();

  await company.updateDocument(
    `users/${userIds[0]}`,
    buildPosition(ADDRESS_FIELDS, nowMs),
  );

  await card.findByText("Seen just now");
  expect(LastSeen.mock.calls.map(([{ member }]) => member.id)).toEqual([
    userIds[0],
  ]);
});
