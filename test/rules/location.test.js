import {
  AT,
  buildChunk,
  buildMarkedPoint,
  buildPoints,
  buildStatusEntry,
  buildStop,
  buildTrack,
} from "./support/fixtures";
import setUpRules from "./support/setUpRules";

const TRACK_PATH = "tracks/track";
const POINT_PATH = "markedPoints/point";
const BLANKED_FIELDS = {
  lat: null,
  lng: null,
  label: "",
  note: "",
  deletedAt: AT,
};
const MAX_BATCH_ITEM_COUNT = 50;

const rules = setUpRules("location");

function buildBatch(buildWrites) {
  return Array.from({ length: MAX_BATCH_ITEM_COUNT }, (_, index) =>
    buildWrites(index),
  ).flat();
}

describe("status entries", () => {
  test("allows an entry without a fix", async () => {
    expect(
      await rules.set(
        "owner",
        "statusEntries/entry",
        buildStatusEntry({ lat: null, lng: null, accuracyM: null }),
      ),
    ).toBe("allowed");
  });

  test.each([
    { kind: "nap" },
    { status: 1 },
    { lng: 181 },
    { accuracyM: -1 },
    { at: "now" },
  ])("denies an entry with %j", async (overrides) => {
    expect(
      await rules.set(
        "owner",
        "statusEntries/entry",
        buildStatusEntry(overrides),
      ),
    ).toBe("denied");
  });

  test("allows 50 status changes in one commit", async () => {
    const writes = buildBatch((index) => [
      { type: "set", path: `statusEntries/${index}`, data: buildStatusEntry() },
      {
        type: "update",
        path: "users/owner",
        data: { currentStatus: "Lunch", statusAt: AT + index },
      },
    ]);

    expect(await rules.commit("owner", writes)).toBe("allowed");
  });
});

describe("marked points", () => {
  test("allows blanking a point", async () => {
    await rules.storeDocuments({ [POINT_PATH]: buildMarkedPoint() });

    expect(
      await rules.set("owner", POINT_PATH, buildMarkedPoint(BLANKED_FIELDS)),
    ).toBe("allowed");
  });

  test("allows blanking a point that another phone edited", async () => {
    await rules.storeDocuments({
      [POINT_PATH]: buildMarkedPoint({ revision: 5 }),
    });

    expect(
      await rules.set("owner", POINT_PATH, buildMarkedPoint(BLANKED_FIELDS)),
    ).toBe("allowed");
  });

  test("denies a late create of an edited point", async () => {
    await rules.storeDocuments({
      [POINT_PATH]: buildMarkedPoint({ label: "Side gate", revision: 2 }),
    });

    expect(await rules.set("owner", POINT_PATH, buildMarkedPoint())).toBe(
      "denied",
    );
  });

  test("denies a deletion that keeps the content", async () => {
    expect(
      await rules.set("owner", POINT_PATH, buildMarkedPoint({ deletedAt: AT })),
    ).toBe("denied");
  });

  test("denies a late create of a deleted point", async () => {
    await rules.storeDocuments({
      [POINT_PATH]: buildMarkedPoint(BLANKED_FIELDS),
    });

    expect(await rules.set("owner", POINT_PATH, buildMarkedPoint())).toBe(
      "denied",
    );
  });

  test("denies replacing a colleague's point with one's own", async () => {
    await rules.storeDocuments({
      [POINT_PATH]: buildMarkedPoint({ userId: "colleague" }),
    });

    expect(await rules.set("owner", POINT_PATH, buildMarkedPoint())).toBe(
      "denied",
    );
  });

  test.each([
    ["no position", { lat: null, lng: null }],
    ["a label of 201 characters", { label: "x".repeat(201) }],
    ["a note of 2,001 characters", { note: "x".repeat(2001) }],
  ])("denies a point with %s", async (_title, overrides) => {
    expect(
      await rules.set("owner", POINT_PATH, buildMarkedPoint(overrides)),
    ).toBe("denied");
  });
});

describe("tracks", () => {
  test("allows a new track with 50 chunks and stops in one commit", async () => {
    const writes = buildBatch((index) => [
      {
        type: "merge",
        path: TRACK_PATH,
        data: buildTrack({ revision: index }),
      },
      {
        type: "set",
        path: `${TRACK_PATH}/points/${index}`,
        data: buildChunk({ index }),
      },
      {
        type: "set",
        path: `${TRACK_PATH}/stops/${index}`,
        data: buildStop({ index }),
      },
      {
        type: "update",
        path: "users/owner",
        data: { isRecording: true, lastSeenAt: AT + index },
      },
    ]);

    expect(await rules.commit("owner", writes)).toBe("allowed");
  });

  test("allows stopping a track", async () => {
    await rules.storeDocuments({ [TRACK_PATH]: buildTrack() });

    expect(
      await rules.set(
        "owner",
        TRACK_PATH,
        buildTrack({ state: "stopped", endedAt: AT, revision: 2 }),
      ),
    ).toBe("allowed");
  });

  test("denies returning a stopped track to recording", async () => {
    await rules.storeDocuments({
      [TRACK_PATH]: buildTrack({ state: "stopped", endedAt: AT }),
    });

    expect(
      await rules.set("owner", TRACK_PATH, buildTrack({ revision: 2 })),
    ).toBe("denied");
  });

  test("denies an older revision", async () => {
    await rules.storeDocuments({ [TRACK_PATH]: buildTrack({ revision: 3 }) });

    expect(
      await rules.set("owner", TRACK_PATH, buildTrack({ revision: 2 })),
    ).toBe("denied");
  });

  test.each([{ state: "synced" }, { distanceM: -1 }, { stopCount: 0.5 }])(
    "denies a track with %j",
    async (overrides) => {
      expect(await rules.set("owner", TRACK_PATH, buildTrack(overrides))).toBe(
        "denied",
      );
    },
  );

  test.each([
    ["allowed", "500 points", buildPoints(500)],
    ["denied", "501 points", buildPoints(501)],
    ["denied", "text", "route"],
  ])("a track is %s with a tail of %s", async (expectedOutcome, _, tail) => {
    expect(await rules.set("owner", TRACK_PATH, buildTrack({ tail }))).toBe(
      expectedOutcome,
    );
  });

  test.each([
    ["allowed", 500],
    ["denied", 501],
  ])("a chunk is %s with %i points", async (expectedOutcome, pointCount) => {
    await rules.storeDocuments({ [TRACK_PATH]: buildTrack() });

    expect(
      await rules.set(
        "owner",
        `${TRACK_PATH}/points/0`,
        buildChunk({ points: buildPoints(pointCount) }),
      ),
    ).toBe(expectedOutcome);
  });

  describe.each([
    ["points", buildChunk()],
    ["stops", buildStop()],
  ])("%s", (collectionId, data) => {
    const path = `${TRACK_PATH}/${collectionId}/0`;

    test("are denied in a colleague's track", async () => {
      await rules.storeDocuments({
        [TRACK_PATH]: buildTrack({ userId: "colleague" }),
      });

      expect(await rules.set("owner", path, data)).toBe("denied");
    });

    test("are denied without a track", async () => {
      expect(await rules.set("owner", path, data)).toBe("denied");
    });
  });
});
