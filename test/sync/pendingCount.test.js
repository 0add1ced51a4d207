import { getRecentMessagesQuery } from "~/network/queries/chat";

import { addMessage } from "../support/chatHelpers";
import { seedCompany } from "../support/seedCompany";
import {
  createSyncedPhone,
  getActions,
  getSyncStatus,
} from "../support/syncHelpers";
import waitUntil from "../support/waitUntil";

const listQueuedTypes = (phone) =>
  phone.services
    .getUserScope()
    .queue.getItems()
    .map(({ type }) => type);

test("counts Already on site, with its two status changes, as one action", async () => {
  const company = await seedCompany();
  const task = await company.addTask({ status: "accepted" });
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);

  await getActions(phone, "tasks").startWork(task.id);

  expect(listQueuedTypes(phone)).toHaveLength(2);
  expect(getSyncStatus(phone).itemCount).toBe(1);
});

test("does not count a read receipt", async () => {
  const company = await seedCompany();
  const address = { employeeId: company.employee.id };
  await addMessage(company, { sender: company.dispatcher, ...address });
  const phone = await createSyncedPhone(company.employee);
  const { view } = phone.services.getUserScope();
  const message = await waitUntil(
    () => view.selectDocuments(getRecentMessagesQuery(company.id, address))[0],
  );
  phone.setOnline(false);

  await getActions(phone, "chat").markThreadRead(address, [message]);

  expect(listQueuedTypes(phone)).toEqual(["markThreadRead"]);
  expect(getSyncStatus(phone).itemCount).toBe(0);
});
