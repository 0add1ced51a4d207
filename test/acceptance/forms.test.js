import { fireEvent, waitFor } from "@testing-library/react-native";

import { buildTemplateField } from "../support/builders/taskBuilders";
import openApp from "../support/openApp";
import createFormFillPage from "../support/pages/createFormFillPage";
import renderApp from "../support/renderApp";
import { seedCompany } from "../support/seedCompany";
import waitUntil from "../support/waitUntil";

const GERMAN_DEVICE = {
  locale: { languageTag: "de-DE", uses24hourClock: true },
};

const buildField = (type, overrides) =>
  buildTemplateField({
    key: type,
    label: `Question ${type}`,
    type,
    ...overrides,
  });

/** Opens Form fill on an in-progress task whose template has `fields`. */
async function openForm(fields, deviceOptions) {
  const company = await seedCompany();
  const template = await company.addTemplate({ fields });
  const task = await company.addTask({
    formTemplateId: template.id,
    status: "in_progress",
  });
  const phone = await openApp(company.employee, deviceOptions);
  const page = createFormFillPage(phone);
  await page.openForm(task);
  await page.findField(fields[0].key);
  const waitForResponse = () =>
    waitUntil(() =>
      company.readDocument(`formResponses/${task.id}_${company.employee.id}`),
    );
  return { company, template, task, phone, page, waitForResponse };
}

test("restores three answers and the photo after the process dies behind the camera", async () => {
  const { phone, page } = await openForm(
    ["text", "number", "bool", "photo"].map((type) => buildField(type)),
  );
  await page.typeAnswer("text", "Belt replaced");
  await page.typeAnswer("number", "13.5");
  await page.pressInField("bool", "No");

  const processDeath = phone.adapters.media.queueProcessDeath({
    name: "nameplate.jpg",
  });
  await page.pressInField("photo", "Take photo");
  await processDeath;
  await phone.restart();
  renderApp(phone);

  expect(
    await phone.screen.findByLabelText("Open nameplate.jpg"),
  ).toBeOnTheScreen();
  expect(await page.findInput("text")).toHaveDisplayValue("Belt replaced");
  expect(await page.findInput("number")).toHaveDisplayValue("13.5");
  expect(phone.screen.getByRole("radio", { name: "No" })).toBeChecked();
});

test("stores 3.5 for '3,5' typed in a German locale before reopening", async () => {
  const { task, page, waitForResponse } = await openForm(
    [buildField("number")],
    GERMAN_DEVICE,
  );
  await page.typeAnswer("number", "3,5");
  await page.closeForm();
  await page.openForm(task);
  expect(await page.findInput("number")).toHaveDisplayValue("3,5");

  await page.pressSubmit();

  expect((await waitForResponse()).values).toEqual({ number: 3.5 });
});

test("keeps a draft's fields when the template changes", async () => {
  const { company, template, phone, page, waitForResponse } = await openForm([
    buildField("text"),
  ]);
  await page.typeAnswer("text", "No leaks");
  await company.updateDocument(`formTemplates/${template.id}`, {
    name: "Renamed",
    fields: [buildField("number")],
  });
  const { view } = await phone.waitForUserScope();
  await waitUntil(
    () => view.getDocument(`formTemplates/${template.id}`).name === "Renamed",
  );

  await page.pressSubmit();

  expect(await waitForResponse()).toMatchObject({
    fields: template.fields,
    values: { text: "No leaks" },
  });
});

test("empties the form when its draft is deleted", async () => {
  const { phone, page } = await openForm([buildField("text")]);
  await page.typeAnswer("text", "No leaks");
  fireEvent.press(await phone.screen.findByLabelText("Delete draft"));
  fireEvent.press(await phone.screen.findByTestId("confirm-dialog-confirm"));
  await phone.screen.findByText("Draft deleted");
  expect(await page.findInput("text")).toHaveDisplayValue("");
});

test("warns when the draft cannot be stored, and saves it on Retry", async () => {
  const { phone, page } = await openForm([buildField("text")]);
  phone.adapters.keyValueStorage.fillStorage();
  await page.typeAnswer("text", "No leaks");
  await phone.screen.findByText(/aren't saved on this phone/);

  phone.adapters.keyValueStorage.freeStorage();
  fireEvent.press(phone.screen.getByText("Retry"));

  expect(await phone.screen.findByText(/Draft saved/)).toBeOnTheScreen();
});

test("says why a video over the limit was refused", async () => {
  const { phone, page } = await openForm([buildField("video")]);
  phone.adapters.media.queueFile({ sizeBytes: 200 * 1024 * 1024 + 1 });
  await page.pressInField("video", "Choose video");
  expect(
    await phone.screen.findByText(
      "This video is over 200 MB. Record a shorter one.",
    ),
  ).toBeOnTheScreen();
});

test("offers the phone's settings when the microphone is denied", async () => {
  const { phone, page } = await openForm([buildField("audio")]);
  phone.adapters.permissions.setStatus("microphone", "denied", {
    canAskAgain: false,
  });
  await page.pressInField("audio", "Record audio");
  fireEvent.press(await phone.screen.findByText("Open settings"));
  await waitFor(() =>
    expect(phone.adapters.links.getOpenedSettings()).toEqual(["app"]),
  );
});

test("keeps a recording when the app goes to the background", async () => {
  const { phone, page } = await openForm([buildField("audio")]);
  await page.pressInField("audio", "Record audio");
  await phone.screen.findByText("Recording");
  phone.adapters.appState.setActive(false);
  expect(await phone.screen.findByLabelText(/^Play /)).toBeOnTheScreen();
});

test("a keystroke in a 50-field form renders no other field", async () => {
  const fields = Array.from({ length: 50 }, (_, index) =>
    buildField("text", { key: `text${index}` }),
  );
  const { page } = await openForm(fields);
  await page.typeAnswer("text0", "a");
  await (await page.findField("text0")).findByDisplayValue("a");
  const { onChangeText } = (await page.findInput("text49")).props;

  await page.typeAnswer("text0", "ab");
  await (await page.findField("text0")).findByDisplayValue("ab");

  // Each render of a field creates a new handler.
  expect((await page.findInput("text49")).props.onChangeText).toBe(
    onChangeText,
  );
});
