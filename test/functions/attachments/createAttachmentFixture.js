import { randomUUID } from "node:crypto";

import { callFunction } from "../../support/callFunction";

export const CONTENT = "0123456789";

export const buildMessageOwner = ({ id }) => ({
  type: "message",
  employeeId: id,
  threadId: id,
  messageId: randomUUID(),
});

export const putContent = ({ url, headers }, body = CONTENT) =>
  fetch(url, { method: "PUT", headers, body });

/** Resolves to "success" or to the reason of the refusal. */
export const getOutcome = (...call) =>
  callFunction(...call).then(
    () => "success",
    (error) => error.reason,
  );

/** Adds a task of `company.employee`, and returns it with helpers for the files of its form. */
export default async function createAttachmentFixture(company) {
  const { employee } = company;
  const task = await company.addTask();

  const buildUpload = (overrides) => ({
    attachmentId: randomUUID(),
    owner: { type: "form", taskId: task.id },
    kind: "video",
    fileName: "unit.mp4",
    contentType: "video/mp4",
    sizeBytes: CONTENT.length,
    ...overrides,
  });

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

  return { task, buildUpload, uploadFile, fillSlots, submitResponse };
}
