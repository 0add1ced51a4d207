import { createStore } from "zustand/vanilla";

import createScopedLogger from "~/lib/createScopedLogger";
import { SECOND_MS } from "~/lib/time";
import selectBestFix from "~/location/selectBestFix";
import { isMalformed } from "~/location/track/discardRules";

import { canUseLocation } from "./permissions/issues";

const logger = createScopedLogger("position");

// iOS delivers one fix per second, and selectBestFix reads the last 30 s.
const MAX_FIX_COUNT = 40;
const MAX_CACHED_FIX_AGE_MS = 30 * SECOND_MS;

/**
 * The phone's recent fixes, in memory only. They are collected while the app is
 * in the foreground, so that an action has a fix without waiting for GPS.
 */
export default function createPositionStore(scope) {
  const { appState, clock, location } = scope.adapters;
  const { permissions } = scope.stores;
  const requestedModes = [];
  let isStarted = false;
  let watchMode = null;
  let stopWatching;

  return createStore((set, get) => {
    const isAllowed = () => canUseLocation(permissions.getState().access);

    function addFixes(fixes) {
      const validFixes = fixes.filter((fix) => fix && !isMalformed(fix));
      if (validFixes.length === 0) {
        return;
      }
      // Distance from now, not `at`: after the clock is set back, old fixes lie in the future.
      const nowMs = clock.getNow();
      const getAgeMs = (fix) => Math.abs(nowMs - fix.at);
      const recentFixes = [...validFixes, ...get().recentFixes]
        .sort((first, second) => getAgeMs(first) - getAgeMs(second))
        .slice(0, MAX_FIX_COUNT);
      set({ recentFixes, latestFix: recentFixes[0] });
    }

    function selectWatchMode() {
      const isNeeded =
        scope.getUser().role === "employee" || requestedModes.length > 0;
      if (!isStarted || !isNeeded || !appState.isActive() || !isAllowed()) {
        return null;
      }
      return requestedModes.includes("high") ? "high" : "balanced";
    }

    function startWatching(mode) {
      location
        .getLastKnownFix({ maxAgeMs: MAX_CACHED_FIX_AGE_MS })
        .then((fix) => addFixes([fix]));
      return location.watchFixes({
        mode,
        onFix: (fix) => addFixes([fix]),
        onError(error) {
          logger.logWarning("watching fixes failed", error);
          permissions.getState().refreshAccess();
        },
      });
    }

    function updateWatch() {
      if (!isAllowed()) {
        set({ recentFixes: [], latestFix: null });
      }
      const mode = selectWatchMode();
      if (mode !== watchMode) {
        stopWatching?.();
        watchMode = mode;
        stopWatching = mode ? startWatching(mode) : undefined;
      }
    }

    return {
      recentFixes: [],
      /** The newest fix of any accuracy and age, for display. */
      latestFix: null,
      addFixes,

      /** The best fix of the last 30 s, or null. It never waits for GPS. */
      getBestFix: () => selectBestFix(get().recentFixes, clock.getNow()),

      /** Watches in at least `mode` ("balanced" or "high") until the returned function is called. */
      requestFixes(mode) {
        requestedModes.push(mode);
        updateWatch();
        return () => {
          requestedModes.splice(requestedModes.indexOf(mode), 1);
          updateWatch();
        };
      },

      startSubscriptions() {
        isStarted = true;
        scope.addCleanup(appState.subscribe(updateWatch));
        scope.addCleanup(permissions.subscribe(updateWatch));
        scope.addCleanup(() => {
          isStarted = false;
          updateWatch();
        });
        updateWatch();
      },
    };
  });
}
