import createSerialRunner from "~/lib/async/createSerialRunner";
import withTimeout from "~/lib/async/withTimeout";
import createStorage from "~/storage/createStorage";
import ensureFormatVersion from "~/storage/ensureFormatVersion";
import { SECTIONS } from "~/storage/storageKeys";
import openSync from "~/sync/openSync";

import openUserScope from "./openUserScope";
import watchMembership from "./watchMembership";

const ACTIVE_USER_KEY = "activeUserId";
const LAST_FLUSH_TIMEOUT_MS = 3000;

/**
 * Opens and closes the signed-in user's data as authentication and membership
 * change, one transition at a time, and reports each result to `setState`.
 */
export default function createAccountManager({
  deviceStorage,
  setState,
  ...dependencies
}) {
  const { adapters, network } = dependencies;
  const runSerially = createSerialRunner();
  let account = null;
  let authUserId = null;
  let unsubscribeFromAuth;
  let isDisposed = false;

  function runTransition(transition) {
    return runSerially(() => !isDisposed && transition()).catch((error) =>
      setState({ phase: "failed", error }),
    );
  }

  async function openAccount(userId) {
    const storage = createStorage(adapters.keyValueStorage, userId);
    const sync = await openSync({ userId, adapters, network, storage });
    const opened = { userId, storage, sync, scope: null };
    account = opened;
    if (authUserId === userId) {
      sync.sender.startSending();
    }
    opened.stopWatching = watchMembership(userId, sync, (membership) =>
      runTransition(() => account === opened && applyMembership(membership)),
    );
    if (isDisposed) {
      disposeAccount();
    }
  }

  function disposeAccount() {
    account?.stopWatching();
    account?.scope?.dispose();
    account?.sync.dispose();
    account = null;
  }

  /** Deletes the offline copy. The queue and the drafts stay for the user's next session. */
  async function closeAccount({ shouldFlush = false } = {}) {
    if (!account) {
      return;
    }
    const { scope, sync } = account;
    setState({ phase: "starting", scope: null });
    await scope?.endSession();
    if (shouldFlush) {
      await withTimeout(sync.sender.flushQueue(), LAST_FLUSH_TIMEOUT_MS).catch(
        () => {},
      );
    }
    disposeAccount();
    await sync.deleteOfflineCopy();
  }

  async function applyMembership({ access, user, company }) {
    const { userId, storage, sync, scope } = account;
    if (access === "refused") {
      await closeAccount();
      setState({ phase: "notEnabled" });
    } else if (access === "unknown") {
      setState(
        scope ? {} : { phase: "loadingProfile", syncStatus: sync.status },
      );
    } else if (!scope) {
      const opened = account;
      opened.scope = await openUserScope({
        ...dependencies,
        storage,
        sync,
        user,
        company,
      });
      if (isDisposed) {
        opened.scope.dispose();
      }
      setState({ phase: "ready", scope: opened.scope });
    } else if (scope.role !== user.role) {
      // The offline copy holds what the previous role could read.
      await closeAccount();
      await openAccount(userId);
    }
  }

  async function applyAuthUser(userId) {
    authUserId = userId;
    if (userId && account?.userId === userId) {
      account.sync.sender.startSending();
      return;
    }
    await closeAccount();
    if (userId) {
      await deviceStorage.writeValue(SECTIONS.meta, ACTIVE_USER_KEY, userId);
      await openAccount(userId);
    } else {
      await deviceStorage.removeValue(SECTIONS.meta, ACTIVE_USER_KEY);
      setState({ phase: "signedOut" });
    }
  }

  /** Opens the stored user at once: restoring Firebase's session can take a minute on a bad network. */
  async function restoreAccount() {
    unsubscribeFromAuth?.();
    disposeAccount();
    await ensureFormatVersion(deviceStorage);
    await dependencies.preferences.getState().loadState();
    const userId = await deviceStorage.readValue(
      SECTIONS.meta,
      ACTIVE_USER_KEY,
    );
    if (userId) {
      await openAccount(userId);
    }
    unsubscribeFromAuth = network.auth.subscribeToUserId((id) =>
      runTransition(() => applyAuthUser(id)),
    );
  }

  return {
    restoreAccount: () => runTransition(restoreAccount),

    signOut: () =>
      runTransition(async () => {
        await closeAccount({ shouldFlush: true });
        await network.auth.signOut();
      }),

    /** Resolves after the transitions that are under way. */
    waitUntilSettled: () => runSerially(() => {}),

    dispose() {
      isDisposed = true;
      unsubscribeFromAuth?.();
      disposeAccount();
    },
  };
}
