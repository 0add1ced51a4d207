function findTaskId(page, title) {
  return page.evaluate(async (taskTitle) => {
    const { getUser, network } = globalThis.crewline.services.getUserScope();
    const { companyId, id } = getUser();
    const [task] = await network.fetchDocuments({
      collection: "tasks",
      where: [
        ["companyId", "==", companyId],
        ["assigneeId", "==", id],
        ["title", "==", taskTitle],
      ],
    });
    return task.id;
  }, title);
}

export default async function captureForms({ openPhone }) {
  const phone = await openPhone("employee");
  const { page, callAdapter, captureState } = phone;
  const pressButton = (name) =>
    page.getByRole("button", { name }).filter({ visible: true }).last().click();
  const scrollToField = (key) =>
    page
      .getByTestId(`form-field-${key}`)
      .evaluate((card) => card.scrollIntoView());
  const taskId = await findTaskId(page, "Inspect rooftop unit");

  await phone.navigate("FormFill", { taskId });
  await page.getByText("0 of 4 required").waitFor();
  await captureState("blank");

  await page.getByRole("textbox", { name: "Supply air" }).fill("13.5");
  await page.getByRole("radio", { name: "No" }).click();
  await page.evaluate(() => {
    globalThis.resumeUploads =
      globalThis.crewline.adapters.files.pauseUploads();
  });
  await pressButton("Record video");
  await page.getByText(/^Uploading/).waitFor();
  await pressButton("Submit");
  await page.getByText("Choose one to submit.").waitFor();
  await captureState("missing-answer");
  await page.evaluate(() => globalThis.resumeUploads());

  await page.getByRole("radio", { name: "Worn" }).click();
  await pressButton("Record audio");
  await page.getByText("0:02").last().waitFor();
  await captureState("recording");
  await pressButton("Stop and attach");
  await page
    .getByText(/^Uploaded/)
    .nth(1)
    .waitFor();

  await pressButton("Take photo");
  await page
    .getByText(/^Uploaded/)
    .nth(2)
    .waitFor();
  await callAdapter("files", "failNextUploads", 5);
  await pressButton("Take photo");
  await page.getByText("Upload failed").waitFor({ timeout: 90_000 });
  await callAdapter("media", "queueFile", { sizeBytes: 51 * 1024 * 1024 });
  await pressButton("Choose file");
  await scrollToField("voiceNote");
  await captureState("attachments");
  await pressButton(/^Retry the upload/);

  await page
    .getByTestId("form-field-photo")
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
  await page.getByText("Allow the camera").waitFor();
  await captureState("camera-denied");
  await pressButton("Cancel");

  await phone.setOnline(false);
  await pressButton("Scan tag");
  await callAdapter("nfc", "presentTag", "04FFEEDDCCBBAA");
  await page.getByText("Not this task's tag").waitFor();
  await page.getByTestId("nfc-close").click();
  await page
    .getByRole("textbox", { name: "Remarks" })
    .fill("The belt squeals at start-up. Replace it on the next visit.");
  await captureState("offline");
  await pressButton("Submit");
  await page.getByText("Form submitted").waitFor();
  await phone.navigate("FormFill", { taskId });
  await page.getByTestId("submitted-form").waitFor();
  await captureState("submitted");

  await phone.navigate("FormFill", { taskId: "missing" });
  await captureState("not-downloaded");
}
