import ACCESS_MATRIX from "./support/accessMatrix";
import {
  AT,
  buildOwnTask,
  buildStatusEntry,
  buildTrack,
  COMPANY_ID,
  MEMBERSHIP_DOCUMENTS,
  POSITION,
} from "./support/fixtures";
import setUpRules from "./support/setUpRules";

const OWNER_CREATED_ROWS = ACCESS_MATRIX.filter(({ create }) =>
  create.includes("owner"),
);

const rules = setUpRules("membership");

function storeChange(path, changes) {
  return rules.storeDocuments({
    [path]: { ...MEMBERSHIP_DOCUMENTS[path], ...changes },
  });
}

function storeParents(path) {
  const { [path]: _document, ...parents } = {
    "tasks/task": buildOwnTask(),
    "tracks/track": buildTrack(),
  };
  return rules.storeDocuments(parents);
}

describe.each([
  ["a deactivated owner", "users/owner"],
  ["an owner in a suspended company", `companies/${COMPANY_ID}`],
])("%s", (_title, inactivePath) => {
  beforeEach(() => storeChange(inactivePath, { active: false }));

  test.each(OWNER_CREATED_ROWS)(
    "cannot create $path",
    async ({ path, data }) => {
      await storeParents(path);

      expect(await rules.set("owner", path, data)).toBe("denied");
    },
  );

  test("cannot read their task", async () => {
    await rules.storeDocuments({ "tasks/task": buildOwnTask() });

    expect(await rules.get("owner", "tasks/task")).toBe("denied");
  });

  test("cannot update their position", async () => {
    expect(await rules.update("owner", "users/owner", { lastSeenAt: AT })).toBe(
      "denied",
    );
  });

  test("can read their own user", async () => {
    expect(await rules.get("owner", "users/owner")).toBe("allowed");
  });
});

describe.each(OWNER_CREATED_ROWS)("a create of $path", ({ path, data }) => {
  beforeEach(() => storeParents(path));

  test.each([
    ["an unknown field", { extra: 1 }],
    ["another company's id", { companyId: "south" }],
    ["a receivedAt from the phone's clock", { receivedAt: new Date(AT) }],
  ])("is denied with %s", async (_title, overrides) => {
    expect(await rules.set("owner", path, { ...data, ...overrides })).toBe(
      "denied",
    );
  });
});

describe("users", () => {
  test("allows a user without a membership to get their missing document", async () => {
    expect(await rules.get("noMembership", "users/noMembership")).toBe(
      "allowed",
    );
  });

  test("allows a work status with its entry", async () => {
    const presence = {
      currentStatus: "Lunch",
      statusAt: AT,
      lastLat: POSITION.lat,
      lastLng: POSITION.lng,
      lastAccuracyM: 8,
      lastPositionAt: AT,
      lastSeenAt: AT,
    };

    expect(
      await rules.commit("owner", [
        { type: "set", path: "statusEntries/entry", data: buildStatusEntry() },
        { type: "update", path: "users/owner", data: presence },
      ]),
    ).toBe("allowed");
  });

  test.each([
    { role: "admin" },
    { companyId: "south" },
    { active: false },
    { name: "Dana Okafor" },
    { previousNames: ["Dana Okafor"] },
    { email: "dana@northside.example" },
    { phone: "+16175550100" },
    { invitationState: "sent" },
    { lastLat: 91, lastLng: 0 },
    { lastSeenAt: "now" },
    { isRecording: "yes" },
    { currentStatus: 5 },
  ])("denies an update of one's own %j", async (changes) => {
    expect(await rules.update("owner", "users/owner", changes)).toBe("denied");
  });

  test("denies an admin's change of a role", async () => {
    expect(
      await rules.update("admin", "users/owner", { role: "dispatcher" }),
    ).toBe("denied");
  });

  test("denies an admin's reactivation of their suspended company", async () => {
    expect(
      await rules.update("suspended", "companies/unpaid", { active: true }),
    ).toBe("denied");
  });
});
