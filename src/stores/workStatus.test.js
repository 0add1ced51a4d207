import { HOUR_MS } from "~/lib/time";

import createWorkStatusStore from "./workStatus";

const NOW_MS = Date.UTC(2027, 0, 11, 15);

function createStatusActions(userFields) {
  const user = { id: "maya", companyId: "northside", ...userFields };
  const entries = [];
  const store = createWorkStatusStore({
    adapters: { clock: { getNow: () => NOW_MS } },
    stores: { position: { getState: () => ({ getBestFix: () => null }) } },
    getUser: () => user,
    getCompany: () => ({ statusKinds: { Lunch: "break" } }),
    queue: {
      async enqueueWrite(type, { entry }) {
        entries.push(entry);
        Object.assign(user, {
          currentStatus: entry.status,
          statusAt: entry.at,
        });
      },
    },
  });
  return { entries, setStatus: store.getState().setStatus };
}

describe("setStatus", () => {
  test("queues one entry for a double tap", async () => {
    const { entries, setStatus } = createStatusActions();
    await Promise.all([setStatus("Lunch"), setStatus("Lunch")]);
    expect(entries).toMatchObject([{ status: "Lunch", kind: "break" }]);
  });

  test("restarts the current status once it has stopped counting", async () => {
    const { entries, setStatus } = createStatusActions({
      currentStatus: "Lunch",
      statusAt: NOW_MS - 17 * HOUR_MS,
    });
    await setStatus("Lunch");
    expect(entries).toMatchObject([{ at: NOW_MS }]);
  });

  test("rejects a status that the company has removed", async () => {
    await expect(
      createStatusActions().setStatus("Training"),
    ).rejects.toMatchObject({ reason: "notFound" });
  });
});
