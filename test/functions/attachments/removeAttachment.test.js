import { randomUUID } from "node:crypto";

import { callFunction } from "../../support/callFunction";
import { seedCompany } from "../../support/seedCompany";
import createAttachmentFixture, { getOutcome } from "./createAttachmentFixture";

let company, employee, fixture;

beforeAll(async () => {
  company = await seedCompany();
  ({ employee } = company);
});

beforeEach(async () => {
  fixture = await createAttachmentFixture(company);
});

test("frees a slot of a full form", async () => {
  const [attachmentId] = await fixture.fillSlots();
  await callFunction(employee, "removeAttachment", { attachmentId });
  expect(
    await getOutcome(employee, "createUploadUrl", fixture.buildUpload()),
  ).toBe("success");
});

test("deletes the stored file", async () => {
  const attachmentId = await fixture.uploadFile(employee);
  const { url } = await callFunction(employee, "createDownloadUrl", {
    attachmentId,
  });
  await callFunction(employee, "removeAttachment", { attachmentId });
  expect((await fetch(url)).status).toBe(404);
});

test("accepts a file that never reached the server", async () => {
  expect(
    await getOutcome(employee, "removeAttachment", {
      attachmentId: randomUUID(),
    }),
  ).toBe("success");
});

test("refuses a file of a submitted form", async () => {
  const attachmentId = await fixture.uploadFile(employee);
  await fixture.submitResponse([attachmentId]);
  expect(await getOutcome(employee, "removeAttachment", { attachmentId })).toBe(
    "attachmentInUse",
  );
});

test("refuses anyone but the uploader", async () => {
  const attachmentId = await fixture.uploadFile(employee);
  expect(
    await getOutcome(company.dispatcher, "removeAttachment", {
      attachmentId,
    }),
  ).toBe("notAllowed");
});
