import { buildTemplateField } from "../support/builders/taskBuilders";
import createPhone from "../support/createPhone";
import { seedCompany } from "../support/seedCompany";
import { waitForSyncPhase } from "../support/syncHelpers";
import waitUntil from "../support/waitUntil";

// The real schedule waits about 15 s between the first and the fifth try.
jest.mock("~/lib/async/getBackoffDelayMs", () => () => 20);

const MAX_VIDEO_SIZE_BYTES = 200 * 1024 * 1024;

let company, phone, scope, form;

beforeEach(async () => {
  // Each failed transfer is logged.
  jest.spyOn(console, "warn").mockImplementation(() => {});
  company = await seedCompany();
  const fields = [buildTemplateField({ key: "video", type: "video" })];
  const template = await company.addTemplate({ fields });
  const task = await company.addTask({ formTemplateId: template.id });
  form = {
    taskId: task.id,
    taskTitle: task.title,
    templateId: template.id,
    templateName: template.name,
    fields,
  };
  phone = createPhone();
  scope = await phone.signIn(company.employee);
});

const getForms = () => scope.stores.forms.getState();
const getDraftVideos = () =>
  getForms().draftsByTaskId[form.taskId]?.values.video ?? [];
const listStagedPaths = () =>
  phone.adapters.files
    .listPaths()
    .filter((path) => path.startsWith("documents/"));
const waitForEmptyQueue = () =>
  waitUntil(() => scope.queue.getItems().length === 0, { timeoutMs: 90_000 });
const waitForFailedItem = () =>
  waitUntil(() => scope.queue.state.getState().failedCount === 1, {
    timeoutMs: 90_000,
  });
const readUploadState = async ({ id }) =>
  (await company.readDocument(`attachments/${id}`))?.uploadState;

async function attachVideo(fileOptions = { content: "video" }) {
  phone.adapters.media.queueFile(fileOptions);
  const { file } = await phone.adapters.media.pickVideo();
  await getForms().attachFile({ form, key: "video" }, file);
  return getDraftVideos().at(-1);
}

async function restartApp() {
  await phone.restart();
  scope = await phone.waitForUserScope();
}

test("uploads a video of exactly 200 MB", async () => {
  const { id } = await attachVideo({ sizeBytes: MAX_VIDEO_SIZE_BYTES });
  await waitForEmptyQueue();
  expect(await company.readDocument(`attachments/${id}`)).toMatchObject({
    uploadState: "done",
    sizeBytes: MAX_VIDEO_SIZE_BYTES,
  });
});

test("refuses a video of 200 MB and one byte before queueing", async () => {
  await expect(
    attachVideo({ sizeBytes: MAX_VIDEO_SIZE_BYTES + 1 }),
  ).rejects.toMatchObject({ reason: "videoTooLarge" });
  expect(scope.queue.getItems()).toEqual([]);
  expect(phone.adapters.files.listPaths()).toEqual([]);
});

test("refuses an eleventh file", async () => {
  phone.setOnline(false);
  for (let count = 0; count < 10; count += 1) await attachVideo();
  await expect(attachVideo()).rejects.toMatchObject({
    reason: "tooManyAttachments",
  });
});

test("uploads after a restart that changed the document directory's path", async () => {
  phone.setOnline(false);
  const video = await attachVideo();
  phone.adapters.files.changeContainerPath();
  await restartApp();
  phone.setOnline(true);
  await waitForEmptyQueue();
  expect(await readUploadState(video)).toBe("done");
});

test("uploads a queued file after Clear cache", async () => {
  phone.setOnline(false);
  const video = await attachVideo();
  await phone.adapters.files.clearCache();
  phone.setOnline(true);
  await waitForEmptyQueue();
  expect(await readUploadState(video)).toBe("done");
});

test("restarts a transfer that the process's death interrupted", async () => {
  phone.adapters.files.pauseUploads();
  const video = await attachVideo();
  await waitUntil(() => phone.adapters.files.getUploads().length === 1);
  await restartApp();
  await waitForEmptyQueue();
  expect(await readUploadState(video)).toBe("done");
});

