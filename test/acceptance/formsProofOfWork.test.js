import { readFileSync } from "node:fs";
import { join } from "node:path";

import { FIELD_TYPES } from "@crewline/functions/domain/forms/fieldTypes";
import { fireEvent, within } from "@testing-library/react-native";

import { DAY_MS } from "~/lib/time";

import { buildTemplateField } from "../support/builders/taskBuilders";
import openApp from "../support/openApp";
import openTaskDetail from "../support/openTaskDetail";
import createFormFillPage from "../support/pages/createFormFillPage";
import { seedCompany } from "../support/seedCompany";
import waitUntil from "../support/waitUntil";

const readSample = (name) => ({
  name,
  content: readFileSync(join(__dirname, "../support/media", name)),
});
const SAMPLES_BY_KIND = {
  photo: readSample("photo.jpg"),
  audio: readSample("voice.m4a"),
  video: readSample("video.mp4"),
};

/** Opens the form of an in-progress task that has one required field of each of `types`. */
async function startTask(types, { hasTag = false } = {}) {
  const company = await seedCompany();
  const fields = types.map((type) =>
    buildTemplateField({
      key: type,
      label: `Question ${type}`,
      type,
      options: type === "choice" ? ["Good", "Worn"] : [],
    }),
  );
  const template = await company.addTemplate({ fields });
  const tag = hasTag ? await company.addTag() : null;
  const task = await company.addTask({
    formTemplateId: template.id,
    nfcTagId: tag?.id ?? null,
    status: "in_progress",
  });
  const { phone, detail } = await openTaskDetail(company.employee, task);
  await detail.pressButton("Fill in the form to finish");
  const form = createFormFillPage(phone);
  await form.findField(types[0]);
  return { company, task, tag, phone, detail, form };
}

async function openAnswers(dispatcher, task, deviceOptions) {
  const phone = await openApp(dispatcher, deviceOptions);
  phone.services.navigationRef.navigate("TaskDetail", { taskId: task.id });
  return {
    phone,
    answers: within(await phone.screen.findByTestId("form-answers")),
  };
}

test("check 5: done is refused until a video is attached and the form is submitted", async () => {
  const { company, task, phone, detail, form } = await startTask(["video"]);
  const { stores } = await phone.waitForUserScope();
  const expectDoneRefused = () =>
    expect(
      stores.tasks.getState().changeStatus(task.id, "done"),
    ).rejects.toMatchObject({ reason: "formRequired" });

  await form.pressSubmit();
  await phone.screen.findByText("Add a video to submit.");
  await expectDoneRefused();

  await form.addFile("video", "Record video", SAMPLES_BY_KIND.video);
  expect(phone.screen.queryByText("Add a video to submit.")).toBeNull();
  await expectDoneRefused();

  await form.pressSubmit();
  await detail.pressButton("Mark as done");
  await detail.confirmDialog();
  await waitUntil(
    async () => (await company.readTask(task.id)).status === "done",
  );
});

test("a form with every field type, filled offline, reaches the dispatcher with identical files", async () => {
  const { company, task, tag, phone, detail, form } = await startTask(
    FIELD_TYPES,
    { hasTag: true },
  );
  const { view } = await phone.waitForUserScope();
  await waitUntil(() => view.getDocument(`nfcTags/${tag.id}`));
  phone.setOnline(false);

  await form.typeAnswer("text", " Belt replaced ");
  await form.typeAnswer("number", "-13.5");
  await form.pressInField("bool", "Yes");
  await form.pressInField("choice", "Worn");
  await form.addFile("photo", "Take photo", SAMPLES_BY_KIND.photo);
  await form.addFile("audio", "Record audio", SAMPLES_BY_KIND.audio);
  await form.addFile("video", "Choose video", SAMPLES_BY_KIND.video);
  await form.pressInField("nfc", "Scan tag");
  phone.adapters.nfc.presentTag(tag.uid);
  await phone.screen.findByText(/8 of 8 required/);
  await detail.closeScanSheet();
  await form.pressSubmit();
  await phone.screen.findByText("Mark as done");
  expect(await company.listDocuments("formResponses")).toEqual([]);
  phone.setOnline(true);

  const dispatcher = await openAnswers(company.dispatcher, task);
  for (const text of ["Belt replaced", "-13.5", "Yes", "Worn", "Roof hatch"]) {
    expect(dispatcher.answers.getByText(text)).toBeOnTheScreen();
  }
  await waitUntil(
    () => dispatcher.answers.queryAllByText(/^Uploaded/).length === 3,
  );
  const [{ values }] = await company.listDocuments("formResponses");
  const { stores } = await dispatcher.phone.waitForUserScope();
  for (const [kind, { content }] of Object.entries(SAMPLES_BY_KIND)) {
    const uri = await stores.attachments.getState().loadFile(values[kind][0]);
    const receivedBytes = await dispatcher.phone.adapters.files
      .readBlob(uri)
      .arrayBuffer();
    expect(Buffer.from(receivedBytes).equals(content)).toBe(true);
  }
});

