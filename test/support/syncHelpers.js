import createPhone from "./createPhone";
import waitUntil from "./waitUntil";

export function getSyncStatus(phone) {
  return phone.services.getUserScope()?.status.getState();
}

export function waitForSyncPhase(phone, expectedPhase) {
  return waitUntil(() => getSyncStatus(phone)?.phase === expectedPhase, {
    timeoutMs: 60_000,
  });
}

export function getActions(phone, storeName) {
  return phone.services.getUserScope().stores[storeName].getState();
}

/** Resolves to a phone without UI on which `user` is signed in and synced. */
export async function createSyncedPhone(user, options) {
  const phone = createPhone(options);
  await phone.signIn(user);
  await waitForSyncPhase(phone, "synced");
  return phone;
}
