import i18n from "~/i18n";
import createScopedLogger from "~/lib/createScopedLogger";
import { BRAND_COLORS } from "~/theme";

const logger = createScopedLogger("fixSource");

const WATCHER_NOTIFICATION_ID = "foregroundRecording";

/**
 * Runs the background location task or, without its permission, a foreground
 * watcher that calls `onFix`. Each has a persistent notification. Call `startSource` only in the foreground.
 */
export default function createFixSource({ location, notifications, onFix }) {
  let runningKey = null;
  let stopWatching = null;

  function stopWatcher() {
    stopWatching?.();
    stopWatching = null;
    runningKey = null;
  }

  // A notification that fails must not fail the recording.
  function logNotificationFailure(error) {
    logger.logWarning(`${WATCHER_NOTIFICATION_ID} failed: ${error.message}`);
  }

  function showWatcherNotification() {
    return notifications
      .showPersistentNotification({
        id: WATCHER_NOTIFICATION_ID,
        title: i18n.t("tracks.notifications.foregroundRecording.title"),
        body: i18n.t("tracks.notifications.foregroundRecording.body"),
        data: { type: "recording" },
      })
      .catch(logNotificationFailure);
  }

  function dismissWatcherNotification() {
    return notifications
      .dismissNotification(WATCHER_NOTIFICATION_ID)
      .catch(logNotificationFailure);
  }

  async function stopSource() {
    stopWatcher();
    await location.stopBackgroundUpdates();
    await dismissWatcherNotification();
  }

  async function startUpdates({ mode, isBackgroundAllowed }) {
    stopWatcher();
    if (isBackgroundAllowed) {
      await dismissWatcherNotification();
      await location.startBackgroundUpdates({
        mode,
        notificationTitle: i18n.t("tracks.notifications.recording.title"),
        notificationBody: i18n.t("tracks.notifications.recording.body"),
        notificationColor: BRAND_COLORS.blue,
      });
    } else {
      // The task would start without the permission, but it would also record with the screen off.
      await location.stopBackgroundUpdates();
      stopWatching = location.watchFixes({ mode, onFix, onError: stopWatcher });
      await showWatcherNotification();
    }
  }

  return {
    stopSource,
    stopWatcher,

    /** The OS can end the task unnoticed, so the next `startSource` starts it again. */
    invalidateSource() {
      runningKey = null;
    },

    /** Starts the source that the permissions allow, unless it is running. Resolves to whether it runs. */
    async startSource(mode) {
      const { foreground, background } = await location.getPermissions();
      if (foreground.status !== "granted") {
        await stopSource();
        return false;
      }
      if (!(await location.isServiceEnabled())) {
        runningKey = null;
        return false;
      }

      const key = `${mode}/${background.status}`;
      if (key === runningKey) {
        return true;
      }
      try {
        await startUpdates({
          mode,
          isBackgroundAllowed: background.status === "granted",
        });
        runningKey = key;
        return true;
      } catch (error) {
        logger.logWarning(`starting location updates failed: ${error.message}`);
        return false;
      }
    },
  };
}
