import createFakeAdapters from "../../../dev/fakes/createFakeAdapters";
import openLocationStores from "../../../test/support/openLocationStores";
import waitUntil from "../../../test/support/waitUntil";
import { findLocationIssue } from "./issues";

const createNewDevice = () =>
  createFakeAdapters({ permissionStatus: "undetermined" });

/** Answers every explanation of one request, and resolves to their step names. */
async function answerPrompts(adapters, purpose, { isAccepted }) {
  const { permissions } = await openLocationStores(adapters);
  const stepNames = [];
  permissions.subscribe(({ prompt }) => {
    if (prompt) {
      stepNames.push(prompt.stepName);
      prompt.submitAnswer(isAccepted);
    }
  });
  await permissions.getState().requestAccess(purpose);
  return stepNames;
}

describe("requestAccess", () => {
  test("asks for recording in the order notifications, foreground, background, battery", async () => {
    const adapters = createNewDevice();
    adapters.location.setBatteryOptimized(true);
    expect(
      await answerPrompts(adapters, "recording", { isAccepted: true }),
    ).toEqual(["notifications", "foreground", "background", "battery"]);
  });

  test("asks nothing when everything is granted", async () => {
    expect(
      await answerPrompts(createFakeAdapters(), "recording", {
        isAccepted: true,
      }),
    ).toEqual([]);
  });

  test("opens no system prompt when the explanation is declined", async () => {
    const adapters = createNewDevice();
    await answerPrompts(adapters, "recording", { isAccepted: false });
    expect(adapters.permissions.getPromptedNames()).toEqual([]);
  });

  test("skips background when foreground is denied", async () => {
    const adapters = createNewDevice();
    adapters.permissions.setPromptAnswer("foregroundLocation", "denied");
    expect(
      await answerPrompts(adapters, "recording", { isAccepted: true }),
    ).toEqual(["notifications", "foreground"]);
  });

  test("does not repeat a declined step after a restart", async () => {
    const adapters = createNewDevice();
    await answerPrompts(adapters, "location", { isAccepted: false });
    expect(
      await answerPrompts(adapters.restartProcess(), "location", {
        isAccepted: false,
      }),
    ).toEqual([]);
  });

  test("repeats the declined foreground step for a recording", async () => {
    const adapters = createNewDevice();
    await answerPrompts(adapters, "recording", { isAccepted: false });
    expect(
      await answerPrompts(adapters, "recording", { isAccepted: false }),
    ).toEqual(["foreground"]);
  });

  test("asks again when a one-time grant has expired", async () => {
    const adapters = createNewDevice();
    await answerPrompts(adapters, "location", { isAccepted: true });
    adapters.permissions.setStatus("foregroundLocation", "undetermined");
    expect(
      await answerPrompts(adapters, "location", { isAccepted: true }),
    ).toEqual(["foreground"]);
  });

  test("opens the app settings when the system no longer prompts", async () => {
    const adapters = createFakeAdapters();
    adapters.permissions.setStatus("foregroundLocation", "denied", {
      canAskAgain: false,
    });
    await answerPrompts(adapters, "recording", { isAccepted: true });
    expect(adapters.links.getOpenedSettings()).toEqual(["app"]);
  });

  test("resolves when storage is full", async () => {
    const adapters = createNewDevice();
    jest.spyOn(console, "warn").mockImplementation(() => {});
    adapters.keyValueStorage.fillStorage();
    expect(
      await answerPrompts(adapters, "location", { isAccepted: false }),
    ).toEqual(["foreground"]);
  });
});

describe("findLocationIssue", () => {
  test.each([
    ["service", "service", ({ location }) => location.setServiceEnabled(false)],
    [
      "foreground",
      "foreground",
      ({ permissions }) =>
        permissions.setStatus("foregroundLocation", "denied"),
    ],
    ["precision", "precision", ({ location }) => location.setApproximate(true)],
    [
      "background",
      null,
      ({ permissions }) =>
        permissions.setStatus("backgroundLocation", "denied"),
    ],
    ["battery", null, ({ location }) => location.setBatteryOptimized(true)],
  ])(
    "reports %s for recording and %s for location on return to the foreground",
    async (recordingIssue, locationIssue, changeSetting) => {
      const adapters = createFakeAdapters();
      const { permissions } = await openLocationStores(adapters);
      const findIssue = (purpose) =>
        findLocationIssue(permissions.getState().access, purpose);

      adapters.appState.setActive(false);
      changeSetting(adapters);
      adapters.appState.setActive(true);

      expect(await waitUntil(() => findIssue("recording"))).toBe(
        recordingIssue,
      );
      expect(findIssue("location")).toBe(locationIssue);
    },
  );
});
