import captureLoadStates from "../captureLoadStates.mjs";
import {
  findTaskId,
  getDatabase,
  LONG_TITLE,
  updateDocument,
} from "../editDocuments.mjs";

const LONG_OPTIONS = [
  "Running, but with a rattle or a vibration that the tenants have noticed",
  "Switched off at the isolator and tagged out by the building's engineer",
];

async function captureAnswers(phone) {
  const { page, captureState, findByText, pressButton } = phone;
  await findByText("0 of 4 required").waitFor();
  await captureState("blank");

  await page.getByRole("textbox", { name: "Supply air" }).fill("13.5");
  await page.getByRole("radio", { name: "No" }).click();
  await page.evaluate(() => {
    globalThis.resumeUploads =
      globalThis.crewline.adapters.files.pauseUploads();
  });
  await pressButton("Record video");
  await findByText(/^Uploading/).waitFor();
  await pressButton("Submit");
  await findByText("Choose one to submit.").waitFor();
  await captureState("missing-answer");
  await page.evaluate(() => globalThis.resumeUploads());
  await page.getByRole("radio", { name: "Worn" }).click();

  await pressButton("Delete draft");
  await captureState("delete-draft");
  await pressButton("Cancel");
}

async function captureAttachments(phone) {
  const { page, callAdapter, captureState, findById, findByText, pressButton } =
    phone;
  const waitForUpload = (key) =>
    findById(`form-field-${key}`)
      .getByText(/^Uploaded/)
      .waitFor();

  await pressButton("Record audio");
  await findByText(/^0:0[2-9]$|^0:[1-5]\d$/).waitFor();
  await captureState("recording");
  await pressButton("Stop and attach");
  await waitForUpload("voiceNote");

  await pressButton("Take photo");
  await waitForUpload("photo");
  await callAdapter("files", "failNextUploads", 5);
  await pressButton("Take photo");
  await findByText("Upload failed").waitFor();
  await callAdapter("media", "queueFile", { sizeBytes: 51 * 1024 * 1024 });
  await pressButton("Choose file");
  await captureState("attachments", { topTestID: "form-field-voiceNote" });
  await captureState("upload-failed", { topTestID: "form-field-photo" });
  await pressButton(/^Retry the upload/);

  await findById("form-field-photo")
    .getByRole("button", { name: /^Open/ })
    .first()
    .click();
  await page.getByText("1 of 2").waitFor();
  await captureState("viewer");
  await pressButton("Close");

  await callAdapter("permissions", "setStatus", "camera", "denied", {
    canAskAgain: false,
  });
  await pressButton("Take photo");
  await findByText("Allow the camera").waitFor();
  await captureState("camera-denied");
  await pressButton("Cancel");
}

async function captureVideo({ captureState, findById, page, pressButton }) {
  await findById("form-field-video")
    .getByRole("button", { name: /^Open/ })
    .click();
  await page.waitForFunction(
    () => document.querySelector("video")?.currentTime > 0,
  );
  await captureState("video");
  await pressButton("Close");
}

async function captureSubmission(phone, taskId) {
  const { page, callAdapter, captureState, findByText, pressButton } = phone;
  await phone.setOnline(false);
  await pressButton("Scan tag");
  await callAdapter("nfc", "presentTag", "04FFEEDDCCBBAA");
  await findByText("Not this task's tag").waitFor();
  await phone.pressControl("nfc-close");
  await callAdapter("keyValueStorage", "fillStorage");
  const remarks = page.getByRole("textbox", { name: "Remarks" });
  await remarks.fill("The belt squeals at start-up.");
  await findByText(/^Your latest answers aren't saved/).waitFor();
  await captureState("draft-not-saved");
  await callAdapter("keyValueStorage", "freeStorage");
  await remarks.fill(
    "The belt squeals at start-up. Replace it on the next visit.",
  );
  await findByText(/Draft saved/).waitFor();
  await captureState("offline", { topTestID: "form-field-unitTag" });

  await pressButton("Submit");
  await page.getByTestId("form-fill").waitFor({ state: "detached" });
  await phone.navigate("FormFill", { taskId });
  await phone.findById("submitted-form").waitFor();
  await captureState("submitted");
  await phone.setOnline(true);
}

async function captureLongLabels(phone, taskId) {
  const task = await getDatabase().doc(`tasks/${taskId}`).get();
  await updateDocument(`formTemplates/${task.get("formTemplateId")}`, {
    name: LONG_TITLE,
    fields: ["choice", "number", "bool", "photo"].map((type) => ({
      key: type,
      type,
      label: LONG_TITLE,
      required: true,
      options: type === "choice" ? LONG_OPTIONS : [],
    })),
  });
  await phone.resetToRoute("FormFill", { taskId });
  await phone.findByText(LONG_OPTIONS[0]).waitFor();
  await phone.captureState("long-labels");
  await phone.resetToRoute("Tasks");
}

async function captureUnavailableForm(phone, taskId) {
  await updateDocument(`tasks/${taskId}`, { status: "cancelled" });
  await phone.resetToRoute("FormFill", { taskId });
  await phone.findByText(/^The task is closed/).waitFor();
  await phone.captureState("task-closed");
}

export default async function captureForms({ openPhone }) {
  const phone = await openPhone("employee", { areQueriesStalled: true });
  const taskId = await findTaskId(phone.login, "Inspect rooftop unit");
  await captureLoadStates(phone, { form: ["FormFill", { taskId }] });

  await captureAnswers(phone);
  await captureVideo(phone);
  await captureAttachments(phone);
  await captureSubmission(phone, taskId);

  const otherTaskId = await findTaskId(phone.login, "Recalibrate thermostats");
  await captureLongLabels(phone, otherTaskId);
  await captureUnavailableForm(phone, otherTaskId);
}
