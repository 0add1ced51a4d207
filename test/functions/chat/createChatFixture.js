import { randomUUID } from "node:crypto";

import { initializeApp } from "firebase-admin/app";
import { FieldValue, getFirestore } from "firebase-admin/firestore";

import createFakePushGateway from "../../../dev/fakes/createFakePushGateway.mjs";
import createChatFunctions from "../../../functions/src/chat/index";
import createPushFunctions from "../../../functions/src/push/index";
import { buildMessage } from "../../support/builders/chatBuilders";
import {
  buildCompany,
  buildUser,
} from "../../support/builders/companyBuilders";

// A project of its own fires no trigger in the emulator, so each test decides when and how often one runs.
const firestore = getFirestore(
  initializeApp({ projectId: "demo-crewline-chat" }, "chat"),
);

afterAll(() => firestore.terminate());

/** A company whose users each have the push token `user.token`, and the chat and push functions in this process. */
export default async function createChatFixture(companyFields) {
  const companyId = randomUUID();
  const pushGateway = createFakePushGateway();
  const dependencies = { firestore, pushGateway, secrets: { pushGateway: [] } };
  const functionsByName = {
    ...createChatFunctions(dependencies),
    ...createPushFunctions(dependencies),
  };

  const callFunction = (user, name, data) =>
    functionsByName[name].run({ auth: { uid: user.id }, data });

  async function addUser(fields) {
    const user = buildUser({ companyId, ...fields });
    const { id } = await firestore.collection("users").add(user);
    await callFunction({ id }, "registerPushToken", { token: `token-${id}` });
    return { ...user, id, token: `token-${id}` };
  }

  /** Resolves to the `{ before, after }` of the document at `path` around `write`. */
  async function captureChange(path, write) {
    const ref = firestore.doc(path);
    const before = await ref.get();
    await write(ref);
    return { before, after: await ref.get() };
  }

  function storeMessage(fields) {
    const message = buildMessage({
      companyId,
      receivedAt: FieldValue.serverTimestamp(),
      ...fields,
    });
    return captureChange(
      `threads/${message.threadId}/messages/${randomUUID()}`,
      (ref) => ref.create(message),
    );
  }

  const runTrigger = (name, data, params) =>
    functionsByName[name].run({ data, params });

  await firestore
    .doc(`companies/${companyId}`)
    .set(buildCompany(companyFields));
  const [admin, dispatcher, employee, colleague] = await Promise.all([
    addUser({ name: "Alex Morgan", role: "admin" }),
    addUser({ name: "Dana Okafor", role: "dispatcher" }),
    addUser({ name: "Maya Reyes" }),
    addUser({ name: "Tom Berg" }),
  ]);

  return {
    companyId,
    admin,
    dispatcher,
    employee,
    colleague,
    firestore,
    pushGateway,
    callFunction,
    captureChange,
    runTrigger,
    storeMessage,

    /** Stores a message and runs its trigger once. */
    async sendMessage(fields) {
      const change = await storeMessage(fields);
      await runTrigger("handleMessageWrite", change);
      return change;
    },

    readThread: async (threadId) =>
      (await firestore.doc(`threads/${threadId}`).get()).data(),

    listPushesTo: ({ token }) =>
      pushGateway.getSentPushes().filter(({ to }) => to === token),
  };
}
