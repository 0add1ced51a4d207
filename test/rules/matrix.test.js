import { collection, collectionGroup, query, where } from "firebase/firestore";

import ACCESS_MATRIX from "./support/accessMatrix";
import {
  AT,
  buildOwnTask,
  buildTrack,
  CALLERS,
  COMPANY_ID,
} from "./support/fixtures";
import setUpRules from "./support/setUpRules";

const PARENT_DOCUMENTS = {
  "tasks/task": buildOwnTask(),
  "tracks/track": buildTrack(),
};

const rules = setUpRules("matrix");

/** The owner goes last, so that their write cannot be why another caller's is denied. */
async function listAllowedCallers(sendRequest) {
  const otherCallers = CALLERS.filter((caller) => caller !== "owner");
  const outcomes = await Promise.all(otherCallers.map(sendRequest));
  const ownerOutcome = await sendRequest("owner");
  return [
    ...(ownerOutcome === "allowed" ? ["owner"] : []),
    ...otherCallers.filter((_caller, index) => outcomes[index] === "allowed"),
  ];
}

function formatCallers(callers) {
  return callers.join(", ") || "nobody";
}

describe.each(ACCESS_MATRIX)("$path", (row) => {
  const { path, data, changes, ownerField } = row;
  const collectionPath = path.replace(/\/\w+$/, "");
  const storeDocument = () =>
    rules.storeDocuments({ ...PARENT_DOCUMENTS, [path]: data });

  test(`allows get for ${formatCallers(row.get)}`, async () => {
    await storeDocument();

    expect(
      await listAllowedCallers((caller) => rules.get(caller, path)),
    ).toEqual(row.get);
  });

  test(`allows list for ${formatCallers(row.list)}`, async () => {
    await storeDocument();
    const filters = [
      where("companyId", "==", COMPANY_ID),
      ...(ownerField ? [where(ownerField, "==", "owner")] : []),
    ];
    const buildQuery = (firestore) =>
      query(collection(firestore, collectionPath), ...filters);

    expect(
      await listAllowedCallers((caller) => rules.list(caller, buildQuery)),
    ).toEqual(row.list);
  });

  test(`allows create for ${formatCallers(row.create)}`, async () => {
    const { [path]: _document, ...parentDocuments } = PARENT_DOCUMENTS;
    await rules.storeDocuments(parentDocuments);
    // The owner's user and company always exist, so those rows create a second one.
    const newPath = /^(users|companies)\//.test(path)
      ? `${collectionPath}/noMembership`
      : path;

    expect(
      await listAllowedCallers((caller) => rules.set(caller, newPath, data)),
    ).toEqual(row.create);
  });

  test(`allows update for ${formatCallers(row.update)}`, async () => {
    await storeDocument();

    expect(
      await listAllowedCallers((caller) => rules.update(caller, path, changes)),
    ).toEqual(row.update);
  });

  test("allows delete for nobody", async () => {
    await storeDocument();

    expect(
      await listAllowedCallers((caller) =>
        rules.commit(caller, [{ type: "delete", path }]),
      ),
    ).toEqual([]);
  });
});

test("allows the history collection group for dispatcher, admin", async () => {
  const buildQuery = (firestore) =>
    query(
      collectionGroup(firestore, "history"),
      where("companyId", "==", COMPANY_ID),
      where("at", ">=", AT),
    );

  expect(
    await listAllowedCallers((caller) => rules.list(caller, buildQuery)),
  ).toEqual(["dispatcher", "admin"]);
});

test.each(["tasks", "users", "tracks", "threads", "flags", "formTemplates"])(
  "denies a list of %s without a companyId filter",
  async (collectionId) => {
    const buildQuery = (firestore) =>
      query(collection(firestore, collectionId));

    expect(
      await listAllowedCallers((caller) => rules.list(caller, buildQuery)),
    ).toEqual([]);
  },
);

test.each(ACCESS_MATRIX.filter(({ create }) => create.length > 0))(
  "allows get of a missing $path for active members",
  async ({ path }) => {
    expect(
      await listAllowedCallers((caller) =>
        rules.get(caller, `${path}-missing`),
      ),
    ).toEqual(["owner", "colleague", "dispatcher", "admin", "otherAdmin"]);
  },
);
