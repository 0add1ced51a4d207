import { getRecentMessagesQuery } from "~/network/queries/chat";

import { waitForPush, waitForPushState } from "../support/chatHelpers";
import createFaultProxy from "../support/createFaultProxy";
import { seedCompany } from "../support/seedCompany";
import {
  createSyncedPhone,
  getActions,
  getSyncStatus,
  waitForSyncPhase,
} from "../support/syncHelpers";
import waitUntil from "../support/waitUntil";

let company;
let address;
beforeEach(async () => {
  company = await seedCompany();
  address = { employeeId: company.employee.id };
});

const listMessages = () =>
  company.listDocuments(`threads/${company.employee.id}/messages`);

const sendText = (phone, text) =>
  getActions(phone, "chat").sendMessage(address, { text });

async function attachPhoto(phone) {
  const { file } = await phone.adapters.media.pickPhoto();
  await getActions(phone, "chat").attachFile({ address }, file);
}

/** Sends `texts` in one transaction, with the clock set back before each. */
async function sendTogether(texts) {
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);
  for (const text of texts) {
    phone.adapters.clock.shiftBy(-60_000);
    await sendText(phone, text);
  }
  phone.setOnline(true);
  await waitForSyncPhase(phone, "synced");
  return phone.services.getUserScope().network;
}

test("gives one message and one push when the acknowledgement is lost", async () => {
  const dispatcherPhone = await createSyncedPhone(company.dispatcher);
  await waitForPushState(dispatcherPhone, "deliverable");
  const proxy = await createFaultProxy();
  const phone = await createSyncedPhone(company.employee, {
    ports: proxy.ports,
  });
  proxy.setMode("losingAcks");
  await sendText(phone, "Arrived.");
  await waitUntil(async () => (await listMessages()).length > 0);

  proxy.resetConnections();
  proxy.setMode("open");
  await waitForSyncPhase(phone, "synced");

  expect(await listMessages()).toHaveLength(1);
  expect(await waitForPush(dispatcherPhone, "Arrived.")).toHaveLength(1);
});

test("pages through messages of one transaction in the sender's order, reading each once", async () => {
  const network = await sendTogether(["1", "2", "3", "4"]);
  const query = { ...getRecentMessagesQuery(company.id, address), limit: 2 };

  const newest = await network.fetchDocuments(query);
  const older = await network.fetchDocuments({
    ...query,
    startAfter: newest.at(-1),
  });

  expect(newest[0].receivedAt).toBe(older[1].receivedAt);
  expect([...newest, ...older].map(({ text }) => text)).toEqual([
    "4",
    "3",
    "2",
    "1",
  ]);
});

test("queues nothing for only spaces", async () => {
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);

  await sendText(phone, "   ");

  expect(getSyncStatus(phone).itemCount).toBe(0);
});

test("sends a draft once when Send is pressed twice", async () => {
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);
  const { sendDraft, updateDraft } = getActions(phone, "chat");
  await updateDraft(address, { text: "Arrived." });

  await Promise.all([sendDraft(address), sendDraft(address)]);

  expect(getSyncStatus(phone).itemCount).toBe(1);
});

test("withdraws the upload of a discarded message", async () => {
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);
  const { discardMessage, sendDraft } = getActions(phone, "chat");
  await attachPhoto(phone);
  await sendDraft(address);
  const { view } = phone.services.getUserScope();

  await discardMessage(
    view.selectDocuments(getRecentMessagesQuery(company.id, address))[0],
  );

  expect(getSyncStatus(phone).itemCount).toBe(0);
});

test("withdraws the upload of a message that is discarded on the Sync screen", async () => {
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);
  await attachPhoto(phone);
  await getActions(phone, "chat").sendDraft(address);
  const { queue, sender } = phone.services.getUserScope();

  await sender.discardItem(queue.getItems().at(-1).id);

  expect(queue.getItems()).toEqual([]);
  expect(phone.adapters.files.listPaths()).toEqual([]);
});

test("restores no draft after a kill between queueing the message and clearing its draft", async () => {
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);
  const { sendDraft, updateDraft } = getActions(phone, "chat");
  await updateDraft(address, { text: "Arrived." });

  const kill = phone.adapters.keyValueStorage.killAtWrite(2);
  sendDraft(address);
  await kill;
  await phone.restart();
  await phone.waitForUserScope();

  expect(getSyncStatus(phone).itemCount).toBe(1);
  expect(getActions(phone, "chat").draftsByThreadId).toEqual({});
});

test("sends a draft whose file was uploaded by a Send that a kill interrupted", async () => {
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);
  await attachPhoto(phone);
  const kill = phone.adapters.keyValueStorage.killAtWrite(2);
  getActions(phone, "chat").sendDraft(address);
  await kill;
  await phone.restart();
  await phone.waitForUserScope();
  phone.setOnline(true);
  await waitForSyncPhase(phone, "synced");

  await getActions(phone, "chat").sendDraft(address);
  await waitForSyncPhase(phone, "synced");

  const [message] = await listMessages();
  expect(await company.listDocuments("attachments")).toMatchObject([
    { ownerId: message.id, uploadState: "done" },
  ]);
});

test("keeps the next draft across a restart while a message is queued", async () => {
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);
  const { sendDraft, updateDraft } = getActions(phone, "chat");
  await updateDraft(address, { text: "Arrived." });
  await sendDraft(address);
  await updateDraft(address, { text: "Arrived." });

  await phone.restart();
  await phone.waitForUserScope();

  expect(getActions(phone, "chat").draftsByThreadId).toMatchObject({
    [company.employee.id]: { text: "Arrived." },
  });
});

test("keeps a draft across a restart", async () => {
  const phone = await createSyncedPhone(company.employee);
  await getActions(phone, "chat").updateDraft(address, { text: "Half a" });

  await phone.restart();
  await phone.waitForUserScope();

  expect(getActions(phone, "chat").draftsByThreadId).toMatchObject({
    [company.employee.id]: { text: "Half a" },
  });
});

test("keeps the draft when full storage refuses the send", async () => {
  const phone = await createSyncedPhone(company.employee);
  const { sendDraft, updateDraft } = getActions(phone, "chat");
  await updateDraft(address, { text: "Arrived." });
  phone.adapters.keyValueStorage.fillStorage();

  await expect(sendDraft(address)).rejects.toMatchObject({
    reason: "storageFailed",
  });

  expect(getActions(phone, "chat").draftsByThreadId).toMatchObject({
    [company.employee.id]: { text: "Arrived." },
  });
});
