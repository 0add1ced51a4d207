import { randomUUID } from "node:crypto";

import getLocalBucket from "../../dev/backend/bucketClient.mjs";
import createAttachmentFunctions from "../../functions/src/attachments/index";
import { callFunction } from "../support/callFunction";
import { adminFirestore, seedCompany } from "../support/seedCompany";

const CONTENT = "0123456789";

let company, employee, task;

beforeAll(async () => {
  company = await seedCompany();
  ({ employee } = company);
});

beforeEach(async () => {
  task = await company.addTask();
});

const buildUpload = (overrides) => ({
  attachmentId: randomUUID(),
  owner: { type: "form", taskId: task.id },
  kind: "video",
  fileName: "unit.mp4",
  contentType: "video/mp4",
  sizeBytes: CONTENT.length,
  ...overrides,
});

const buildMessageOwner = ({ id }) => ({
  type: "message",
  employeeId: id,
  threadId: id,
  messageId: randomUUID(),
});

const putContent = ({ url, headers }, body = CONTENT) =>
  fetch(url, { method: "PUT", headers, body });

/** Resolves to "success" or to the reason of the refusal. */
const getOutcome = (...call) =>
  callFunction(...call).then(
    () => "success",
    (error) => error.reason,
  );

async function uploadFile(user, overrides) {
  const upload = buildUpload(overrides);
  const { attachmentId } = upload;
  await putContent(await callFunction(user, "createUploadUrl", upload));
  await callFunction(user, "confirmUpload", { attachmentId });
  return attachmentId;
}

async function fillSlots() {
  const uploads = Array.from({ length: 10 }, () => buildUpload());
  for (const upload of uploads) {
    await callFunction(employee, "createUploadUrl", upload);
  }
  return uploads.map(({ attachmentId }) => attachmentId);
}

const submitResponse = (attachmentIds) =>
  company.addDocument("formResponses", {
    id: `${task.id}_${employee.id}`,
    submitted: true,
    fields: [{ key: "video", type: "video" }],
    values: { video: attachmentIds.map((id) => ({ id })) },
  });

describe("createUploadUrl", () => {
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
      await getOutcome(employee, "createUploadUrl", buildUpload(overrides)),
    ).toBe(expectedOutcome);
  });

  test("refuses an employee who was never assigned", async () => {
    expect(
      await getOutcome(company.colleague, "createUploadUrl", buildUpload()),
    ).toBe("notAllowed");
  });

  test("accepts a previous assignee", async () => {
    await company.updateDocument(`tasks/${task.id}`, {
      assigneeId: company.colleague.id,
      previousAssigneeIds: [employee.id],
    });
    expect(await getOutcome(employee, "createUploadUrl", buildUpload())).toBe(
      "success",
    );
  });

  test("refuses a colleague's thread", async () => {
    const upload = buildUpload({ owner: buildMessageOwner(company.colleague) });
    expect(await getOutcome(employee, "createUploadUrl", upload)).toBe(
      "notAllowed",
    );
  });

  test("signs a URL that refuses a file larger than declared", async () => {
    const request = await callFunction(
      employee,
      "createUploadUrl",
      buildUpload(),
    );
    expect((await putContent(request, `${CONTENT}!`)).status).toBe(400);
  });

  test("signs a URL that cannot replace the stored file", async () => {
    const request = await callFunction(
      employee,
      "createUploadUrl",
      buildUpload(),
    );
    await putContent(request);
    expect((await putContent(request, "9876543210")).status).toBe(412);
  });

  test("reports a confirmed file as uploaded", async () => {
    const attachmentId = await uploadFile(employee);
    expect(
      await callFunction(
        employee,
        "createUploadUrl",
        buildUpload({ attachmentId }),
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
      Array.from({ length: 12 }, () => requestSlot(buildUpload())),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(10).fill("success"),
      ...Array(2).fill("tooManyAttachments"),
    ]);
  });

  test("takes no second slot for a repeated request", async () => {
    const [attachmentId] = await fillSlots();
    expect(
      await getOutcome(
        employee,
        "createUploadUrl",
        buildUpload({ attachmentId }),
      ),
    ).toBe("success");
  });

  test("reuses the slot of a file that the current draft lacks", async () => {
    const [orphanId, ...retainedIds] = await fillSlots();
    await callFunction(
      employee,
      "createUploadUrl",
      buildUpload({ retainedIds }),
    );
    expect(await company.readDocument(`attachments/${orphanId}`)).toBeNull();
  });

  test("reuses the slot of a file that the submitted form lacks", async () => {
    const [orphanId, ...keptIds] = await fillSlots();
    const upload = buildUpload();
    await submitResponse([...keptIds, upload.attachmentId]);
    await callFunction(employee, "createUploadUrl", upload);
    expect(await company.readDocument(`attachments/${orphanId}`)).toBeNull();
  });

  test("never reuses the slots of a submitted form", async () => {
    await submitResponse(await fillSlots());
    expect(
      await getOutcome(
        employee,
        "createUploadUrl",
        buildUpload({ retainedIds: [] }),
      ),
    ).toBe("tooManyAttachments");
  });
});

