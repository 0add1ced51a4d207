import DomainError from "../../domain/DomainError.js";

const REFERENCES = [
  { field: "assigneeId", collection: "users", reason: "unknownAssignee" },
  { field: "nfcTagId", collection: "nfcTags", reason: "unknownTag" },
  {
    field: "formTemplateId",
    collection: "formTemplates",
    reason: "unknownTemplate",
  },
];

/**
 * Throws unless every assignee, tag and template that `tasks` name belongs to
 * the caller's company. Resolves to the assignees, as a Map by user id.
 */
export default async function readTaskReferences(context, tasks) {
  const [assigneesById] = await Promise.all(
    REFERENCES.map((reference) => readDocuments(context, tasks, reference)),
  );
  return assigneesById;
}

// Outside the transaction, which would lock a user's document against their position updates.
async function readDocuments(
  { firestore, caller },
  tasks,
  { field, collection, reason },
) {
  const ids = new Set(tasks.map((task) => task[field]).filter(Boolean));
  const snapshots = await Promise.all(
    [...ids].map((id) => firestore.doc(`${collection}/${id}`).get()),
  );
  const unknownSnapshot = snapshots.find(
    (snapshot) => snapshot.get("companyId") !== caller.companyId,
  );
  if (unknownSnapshot) {
    throw new DomainError(
      reason,
      `${field} ${unknownSnapshot.id} does not exist in company ${caller.companyId}`,
    );
  }
  return new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
}
