import { setTimeout as delay } from "node:timers/promises";

import { MINUTE_MS } from "~/lib/time";

const DEACTIVATION_DURATION_MS = 300;

/** Each takes `{ actor, company, seed }`, where `seed` is a random non-negative integer. */
export default {
  airplaneMode: ({ actor }) => actor.phone.setOnline(false),
  connectionReset: ({ actor }) => actor.proxy.resetConnections(),
  refusedConnections: ({ actor }) => actor.proxy.setMode("resetting"),
  droppedPackets: ({ actor }) => actor.proxy.setMode("dropping"),
  lostAcknowledgements: ({ actor }) => actor.proxy.setMode("losingAcks"),
  brokenUploads: ({ actor, seed }) =>
    actor.phone.adapters.files.failNextUploads(1 + (seed % 6)),
  fullStorage: ({ actor }) =>
    actor.phone.adapters.keyValueStorage.fillStorage(),
  killAtStorageWrite: ({ actor, seed }) => actor.killAtWrite(1 + (seed % 6)),
  killNow: ({ actor }) => actor.restartPhone(),
  wrongClock: ({ actor, seed }) =>
    actor.phone.adapters.clock.setNow(
      Date.now() + ((seed % 121) - 60) * MINUTE_MS,
    ),

  async serverRefusal({ actor, company }) {
    await company.updateDocument(`users/${actor.user.id}`, { active: false });
    await delay(DEACTIVATION_DURATION_MS);
    await company.updateDocument(`users/${actor.user.id}`, { active: true });
  },
};