describe("confirmUpload", () => {
  test("refuses a file that was not stored", async () => {
    const upload = buildUpload();
    await callFunction(employee, "createUploadUrl", upload);
    expect(
      await getOutcome(employee, "confirmUpload", {
        attachmentId: upload.attachmentId,
      }),
    ).toBe("uploadIncomplete");
  });

  test("refuses anyone but the uploader", async () => {
    const attachmentId = await uploadFile(employee);
    expect(
      await getOutcome(company.dispatcher, "confirmUpload", { attachmentId }),
    ).toBe("notFound");
  });
});

describe("createDownloadUrl", () => {
  async function downloadText(user, attachmentId) {
    const { url } = await callFunction(user, "createDownloadUrl", {
      attachmentId,
    });
    return (await fetch(url)).text();
  }

  test("gives a dispatcher the file of a form", async () => {
    const attachmentId = await uploadFile(employee);
    expect(await downloadText(company.dispatcher, attachmentId)).toBe(CONTENT);
  });

  test("gives an employee the file that a dispatcher sent", async () => {
    const attachmentId = await uploadFile(company.dispatcher, {
      owner: buildMessageOwner(employee),
    });
    expect(await downloadText(employee, attachmentId)).toBe(CONTENT);
  });

  test("refuses a colleague", async () => {
    const attachmentId = await uploadFile(employee);
    expect(
      await getOutcome(company.colleague, "createDownloadUrl", {
        attachmentId,
      }),
    ).toBe("notFound");
  });

  test("refuses a dispatcher of another company", async () => {
    const attachmentId = await uploadFile(employee);
    const { dispatcher } = await seedCompany();
    expect(
      await getOutcome(dispatcher, "createDownloadUrl", { attachmentId }),
    ).toBe("notFound");
  });

  test("refuses a file that is not confirmed", async () => {
    const upload = buildUpload();
    await callFunction(employee, "createUploadUrl", upload);
    expect(
      await getOutcome(employee, "createDownloadUrl", {
        attachmentId: upload.attachmentId,
      }),
    ).toBe("stillUploading");
  });
});

describe("removeAttachment", () => {
  test("frees a slot of a full form", async () => {
    const [attachmentId] = await fillSlots();
    await callFunction(employee, "removeAttachment", { attachmentId });
    expect(await getOutcome(employee, "createUploadUrl", buildUpload())).toBe(
      "success",
    );
  });

  test("deletes the stored file", async () => {
    const attachmentId = await uploadFile(employee);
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
    const attachmentId = await uploadFile(employee);
    await submitResponse([attachmentId]);
    expect(
      await getOutcome(employee, "removeAttachment", { attachmentId }),
    ).toBe("attachmentInUse");
  });

  test("refuses anyone but the uploader", async () => {
    const attachmentId = await uploadFile(employee);
    expect(
      await getOutcome(company.dispatcher, "removeAttachment", {
        attachmentId,
      }),
    ).toBe("notAllowed");
  });
});
