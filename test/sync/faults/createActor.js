import startFaultProxy from "../../../dev/startFaultProxy.mjs";
import { createSyncedPhone } from "../../support/syncHelpers";

export const KILLED = Symbol("killed");

/** One user's phone behind its own fault proxy. */
export default async function createActor(user, { ports, projectId }) {
  const proxy = await startFaultProxy(ports);
  const phone = await createSyncedPhone(user, {
    ports: proxy.ports,
    projectId,
  });
  let scheduledKill = null;
  let isKilled = false;

  async function restartPhone() {
    scheduledKill = null;
    isKilled = false;
    await phone.restart();
    await phone.services.session.getState().getRestoredScope();
  }

  return {
    user,
    phone,
    proxy,
    restartPhone,
    getScope: () => phone.services.getUserScope(),

    killAtWrite(writeOffset) {
      scheduledKill ??= phone.adapters.keyValueStorage
        .killAtWrite(writeOffset)
        .then(() => {
          isKilled = true;
          return KILLED;
        });
    },

    /** The user opens the app again after a kill, or after it showed "Account not enabled". */
    async restartIfClosed() {
      if (
        isKilled ||
        phone.services.session.getState().phase === "notEnabled"
      ) {
        await restartPhone();
      }
    },

    async restartIfKillIsScheduled() {
      if (scheduledKill) {
        await restartPhone();
      }
    },

    /** A killed process settles no promise, so `job` races the kill. */
    runUntilKilled: (job) =>
      Promise.race([job(), scheduledKill].filter(Boolean)),

    /** Ends every network and storage fault. Withheld requests arrive late or never. */
    endFaults({ deliversLate }) {
      if (!deliversLate) {
        proxy.resetConnections();
      }
      proxy.setMode("open");
      phone.adapters.keyValueStorage.freeStorage();
      phone.adapters.files.failNextUploads(0);
      phone.setOnline(true);
    },

    async close() {
      await phone.kill();
      proxy.stop();
    },
  };
}
