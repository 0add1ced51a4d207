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

test("refuses a file that was not stored", async () => {
  const upload = fixture.buildUpload();
  await callFunction(employee, "createUploadUrl", upload);
  expect(
    await getOutcome(employee, "confirmUpload", {
      attachmentId: upload.attachmentId,
    }),
  ).toBe("uploadIncomplete");
});

test("refuses anyone but the uploader", async () => {
  const attachmentId = await fixture.uploadFile(employee);
  expect(
    await getOutcome(company.dispatcher, "confirmUpload", { attachmentId }),
  ).toBe("notFound");
});
