import { FieldValue } from "firebase-admin/firestore";

import { listPushes } from "../../dev/backend/pushInboxClient.mjs";
import { buildMessage } from "./builders/chatBuilders";
import waitUntil from "./waitUntil";

// The Functions emulator runs one trigger at a time, so a result can wait behind a backlog.
export const TRIGGER_WAIT = { timeoutMs: 90_000 };

/** Stores a message past the rules; `fields` are those of buildMessage. */
export function addMessage(company, fields) {
  const message = buildMessage({
    receivedAt: FieldValue.serverTimestamp(),
    ...fields,
  });
  return company.addDocument(`threads/${message.threadId}/messages`, message);
}

export function waitForPushState(phone, expectedState) {
  const { notifications } = phone.services.getUserScope().stores;
  return waitUntil(
    () => notifications.getState().pushState === expectedState,
    TRIGGER_WAIT,
  );
}

function listPushesTo(phone) {
  return listPushes(phone.adapters.notifications.getToken());
}

/** Resolves to the pushes sent to `phone`, once one of them has `body`. */
export function waitForPush(phone, body) {
  return waitUntil(async () => {
    const pushes = await listPushesTo(phone);
    return pushes.some((push) => push.body === body) && pushes;
  }, TRIGGER_WAIT);
}
