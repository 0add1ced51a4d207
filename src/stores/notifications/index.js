import { createStore } from "zustand/vanilla";

import i18n from "~/i18n";
import createSerialRunner from "~/lib/async/createSerialRunner";
import withTimeout from "~/lib/async/withTimeout";
import createScopedLogger from "~/lib/createScopedLogger";
import watchNotifications from "~/notifications/watchNotifications";
import { SECTIONS } from "~/storage/storageKeys";

const logger = createScopedLogger("notifications");

const REGISTRATION_KEY = "pushRegistration";
const TOKEN_TIMEOUT_MS = 10_000;
const UNREGISTER_TIMEOUT_MS = 2000;

/**
 * `pushState` is `unknown` until the first registration ends, then `deliverable`,
 * `noGateway` or `failed`. In all but `deliverable` the app raises local
 * notifications itself, so each event is announced by one of the two ways.
 */
export default function createNotificationsStore(scope) {
  const { adapters, connection, network, storage, addCleanup } = scope;
  const { appState, notifications } = adapters;
  const runSerially = createSerialRunner();
  let token = null;
  let isRegistered = false;
  let hasEnded = false;
  let unwatchNotifications = null;

  return createStore((set, get) => {
    function setPushState(pushState) {
      set({ pushState });
      if (pushState === "deliverable" || hasEnded) {
        unwatchNotifications?.();
        unwatchNotifications = null;
      } else {
        unwatchNotifications ??= watchNotifications(scope, () => token);
      }
    }

    async function sendRegistration() {
      const deviceToken = await withTimeout(
        notifications.getDeviceToken(),
        TOKEN_TIMEOUT_MS,
      );
      if (!deviceToken || hasEnded) {
        return null;
      }
      token = deviceToken;
      const { isDeliverable } = await network.callFunction(
        "registerPushToken",
        { token },
      );
      return isDeliverable ? "deliverable" : "noGateway";
    }

    async function registerOnce() {
      if (isRegistered || hasEnded) {
        return;
      }
      // The failure is shown in Settings, and retried on reconnection and on foreground.
      const pushState = await sendRegistration().catch(() => null);
      isRegistered = pushState !== null;
      if (isRegistered && !hasEnded) {
        setPushState(pushState);
        await storage
          .writeValue(SECTIONS.syncState, REGISTRATION_KEY, {
            token,
            pushState,
          })
          .catch((error) => logger.logWarning(error.message));
      } else if (get().pushState === "unknown") {
        setPushState("failed");
      }
    }

    const registerToken = () => runSerially(registerOnce);

    function stopNotifying() {
      hasEnded = true;
      setPushState("unknown");
      notifications.setForegroundFilter(() => false);
    }

    return {
      pushState: "unknown",
      registerToken,

      /** The server still pushes to a token of an earlier start, even if this start is offline. */
      async loadState() {
        const registration = await storage.readValue(
          SECTIONS.syncState,
          REGISTRATION_KEY,
        );
        if (registration) {
          token = registration.token;
          set({ pushState: registration.pushState });
        }
      },

      startSubscriptions() {
        notifications
          .createChannels({
            defaultName: i18n.t("notifications.channel.default"),
            urgentName: i18n.t("notifications.channel.urgent"),
          })
          .catch((error) => logger.logWarning(error.message));
        if (get().pushState === "noGateway") {
          setPushState("noGateway");
        }
        addCleanup(stopNotifying);
        addCleanup(
          appState.subscribe((isActive) => isActive && registerToken()),
        );
        addCleanup(
          connection.state.subscribe(
            () => connection.isOnline() && registerToken(),
          ),
        );
        registerToken();
      },

      /** A token that cannot be unregistered now is replaced by this phone's next registration. */
      async endSession() {
        stopNotifying();
        if (token && connection.isOnline()) {
          await withTimeout(
            runSerially(() =>
              network.callFunction("unregisterPushToken", { token }),
            ),
            UNREGISTER_TIMEOUT_MS,
          ).catch(() => {});
        }
        await notifications.dismissAll();
      },
    };
  });
}
