import buildHistoryEntry from "@crewline/functions/domain/tasks/buildHistoryEntry";

import { addDays, combineDateAndTime, toDateKey } from "~/lib/time";
import { getDayQueries } from "~/network/queries/tasks";

import createPhone from "../../support/createPhone";
import { seedCompany } from "../../support/seedCompany";
import waitUntil from "../../support/waitUntil";

test("keeps the template of next week's task in the offline copy", async () => {
  const company = await seedCompany();
  const template = await company.addTemplate();
  await company.addTask({
    scheduledDate: addDays(toDateKey(Date.now()), 7),
    formTemplateId: template.id,
  });

  const { offlineCopy } = await createPhone().signIn(company.employee);

  expect(
    await waitUntil(() =>
      offlineCopy.getDocument(`formTemplates/${template.id}`),
    ),
  ).toMatchObject({ name: template.name });
});

test("keeps the history of today's task in the offline copy before it is opened", async () => {
  const company = await seedCompany();
  const task = await company.addTask();
  const entry = await company.addDocument(
    `tasks/${task.id}/history`,
    buildHistoryEntry({ event: "created" }),
  );

  const { offlineCopy } = await createPhone().signIn(company.employee);

  expect(
    await waitUntil(() =>
      offlineCopy.getDocument(`tasks/${task.id}/history/${entry.id}`),
    ),
  ).toMatchObject({ event: "created" });
});

test.each(["employee", "dispatcher"])(
  "the day queries of the %s read that day's tasks and no others",
  async (role) => {
    const company = await seedCompany();
    const day = addDays(toDateKey(Date.now()), 60);
    const addTimedTask = (title, startOffset, endOffset) =>
      company.addTask({
        title,
        plannedStart: combineDateAndTime(addDays(day, startOffset), "10:00"),
        plannedEnd: combineDateAndTime(addDays(day, endOffset), "11:00"),
      });
    await company.addTask({ title: "untimed", scheduledDate: day });
    await addTimedTask("continuing", -3, 0);
    await addTimedTask("before", -1, -1);
    await addTimedTask("after", 1, 1);
    const { liveQueries, offlineCopy } = await createPhone().signIn(
      company[role],
    );
    const queries = getDayQueries(
      {
        companyId: company.id,
        assigneeId: role === "employee" ? company.employee.id : null,
      },
      day,
    );

    queries.forEach((query) => liveQueries.watchQuery(query));

    await waitUntil(() =>
      queries.every((query) => liveQueries.getStatus(query) === "confirmed"),
    );
    const titles = offlineCopy
      .listCandidates({ collection: "tasks" })
      .map(([, task]) => task.title);
    expect(titles.sort()).toEqual(["continuing", "untimed"]);
  },
);
