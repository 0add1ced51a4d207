import { callFunction } from "../../support/callFunction";
import { seedCompany } from "../../support/seedCompany";
import createAttachmentFixture, {
  buildMessageOwner,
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

const readUploadState = async (attachmentId) =>
  (await company.readDocument(`attachments/${attachmentId}`)).uploadState;

test("records an upload that never started as cancelled", async () => {
  const upload = fixture.buildUpload();
  await callFunction(employee, "cancelUpload", upload);
  expect(await readUploadState(upload.attachmentId)).toBe("cancelled");
});

test("keeps a file that has arrived", async () => {
  const attachmentId = await fixture.uploadFile(employee);
  await callFunction(
    employee,
    "cancelUpload",
    fixture.buildUpload({ attachmentId }),
  );
  expect(await readUploadState(attachmentId)).toBe("done");
});

test("frees a slot of a full form", async () => {
  const [attachmentId] = await fixture.fillSlots();
  await callFunction(
    employee,
    "cancelUpload",
    fixture.buildUpload({ attachmentId }),
  );
  expect(
    await getOutcome(employee, "createUploadUrl", fixture.buildUpload()),
  ).toBe("success");
});

test("makes a delayed request for the upload's URL fail", async () => {
  const upload = fixture.buildUpload();
  await callFunction(employee, "cancelUpload", upload);
  expect(await getOutcome(employee, "createUploadUrl", upload)).toBe(
    "notFound",
  );
});

test("refuses anyone but the uploader", async () => {
  const upload = fixture.buildUpload({ owner: buildMessageOwner(employee) });
  await callFunction(employee, "createUploadUrl", upload);
  expect(await getOutcome(company.dispatcher, "cancelUpload", upload)).toBe(
    "notAllowed",
  );
});
