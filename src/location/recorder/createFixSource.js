import i18n from "~/i18n";
import createLogger from "~/lib/createLogger";
import { BRAND_COLORS } from "~/theme";

const logger = createLogger("fixSource");

/**
 * Runs the background location task or, without its permission, a foreground
 * watcher that calls `onFix`. Call `startSource` only in the foreground.
 */
export default function createFixSource({ location, onFix }) {
  let runningKey = null;
  let stopWatching = null;

  function stopWatcher() {
    stopWatching?.();
    stopWatching = null;
    runningKey = null;
  }

  async function stopSource() {
    stopWatcher();
    await location.stopBackgroundUpdates();
  }

  async function startUpdates({ mode, isBackgroundAllowed }) {
    if (isBackgroundAllowed) {
      stopWatcher();
      await location.startBackgroundUpdates({
        mode,
        notificationTitle: i18n.t("tracks.notifications.recording.title"),
        notificationBody: i18n.t("tracks.notifications.recording.body"),
        notificationColor: BRAND_COLORS.blue,
      });
    } else {
      await stopSource();
      stopWatching = location.watchFixes({ mode, onFix, onError: stopWatcher });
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
