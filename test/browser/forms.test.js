import { join } from "node:path";

import { buildTemplateField } from "../support/builders/taskBuilders";
import { seedCompany } from "../support/seedCompany";
import waitUntil from "../support/waitUntil";
import setUpBrowser from "./support/setUpBrowser";

const openPhone = setUpBrowser();

async function openForm(fields) {
  const company = await seedCompany();
  const template = await company.addTemplate({ fields });
  const task = await company.addTask({
    formTemplateId: template.id,
    status: "in_progress",
  });
  const phone = await openPhone({ user: company.employee });
  await phone.navigate("FormFill", { taskId: task.id });
  return { company, task, page: phone.page };
}

async function chooseSample(page, buttonName, fileName) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (
    await fileChooser
  ).setFiles(join(__dirname, "../support/media", fileName));
  await page.getByRole("button", { name: `Remove ${fileName}` }).waitFor();
}

test("Submit scrolls a 50-field form to its first error", async () => {
  const { page } = await openForm(
    Array.from({ length: 50 }, (_, index) =>
      buildTemplateField({ key: `text${index}`, required: index >= 30 }),
    ),
  );
  await page.getByRole("button", { name: "Submit" }).click();

  const top = await waitUntil(async () => {
    const { y } = await page.getByTestId("form-field-text30").boundingBox();
    return y < 200 && y;
  });
  expect(top).toBeGreaterThan(90);
});

test("a video chosen by the employee plays for the dispatcher", async () => {
  const { company, task, page } = await openForm([
    buildTemplateField({ key: "video", type: "video" }),
  ]);
  await chooseSample(page, "Choose video", "video.mp4");
  await page.getByRole("button", { name: "Submit" }).click();

  const dispatcher = await openPhone({ user: company.dispatcher });
  await dispatcher.navigate("TaskDetail", { taskId: task.id });
  await dispatcher.page.getByRole("button", { name: "Open video.mp4" }).click();

  const video = dispatcher.page.locator("video");
  await waitUntil(() => video.evaluate(({ currentTime }) => currentTime > 0));
  expect(await video.evaluate(({ videoWidth }) => videoWidth)).toBe(160);
});
