import { callFunction } from "../../support/callFunction";
import { seedCompany } from "../../support/seedCompany";
import createAttachmentFixture, {
  buildMessageOwner,
  CONTENT,
  getOutcome,
} from "./createAttachmentFixture";

let company, employee, fixture;

beforeAll(async () => {
  company = await seedCompany();
  ({ employee } = company);
});

beforeEach(async () => {
  fixture = await createAttachmentFixture(company);
});

async function downloadText(user, attachmentId) {
  const { url } = await callFunction(user, "createDownloadUrl", {
    attachmentId,
  });
  return (await fetch(url)).text();
}

test("gives a dispatcher the file of a form", async () => {
  const attachmentId = await fixture.uploadFile(employee);
  expect(await downloadText(company.dispatcher, attachmentId)).toBe(CONTENT);
});

test("gives an employee the file that a dispatcher sent", async () => {
  const attachmentId = await fixture.uploadFile(company.dispatcher, {
    owner: buildMessageOwner(employee),
  });
  expect(await downloadText(employee, attachmentId)).toBe(CONTENT);
});

test("refuses a colleague", async () => {
  const attachmentId = await fixture.uploadFile(employee);
  expect(
    await getOutcome(company.colleague, "createDownloadUrl", {
      attachmentId,
    }),
  ).toBe("notFound");
});

test("refuses a dispatcher of another company", async () => {
  const attachmentId = await fixture.uploadFile(employee);
  const { dispatcher } = await seedCompany();
  expect(
    await getOutcome(dispatcher, "createDownloadUrl", { attachmentId }),
  ).toBe("notFound");
});

test("refuses a file that is not confirmed", async () => {
  const upload = fixture.buildUpload();
  await callFunction(employee, "createUploadUrl", upload);
  expect(
    await getOutcome(employee, "createDownloadUrl", {
      attachmentId: upload.attachmentId,
    }),
  ).toBe("stillUploading");
});
