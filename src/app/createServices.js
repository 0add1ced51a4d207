import { createNavigationContainerRef } from "@react-navigation/native";

import createNetwork from "~/network/createNetwork";
import createStorage from "~/storage/createStorage";
import { DEVICE_OWNER } from "~/storage/storageKeys";
import createPreferencesStore from "~/stores/preferences";
import createSessionStore from "~/stores/session";
import createSignInStore from "~/stores/signIn";

/** Everything that one running app owns. The screens and the background task share it. */
export default function createServices({ adapters, firebase }) {
  const network = createNetwork(firebase);
  const deviceStorage = createStorage(adapters.keyValueStorage, DEVICE_OWNER);
  const preferences = createPreferencesStore({ deviceStorage });
  const session = createSessionStore({
    adapters,
    network,
    deviceStorage,
    preferences,
  });

  return {
    adapters,
    preferences,
    session,
    signIn: createSignInStore({ adapters, network }),
    navigationRef: createNavigationContainerRef(),
    getUserScope: () => session.getState().scope,
    dispose: () => session.getState().dispose(),

    /** Runs for each batch of the background location task, with or without a UI. */
    async handleLocationFixes(fixes) {
      const scope = await session.getState().getRestoredScope();
      if (scope) {
        await scope.stores.tracks.getState().handleBackgroundFixes(fixes);
      } else if (
        ["signedOut", "notEnabled"].includes(session.getState().phase)
      ) {
        // The task's registration outlives the session that started it.
        await adapters.location.stopBackgroundUpdates();
      }
    },
  };
}
