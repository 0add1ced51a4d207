import findTaskErrors from "@crewline/functions/domain/tasks/findTaskErrors";

import buildHistory from "./history.mjs";
import buildMessages from "./messages.mjs";
import { SCHEDULE } from "./schedule.mjs";
import buildStatusEntries from "./statusEntries.mjs";
import buildTasks, { planTasks } from "./tasks.mjs";
import createTimeline from "./timeline.mjs";
import buildTracks from "./tracks.mjs";

describe.each([
  "2027-01-12T00:05",
  "2027-01-12T10:42",
  "2027-01-12T23:55",
  "2027-03-14T03:10",
])("seeded at %s", (localTime) => {
  const nowMs = new Date(localTime).getTime();
  const baseContext = {
    companyId: "north",
    timeline: createTimeline(nowMs),
    toId: (key) => key,
  };
  const context = { ...baseContext, tasks: planTasks(SCHEDULE, baseContext) };

  test("every task is valid", () => {
    expect(
      buildTasks(context).flatMap(({ data }) =>
        Object.values(findTaskErrors(data)),
      ),
    ).toEqual([]);
  });

  test("nothing has happened in the future", () => {
    const documents = [
      buildHistory,
      buildMessages,
      buildStatusEntries,
      buildTracks,
    ].flatMap((buildDocuments) => buildDocuments(context));

    expect(
      documents
        .filter(({ data }) => data.receivedAt > nowMs)
        .map(({ path }) => path),
    ).toEqual([]);
  });
});