test("the dispatcher sees a video as uploading, and plays it once it has arrived", async () => {
  const { company, task, phone, form } = await startTask(["video"]);
  const resumeUploads = phone.adapters.files.pauseUploads();
  await form.addFile("video", "Record video", SAMPLES_BY_KIND.video);
  await form.pressSubmit();

  const dispatcher = await openAnswers(company.dispatcher, task);
  await dispatcher.answers.findByText("Still uploading");
  fireEvent.press(dispatcher.answers.getByLabelText("Open video.mp4"));
  await dispatcher.phone.screen.findByText("Not here yet");
  resumeUploads();

  expect(
    await dispatcher.phone.screen.findByTestId("video-player"),
  ).toBeOnTheScreen();
});

test("the dispatcher sees at once that an upload was discarded", async () => {
  const { company, task, phone, form } = await startTask(["video"]);
  phone.adapters.files.pauseUploads();
  await form.addFile("video", "Record video", SAMPLES_BY_KIND.video);
  await form.pressSubmit();
  const { values } = await waitUntil(
    async () => (await company.listDocuments("formResponses"))[0],
  );
  const { sender } = await phone.waitForUserScope();
  const { answers } = await openAnswers(company.dispatcher, task);
  await answers.findByText("Still uploading");

  await sender.discardItem(values.video[0].id);

  expect(await answers.findByText(/^Not sent/)).toBeOnTheScreen();
});

test("the dispatcher sees an unfinished upload as not received after a day", async () => {
  const { company, task, phone, form } = await startTask(["video"]);
  phone.adapters.files.pauseUploads();
  await form.addFile("video", "Record video", SAMPLES_BY_KIND.video);
  await form.pressSubmit();

  const { answers } = await openAnswers(company.dispatcher, task, {
    now: Date.now() + 2 * DAY_MS,
  });

  expect(await answers.findByText(/^Not received/)).toBeOnTheScreen();
});

test("the dispatcher's first press downloads and plays a recording", async () => {
  const { company, task, form } = await startTask(["audio"]);
  await form.addFile("audio", "Choose file", SAMPLES_BY_KIND.audio);
  await form.pressSubmit();
  const { phone, answers } = await openAnswers(company.dispatcher, task);
  await answers.findByText(/^Uploaded/);

  fireEvent.press(answers.getByLabelText("Play voice.m4a"));

  await waitUntil(() => phone.adapters.audio.getPlayedUris().length > 0);
  expect(phone.adapters.audio.getPlayedUris()).toEqual([
    expect.stringMatching(/cache\/.*voice\.m4a$/),
  ]);
});

test("a draft can be reopened and submitted after its task was reassigned", async () => {
  const { company, task, detail, form } = await startTask(["text"]);
  await form.typeAnswer("text", "Belt replaced");
  await form.closeForm();
  await company.updateDocument(`tasks/${task.id}`, {
    assigneeId: company.colleague.id,
    previousAssigneeIds: [company.employee.id],
  });

  await detail.pressButton("Open your unsent form");
  await form.pressSubmit();

  const response = await waitUntil(
    async () => (await company.listDocuments("formResponses"))[0],
  );
  expect(response.values).toEqual({ text: "Belt replaced" });
});

test("a wrong tag in a form field is flagged", async () => {
  const { company, tag, phone, form } = await startTask(["nfc"], {
    hasTag: true,
  });
  const { view } = await phone.waitForUserScope();
  await waitUntil(() => view.getDocument(`nfcTags/${tag.id}`));
  await form.pressInField("nfc", "Scan tag");
  phone.adapters.nfc.presentTag("04FFEEDDCCBBAA");

  const flag = await waitUntil(
    async () => (await company.listDocuments("flags"))[0],
  );
  expect(flag.kind).toBe("wrongTag");
});

test("a waived scan makes a required NFC field optional", async () => {
  const { company, task, phone, form } = await startTask(["nfc"], {
    hasTag: true,
  });
  await company.updateDocument(`tasks/${task.id}`, {
    nfcWaivedBy: company.dispatcher.id,
  });
  await phone.screen.findByText("All optional");
  await form.pressSubmit();

  const response = await waitUntil(
    async () => (await company.listDocuments("formResponses"))[0],
  );
  expect(response.values).toEqual({ nfc: null });
});
