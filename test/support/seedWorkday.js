import buildHistoryEntry from "@crewline/functions/domain/tasks/buildHistoryEntry";

import { buildWorkday } from "./builders/reportBuilders";

/** Stores `buildWorkday` for the company's employee, and resolves to its task. */
export default async function seedWorkday(company, day, taskFields = {}) {
  const { task, history, statusEntries, track, stops } = buildWorkday(
    company.employee.id,
    day,
  );
  const addAll = (collectionPath, documents) =>
    Promise.all(
      documents.map((document) =>
        company.addDocument(collectionPath, document),
      ),
    );

  const storedTask = await company.addTask({ ...task, ...taskFields });
  await Promise.all([
    addAll(`tasks/${task.id}/history`, history.map(buildHistoryEntry)),
    addAll("statusEntries", statusEntries),
    addAll("tracks", [track]),
    addAll(`tracks/${track.id}/stops`, stops),
  ]);
  return storedTask;
}
