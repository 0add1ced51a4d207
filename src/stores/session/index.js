import normalizeEmail from "@crewline/functions/domain/accounts/normalizeEmail";
import { createStore } from "zustand/vanilla";

import createAccountManager from "./createAccountManager";

/**
 * `phase` is `starting`, `signedOut`, `loadingProfile`, `notEnabled`, `failed`
 * or `ready`. `scope` holds the user's stores and sync while it is `ready`.
 */
export default function createSessionStore(dependencies) {
  const { network } = dependencies;

  return createStore((set, get) => {
    const accounts = createAccountManager({ ...dependencies, setState: set });
    const restoration = accounts.restoreAccount();

    return {
      phase: "starting",
      scope: null,
      error: null,
      syncStatus: null,

      getEmail: network.auth.getEmail,
      signInWithPassword: (email, password) =>
        network.auth.signInWithPassword(normalizeEmail(email), password),
      signOut: accounts.signOut,
      retryOpening: accounts.restoreAccount,
      dispose: accounts.dispose,

      /** Resolves to the stored user's scope, or null. It needs no network. */
      async getRestoredScope() {
        await restoration;
        await accounts.waitUntilSettled();
        return get().scope;
      },
    };
  });
}
