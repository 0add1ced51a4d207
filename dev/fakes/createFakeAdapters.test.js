import { act, renderHook } from "@testing-library/react-native";

import buildRoute from "./buildRoute";
import createFakeAdapters from "./createFakeAdapters";

const MB = 1024 * 1024;
const POINT = { lat: 42.37, lng: -71.11 };

let phone;

beforeEach(() => {
  phone = createFakeAdapters();
});

afterEach(() => jest.restoreAllMocks());

describe("process restart", () => {
  test("keeps stored values", async () => {
    await phone.keyValueStorage.setItem("a", "1");
    expect(await phone.restartProcess().keyValueStorage.getItem("a")).toBe("1");
  });

  test("drops the previous process's listeners", () => {
    const listener = jest.fn();
    phone.appState.subscribe(listener);
    phone.restartProcess();
    phone.appState.setActive(false);
    expect(listener).not.toHaveBeenCalled();
  });

  test("delivers the camera's result once after a process death", async () => {
    const processDeath = phone.media.queueProcessDeath({ name: "boiler.jpg" });
    phone.media.takePhoto();
    await processDeath;
    const { media } = phone.restartProcess();
    expect((await media.getPendingResult()).file.name).toBe("boiler.jpg");
    expect(await media.getPendingResult()).toBeNull();
  });

  test("delivers a tap on a killed app to the next process", () => {
    const listener = jest.fn();
    phone.killProcess();
    phone.notifications.tapNotification({ data: { taskId: "t1" } });
    phone.restartProcess().notifications.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledWith({ taskId: "t1" });
  });
});

describe("keyValueStorage", () => {
  test("stores but cannot read a value over 2 MB", async () => {
    await phone.keyValueStorage.setItem("a", "x".repeat(2 * MB + 1));
    await expect(phone.keyValueStorage.getItem("a")).rejects.toThrow(
      "Row too big",
    );
  });

  test("rejects a write when full", async () => {
    phone.keyValueStorage.fillStorage();
    await expect(phone.keyValueStorage.setItem("a", "1")).rejects.toThrow(
      "SQLITE_FULL",
    );
  });

  test("keeps the first part of a multiSet that a kill interrupts", async () => {
    const kill = phone.keyValueStorage.killAtWrite(2);
    phone.keyValueStorage.multiSet([
      ["a", "1"],
      ["b", "2"],
      ["c", "3"],
    ]);
    await kill;
    expect(await phone.restartProcess().keyValueStorage.getAllKeys()).toEqual([
      "a",
    ]);
  });
});

describe("location", () => {
  test.each([
    ["restartProcess", 1],
    ["rebootDevice", 0],
  ])(
    "after %s, the registered task runs %i times per fix",
    async (methodName, expectedCallCount) => {
      const handleFixes = jest.fn();
      await phone.location.startBackgroundUpdates({ mode: "high" });
      const { location } = phone[methodName]();
      location.setBackgroundHandler(handleFixes);
      await location.setPosition(POINT);
      expect(location.getBackgroundOptions()).not.toBeNull();
      expect(handleFixes).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test("refuses to start background updates from the background", async () => {
    phone.appState.setActive(false);
    await expect(
      phone.location.startBackgroundUpdates({ mode: "high" }),
    ).rejects.toThrow("foreground service");
  });

  test("advances the position and the clock along a route", async () => {
    const startAt = phone.clock.getNow();
    await phone.location.playRoute(
      buildRoute({
        start: POINT,
        startAt,
        legs: [{ distanceM: 1112 }, { pauseS: 240 }],
      }),
    );
    expect(phone.location.getPosition().lat).toBeCloseTo(POINT.lat + 0.01, 4);
    expect(phone.clock.getNow() - startAt).toBeGreaterThan(1_034_000);
  });
});

describe("files", () => {
  test("resolves a relative path, but no earlier URI, after the container path changes", async () => {
    const { files } = phone;
    const earlierUri = await files.moveToDocuments(
      files.createCacheFile({ sizeBytes: 5 }),
      "a.jpg",
    );
    files.changeContainerPath();
    expect(files.getSizeBytes(earlierUri)).toBeNull();
    expect(files.getSizeBytes(files.getDocumentUri("a.jpg"))).toBe(5);
  });

  test("clears the cache and keeps documents", async () => {
    const { files } = phone;
    await files.moveToDocuments(files.createCacheFile(), "a.jpg");
    files.writeCacheText("b.csv", "12345");
    expect(await files.clearCache()).toBe(5);
    expect(files.listPaths()).toEqual(["documents/a.jpg"]);
  });

  test("uploads the file's bytes and resolves on an error status", async () => {
    const fetchMock = jest
      .spyOn(globalThis, "fetch")
      .mockResolvedValue({ status: 403, arrayBuffer: jest.fn() });
    const uri = phone.files.createCacheFile({ content: "abc" });
    expect(
      await phone.files.uploadFile(uri, { url: "https://bucket.example/a" }),
    ).toEqual({ status: 403 });
    expect(await fetchMock.mock.lastCall[1].body.text()).toBe("abc");
  });
});

test("a scan reads the tag that was presented before it", async () => {
  phone.nfc.presentTag("04A2246B5C1180");
  expect(await phone.nfc.scanTag()).toEqual({
    status: "scanned",
    uid: "04A2246B5C1180",
  });
});

test("a second denial ends the permission prompts", async () => {
  phone.permissions.setStatus("camera", "undetermined");
  phone.permissions.setPromptAnswer("camera", "denied");
  expect(await phone.media.takePhoto()).toEqual({
    status: "denied",
    canAskAgain: true,
  });
  expect(await phone.media.takePhoto()).toEqual({
    status: "denied",
    canAskAgain: false,
  });
});

test("a recording yields the queued file", async () => {
  const { result } = renderHook(phone.audio.useRecorder);
  phone.media.queueFile({ sizeBytes: 77 });
  await act(() => result.current.startRecording());
  expect(await act(() => result.current.stopRecording())).toMatchObject({
    kind: "audio",
    sizeBytes: 77,
  });
});
