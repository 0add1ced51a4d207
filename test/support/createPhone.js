import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import { deleteApp } from "firebase/app";

import createServices from "~/app/createServices";
import createAuthPersistence from "~/network/createAuthPersistence";

import createEmulatorClient from "../../dev/createEmulatorClient";
import createFakeAdapters from "../../dev/fakes/createFakeAdapters";
import { unmountPhone, unmountTree } from "./phoneTree";
import waitUntil from "./waitUntil";

const DELETE_APP_TIMEOUT_MS = 1000;

const phones = [];

afterEach(async () => {
  unmountTree();
  await Promise.all(phones.splice(0).map((phone) => phone.kill()));
});

/** Does what an entry file does. Auth keys its stored session by `appName`. */
function startApp({ adapters, appName, ports, projectId }) {
  const firebase = createEmulatorClient({
    persistence: createAuthPersistence(adapters.keyValueStorage),
    appName,
    ports,
    projectId,
  });
  const services = createServices({ adapters, firebase });
  adapters.location.setBackgroundHandler(services.handleLocationFixes);
  return { adapters, firebase, services, isRunning: true };
}

/**
 * Starts the app's services, without its UI, on a fake device connected to the
 * emulators. `deviceOptions` are those of createFakeAdapters. `adapters`,
 * `firebase` and `services` are replaced by a restart. `ports` routes the phone
 * through a fault proxy, and `projectId` to another Firestore project. The phone
 * ends with the test.
 */
export default function createPhone({
  ports,
  projectId,
  ...deviceOptions
} = {}) {
  const id = `phone-${randomUUID()}`;

  const phone = {
    id,
    ...startApp({
      adapters: createFakeAdapters(deviceOptions),
      appName: id,
      ports,
      projectId,
    }),

    /** Resolves to the user scope: `{ stores, queue, offlineCopy }`. */
    waitForUserScope: () => waitUntil(() => phone.services.getUserScope()),

    async signIn({ email, password }) {
      await phone.services.session
        .getState()
        .signInWithPassword(email, password);
      return phone.waitForUserScope();
    },

    setOnline: (isOnline) => phone.adapters.connectivity.setConnected(isOnline),

    /** Ends the process as the OS would: nothing more reaches storage. */
    async kill() {
      if (!phone.isRunning) return;
      phone.isRunning = false;
      phone.adapters.killProcess();
      unmountPhone(id);
      phone.services.dispose();
      // Deleting waits for Auth, which never finishes a storage call of a killed process.
      await Promise.race([
        deleteApp(phone.firebase.app),
        delay(DELETE_APP_TIMEOUT_MS),
      ]);
    },

    /** Kills the process and starts a new one on the same device. */
    async restart({ isReboot = false } = {}) {
      await phone.kill();
      const adapters = isReboot
        ? phone.adapters.rebootDevice()
        : phone.adapters.restartProcess();
      Object.assign(
        phone,
        startApp({ adapters, appName: id, ports, projectId }),
      );
    },
  };

  phones.push(phone);
  return phone;
}
