import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../../dev/ports.mjs";
import { fieldOverrides, indexes } from "../../firestore.indexes.json";

// The emulator also reports queries with only equality filters, which Firestore
// serves from its automatic indexes.
const EQUALITY_ONLY_QUERIES = [
  "attachments: ownerPath, uploaderId",
  "flags: companyId, reviewedAt",
  "flags: companyId, taskId",
  "formResponses: companyId, taskId",
  "history: companyId, lat",
  "history: companyId, userId",
  "history: event, userId",
  "markedPoints: companyId, deletedAt, userId",
  "nfcTags: companyId, uid",
  "points: companyId, userId",
  "stops: companyId, userId",
  "users: active, companyId",
  "users: active, companyId, role",
];

function describeIndex({ collectionGroup, queryScope, fields }) {
  const names = fields
    .filter(({ fieldPath }) => fieldPath !== "__name__")
    .map(({ fieldPath, order }) =>
      order === "DESCENDING" ? `${fieldPath} desc` : fieldPath,
    );
  return `${collectionGroup}${queryScope === "COLLECTION_GROUP" ? " group" : ""}: ${names.join(", ")}`;
}

/** The indexes for the queries that the emulator has run since it started. */
async function fetchUsedIndexes() {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports } = await response.json();
  return reports.map(({ index }) => ({
    ...index,
    collectionGroup: index.name.split("/").at(-3),
  }));
}

const declaredNames = indexes.map(describeIndex);

test("every query that the suite ran has its index", async () => {
  const usedNames = (await fetchUsedIndexes()).map(describeIndex);
  expect(
    usedNames.filter(
      (name) =>
        !declaredNames.includes(name) && !EQUALITY_ONLY_QUERIES.includes(name),
    ),
  ).toEqual([]);
});

test("every declared index serves a query that the suite ran", async () => {
  const usedNames = (await fetchUsedIndexes()).map(describeIndex);
  expect(declaredNames.filter((name) => !usedNames.includes(name))).toEqual([]);
});

test("no query uses a field that is exempt from indexing", async () => {
  const exemptFields = fieldOverrides.map(
    ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
  );
  const usedFields = (await fetchUsedIndexes()).flatMap(
    ({ collectionGroup, fields }) =>
      fields.map(({ fieldPath }) => `${collectionGroup}.${fieldPath}`),
  );
  expect(usedFields.filter((field) => exemptFields.includes(field))).toEqual(
    [],
  );
});