test("signs a new URL after the bucket refused an expired one", async () => {
  const uploadFile = jest
    .spyOn(phone.adapters.files, "uploadFile")
    .mockResolvedValueOnce({ status: 400 });
  const callFunction = jest.spyOn(scope.network, "callFunction");
  const video = await attachVideo();
  await waitForEmptyQueue();

  const signedRequests = await Promise.all(
    callFunction.mock.results
      .filter(
        (_, index) => callFunction.mock.calls[index][0] === "createUploadUrl",
      )
      .map(({ value }) => value),
  );
  expect(uploadFile.mock.calls.map(([, { url }]) => url)).toEqual(
    signedRequests.map(({ url }) => url),
  );
  expect(await readUploadState(video)).toBe("done");
});

test("fails after 5 tries, and succeeds on Retry", async () => {
  phone.adapters.files.failNextUploads(5);
  const video = await attachVideo();
  await waitForFailedItem();
  expect(phone.adapters.files.getUploads()).toHaveLength(5);

  await scope.stores.attachments.getState().retryUpload(video);
  await waitForEmptyQueue();
  expect(await readUploadState(video)).toBe("done");
});

test("sends the form while its video is still uploading", async () => {
  phone.adapters.files.pauseUploads();
  const video = await attachVideo();
  await getForms().submitForm(form, {});
  const [response] = await waitUntil(async () => {
    const responses = await company.listDocuments("formResponses");
    return responses.length > 0 && responses;
  });
  expect(response.values).toEqual({ video: [video] });
  expect(await readUploadState(video)).not.toBe("done");
});

test("keeps no staged file after the upload", async () => {
  await attachVideo();
  await waitForEmptyQueue();
  expect(listStagedPaths()).toEqual([]);
});

test("deletes an uploaded file from the server when it is removed from the draft", async () => {
  const video = await attachVideo();
  await waitForEmptyQueue();
  await getForms().detachFile(form.taskId, video);
  await waitForEmptyQueue();
  expect(await company.listDocuments("attachments")).toEqual([]);
});

test("deleting a draft cancels its uploads and deletes their files", async () => {
  phone.setOnline(false);
  await attachVideo();
  await getForms().deleteDraft(form.taskId);
  expect(scope.queue.getItems()).toEqual([]);
  expect(listStagedPaths()).toEqual([]);
});

test("takes a file out of the draft when its upload is discarded", async () => {
  phone.setOnline(false);
  const video = await attachVideo();
  await scope.sender.discardItem(video.id);
  expect(getDraftVideos()).toEqual([]);
});

test("tells the server of an upload that is discarded after Submit", async () => {
  phone.setOnline(false);
  const video = await attachVideo();
  await getForms().submitForm(form, {});
  await scope.sender.discardItem(video.id);
  phone.setOnline(true);
  await waitForEmptyQueue();
  expect(await readUploadState(video)).toBe("cancelled");
});

test("discarding a submitted form cancels its uploads and deletes their files", async () => {
  phone.setOnline(false);
  await attachVideo();
  await getForms().submitForm(form, {});
  await scope.sender.discardItem(scope.queue.getItems().at(-1).id);
  expect(scope.queue.getItems()).toEqual([]);
  expect(listStagedPaths()).toEqual([]);
});

test("restores no draft after a kill between queueing the form and clearing its draft", async () => {
  await waitForSyncPhase(phone, "synced");
  phone.setOnline(false);
  await attachVideo();
  const kill = phone.adapters.keyValueStorage.killAtWrite(2);
  getForms().submitForm(form, {});
  await kill;
  await restartApp();
  expect(scope.queue.getItems().at(-1).type).toBe("submitForm");
  expect(getForms().draftsByTaskId).toEqual({});
});

test("delivers the form and video of a task that was reassigned meanwhile", async () => {
  phone.setOnline(false);
  const video = await attachVideo();
  await getForms().submitForm(form, {});
  await company.updateDocument(`tasks/${form.taskId}`, {
    assigneeId: company.colleague.id,
    previousAssigneeIds: [company.employee.id],
  });
  phone.setOnline(true);
  await waitForEmptyQueue();
  expect(await company.listDocuments("formResponses")).toMatchObject([
    { submitted: true, values: { video: [video] } },
  ]);
  expect(await readUploadState(video)).toBe("done");
});
