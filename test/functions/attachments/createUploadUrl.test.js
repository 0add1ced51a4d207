import getLocalBucket from "../../../dev/backend/bucketClient.mjs";
import createAttachmentFunctions from "../../../functions/src/attachments/index";
import { callFunction } from "../../support/callFunction";
import { adminFirestore, seedCompany } from "../../support/seedCompany";
import createAttachmentFixture, {
  buildMessageOwner,
  CONTENT,
  getOutcome,
  putContent,
} from "./createAttachmentFixture";

let company, employee, fixture;

beforeAll(async () => {
  company = await seedCompany();
  ({ employee } = company);
});

beforeEach(async () => {
  fixture = await createAttachmentFixture(company);
});

test.each([
  ["success", { sizeBytes: 209_715_200 }],
  ["videoTooLarge", { sizeBytes: 209_715_201 }],
  [
    "audioTooLarge",
    { kind: "audio", contentType: "audio/mp4", sizeBytes: 52_428_801 },
  ],
  ["fileEmpty", { sizeBytes: 0 }],
  ["invalidInput", { contentType: "text/html" }],
  ["invalidInput", { kind: "file" }],
  ["invalidInput", { attachmentId: "../other" }],
])("answers %s to %j", async (expectedOutcome, overrides) => {
  expect(
    await getOutcome(
      employee,
      "createUploadUrl",
      fixture.buildUpload(overrides),
    ),
  ).toBe(expectedOutcome);
});

test("refuses an employee who was never assigned", async () => {
  expect(
    await getOutcome(
      company.colleague,
      "createUploadUrl",
      fixture.buildUpload(),
    ),
  ).toBe("notAllowed");
});

test("accepts a previous assignee", async () => {
  await company.updateDocument(`tasks/${fixture.task.id}`, {
    assigneeId: company.colleague.id,
    previousAssigneeIds: [employee.id],
  });
  expect(
    await getOutcome(employee, "createUploadUrl", fixture.buildUpload()),
  ).toBe("success");
});

test("refuses a colleague's thread", async () => {
  const upload = fixture.buildUpload({
    owner: buildMessageOwner(company.colleague),
  });
  expect(await getOutcome(employee, "createUploadUrl", upload)).toBe(
    "notAllowed",
  );
});

test("signs a URL that refuses a file larger than declared", async () => {
  const request = await callFunction(
    employee,
    "createUploadUrl",
    fixture.buildUpload(),
  );
  expect((await putContent(request, `${CONTENT}!`)).status).toBe(400);
});

test("signs a URL that cannot replace the stored file", async () => {
  const request = await callFunction(
    employee,
    "createUploadUrl",
    fixture.buildUpload(),
  );
  await putContent(request);
  expect((await putContent(request, "9876543210")).status).toBe(412);
});

test("reports a confirmed file as uploaded", async () => {
  const attachmentId = await fixture.uploadFile(employee);
  expect(
    await callFunction(
      employee,
      "createUploadUrl",
      fixture.buildUpload({ attachmentId }),
    ),
  ).toEqual({ isUploaded: true });
});

test("grants 10 of 12 concurrent requests for one form", async () => {
  // The Functions emulator serializes calls, so these run in this process.
  const { createUploadUrl } = createAttachmentFunctions({
    firestore: adminFirestore,
    getBucket: getLocalBucket,
  });
  // The app's queue repeats a call that lost a transaction conflict.
  const requestSlot = (data) =>
    createUploadUrl.run({ auth: { uid: employee.id }, data }).then(
      () => "success",
      ({ details }) =>
        details.reason === "contention" ? requestSlot(data) : details.reason,
    );

  const outcomes = await Promise.all(
    Array.from({ length: 12 }, () => requestSlot(fixture.buildUpload())),
  );

  expect(outcomes.sort()).toEqual([
    ...Array(10).fill("success"),
    ...Array(2).fill("tooManyAttachments"),
  ]);
});

test("takes no second slot for a repeated request", async () => {
  const [attachmentId] = await fixture.fillSlots();
  expect(
    await getOutcome(
      employee,
      "createUploadUrl",
      fixture.buildUpload({ attachmentId }),
    ),
  ).toBe("success");
});

test("reuses the slot of a file that the current draft lacks", async () => {
  const [orphanId, ...retainedIds] = await fixture.fillSlots();
  await callFunction(
    employee,
    "createUploadUrl",
    fixture.buildUpload({ retainedIds }),
  );
  expect(await company.readDocument(`attachments/${orphanId}`)).toBeNull();
});

test("reuses the slot of a file that the submitted form lacks", async () => {
  const [orphanId, ...keptIds] = await fixture.fillSlots();
  const upload = fixture.buildUpload();
  await fixture.submitResponse([...keptIds, upload.attachmentId]);
  await callFunction(employee, "createUploadUrl", upload);
  expect(await company.readDocument(`attachments/${orphanId}`)).toBeNull();
});

test("never reuses the slots of a submitted form", async () => {
  await fixture.submitResponse(await fixture.fillSlots());
  expect(
    await getOutcome(
      employee,
      "createUploadUrl",
      fixture.buildUpload({ retainedIds: [] }),
    ),
  ).toBe("tooManyAttachments");
});
