import { HOUR_MS, MINUTE_MS } from "~/lib/time";
import { summarizeTrack } from "~/location/track/summarizeTrack";

import buildWalk from "../../../test/support/builders/buildWalk";
import openRecorder from "../../../test/support/openRecorder";

let recorder;
let adapters;

beforeEach(async () => {
  recorder = await openRecorder();
  ({ adapters } = recorder);
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

describe("a killed process", () => {
  // A publishing batch writes the state, the queue item, and the state again.
  test.each([1, 2, 3])(
    "loses and repeats nothing when write %i of a batch is lost",
    async (writeNumber) => {
      await recorder.startRecording();
      const fixes = buildWalk(adapters);
      const batch = fixes.slice(100, 260);
      await adapters.location.playRoute(fixes.slice(0, 100));

      const kill = adapters.keyValueStorage.killAtWrite(writeNumber);
      adapters.location.playRoute(batch, { batchSize: batch.length });
      await kill;
      const restarted = await openRecorder(adapters.restartProcess());
      // The OS delivers an unacknowledged batch again.
      await restarted.adapters.location.playRoute(fixes.slice(100));
      await restarted.stopRecording();

      const { points, stops } = summarizeTrack(fixes);
      expect(restarted.getQueuedTrack()).toMatchObject({ points, stops });
    },
  );

  test("queues the end of a track that was saved just before the kill", async () => {
    await recorder.startRecording();
    const kill = adapters.keyValueStorage.killAtWrite(2);
    recorder.stopRecording();
    await kill;

    const restarted = await openRecorder(adapters.restartProcess());

    expect(restarted.getQueuedTrack().state).toBe("stopped");
  });

  test("unregisters a task that has no recording", async () => {
    await adapters.location.startBackgroundUpdates({ mode: "high" });

    await recorder.reconcileRecording();

    expect(adapters.location.getBackgroundOptions()).toBeNull();
  });

  test("records nothing after an interruption until it is resumed", async () => {
    await recorder.startRecording();
    adapters.clock.shiftBy(20 * MINUTE_MS);
    const restarted = await openRecorder(adapters.rebootDevice());
    await restarted.reconcileRecording();

    await restarted.recordFixes(buildWalk(restarted.adapters));

    expect(restarted.getState().recording).toMatchObject({
      isInterrupted: true,
      lastFix: null,
    });
    expect(restarted.getUpdates().at(-1).route.isRecording).toBe(false);
  });

  test("notifies the user of an interruption", async () => {
    await recorder.startRecording();
    adapters.clock.shiftBy(20 * MINUTE_MS);
    const restarted = await openRecorder(adapters.rebootDevice());
    const { notifications } = restarted.adapters;
    notifications.setForegroundFilter(() => true);

    await restarted.reconcileRecording();

    expect(notifications.getShownNotifications()).toMatchObject([
      { title: "Your recording was interrupted" },
    ]);
  });

  test("continues without asking when the app starts a minute after a reboot", async () => {
    await recorder.startRecording();
    adapters.clock.shiftBy(MINUTE_MS);
    const restarted = await openRecorder(adapters.rebootDevice());
    await restarted.reconcileRecording();

    await restarted.adapters.location.playRoute(buildWalk(restarted.adapters));

    expect(restarted.getState().recording.stopCount).toBe(1);
  });

  test("ends the track at its last activity when the phone was off past 12 h", async () => {
    await recorder.startRecording();
    await adapters.location.playRoute(buildWalk(adapters));
    const { activeUntil } = recorder.getState().recording;
    adapters.clock.shiftBy(20 * HOUR_MS);
    const restarted = await openRecorder(adapters.rebootDevice());

    await restarted.reconcileRecording();

    expect(restarted.getQueuedTrack()).toMatchObject({
      state: "stopped",
      endedAt: activeUntil,
    });
  });

  test("treats a silence within one process as a gap, not an interruption", async () => {
    await recorder.startRecording();
    adapters.clock.shiftBy(20 * MINUTE_MS);

    await recorder.reconcileRecording();

    expect(recorder.getState().recording.isInterrupted).toBe(false);
  });
});

describe("full storage", () => {
  test("refuses Start and leaves the task unregistered", async () => {
    adapters.keyValueStorage.fillStorage();

    await expect(recorder.startRecording()).rejects.toMatchObject({
      reason: "storageFailed",
    });
    expect(adapters.location.getBackgroundOptions()).toBeNull();
  });

  test("warns once, and saves every point when space is freed", async () => {
    await recorder.startRecording();
    const fixes = buildWalk(adapters);
    const showNotification = jest.spyOn(
      adapters.notifications,
      "showNotification",
    );
    adapters.keyValueStorage.fillStorage();
    await adapters.location.playRoute(fixes.slice(0, 250));
    expect(recorder.getState().isStorageFull).toBe(true);

    adapters.keyValueStorage.freeStorage();
    await adapters.location.playRoute(fixes.slice(250));
    await recorder.stopRecording();

    expect(showNotification).toHaveBeenCalledTimes(1);
    expect(recorder.getQueuedTrack().points).toEqual(
      summarizeTrack(fixes).points,
    );
  });

  test("stops the task at once, and saves the end of the track later", async () => {
    await recorder.startRecording();
    adapters.keyValueStorage.fillStorage();
    await adapters.location.playRoute(buildWalk(adapters));
    await recorder.stopRecording();
    expect(adapters.location.getBackgroundOptions()).toBeNull();

    adapters.keyValueStorage.freeStorage();
    await recorder.reconcileRecording();

    expect(recorder.getQueuedTrack()).toMatchObject({
      state: "stopped",
      stopCount: 1,
    });
  });
});

describe("permissions", () => {
  test("refuses Start without the foreground permission", async () => {
    adapters.permissions.setStatus("foregroundLocation", "denied");

    await expect(recorder.startRecording()).rejects.toMatchObject({
      reason: "locationUnavailable",
    });
    expect(recorder.getUpdates()).toEqual([]);
  });

  test("changes to the foreground watcher when the background permission is revoked", async () => {
    await recorder.startRecording();
    adapters.permissions.setStatus("backgroundLocation", "denied");

    await recorder.reconcileRecording();

    expect(adapters.location.getBackgroundOptions()).toBeNull();
    expect(adapters.location.getWatcherCount()).toBe(1);
  });

  test("continues the same track when a revoked permission is granted again", async () => {
    await recorder.startRecording();
    const { trackId } = recorder.getState().recording;
    adapters.permissions.setStatus("foregroundLocation", "denied");
    await recorder.reconcileRecording();
    expect(recorder.getState().isSourceRunning).toBe(false);

    adapters.permissions.setStatus("foregroundLocation", "granted");
    await recorder.reconcileRecording();

    expect(recorder.getState()).toMatchObject({
      isSourceRunning: true,
      recording: { trackId },
    });
    expect(adapters.location.getBackgroundOptions()).toMatchObject({
      notificationTitle: "Recording your route",
    });
  });
});

describe("without the background permission", () => {
  beforeEach(() => {
    adapters.permissions.setStatus("backgroundLocation", "denied");
    adapters.notifications.setForegroundFilter(() => true);
  });

  test("shows a notification while recording", async () => {
    await recorder.startRecording();

    expect(adapters.notifications.getShownNotifications()).toMatchObject([
      { title: "Recording while Crewline is open" },
    ]);
  });

  test("dismisses the notification on Stop", async () => {
    await recorder.startRecording();

    await recorder.stopRecording();

    expect(adapters.notifications.getShownNotifications()).toEqual([]);
  });

  test("dismisses the notification when the background task takes over", async () => {
    await recorder.startRecording();
    adapters.permissions.setStatus("backgroundLocation", "granted");

    await recorder.reconcileRecording();

    expect(adapters.notifications.getShownNotifications()).toEqual([]);
  });

  test("records when showing the notification fails", async () => {
    jest
      .spyOn(adapters.notifications, "showPersistentNotification")
      .mockRejectedValue(new Error("notifications are not allowed"));

    await recorder.startRecording();

    expect(recorder.getState().isSourceRunning).toBe(true);
  });
});
