import { fireEvent } from "@testing-library/react-native";

import { buildTemplateField } from "../support/builders/taskBuilders";
import openApp from "../support/openApp";
import createAdminPage from "../support/pages/createAdminPage";
import { seedCompany } from "../support/seedCompany";
import waitUntil from "../support/waitUntil";

let company;
let phone;
let admin;

beforeEach(async () => {
  company = await seedCompany();
  phone = await openApp(company.admin);
  admin = createAdminPage(phone);
});

/** Resolves to the first document of `collectionName` on the server that satisfies `isMatch`. */
function waitForDocument(collectionName, isMatch = () => true) {
  return waitUntil(async () =>
    (await company.listDocuments(collectionName)).find(isMatch),
  );
}

function waitForCompany(isMatch) {
  return waitUntil(async () => {
    const document = await company.readDocument(`companies/${company.id}`);
    return isMatch(document) && document;
  });
}

describe("statuses", () => {
  beforeEach(() => admin.openSection("statuses"));

  it("adds one with its kind", async () => {
    await admin.pressButton("add-status");
    await admin.fillField("status-name", "Coffee");
    await admin.pressButton("status-kind-break");
    await admin.pressButton("save-status");

    const { statusKinds } = await waitForCompany(({ statuses }) =>
      statuses.includes("Coffee"),
    );
    expect(statusKinds.Coffee).toBe("break");
  });

  it("removes one after a confirmation", async () => {
    await admin.pressLabel("Edit Lunch");
    await admin.pressButton("remove-status");
    await admin.confirmDialog();

    const saved = await waitForCompany(({ statuses }) => statuses.length < 4);
    expect(saved.statuses).toEqual(["On the way", "Working", "Off duty"]);
  });

  it("reorders them", async () => {
    await admin.pressLabel("Move Working up");

    const saved = await waitForCompany(
      ({ statuses }) => statuses[1] !== "Lunch",
    );
    expect(saved.statuses).toEqual([
      "On the way",
      "Working",
      "Lunch",
      "Off duty",
    ]);
  });
});

describe("company details", () => {
  beforeEach(() => admin.openSection("company"));

  it("asks before discarding an edit", async () => {
    await admin.fillField("company-name", "Southside Heating");
    await waitUntil(() =>
      phone.screen.queryByRole("button", { name: "Save", disabled: false }),
    );

    await admin.pressButton("go-back");

    expect(
      await phone.screen.findByText("Discard your changes?"),
    ).toBeOnTheScreen();
  });
});

describe("form templates", () => {
  async function openTemplate() {
    const template = await company.addTemplate({
      name: "Boiler service",
      fields: [
        buildTemplateField({ key: "notes", label: "Notes", type: "text" }),
        buildTemplateField({
          key: "pressure",
          label: "Pressure",
          type: "number",
        }),
      ],
    });
    await admin.openSection("templates");
    await admin.pressText("Boiler service");
    return template;
  }

  async function openNewTemplate() {
    await admin.openSection("templates");
    await phone.screen.findByText("No forms yet");
    await admin.pressButton("admin-templates-add");
    await admin.fillField("template-name", "Flue check");
  }

  it("keeps field keys through a rename and a move", async () => {
    await openTemplate();
    await admin.pressText("Pressure");
    await admin.fillField("field-label", "Bar");
    await admin.pressLabel("Move Bar up");
    await admin.submitForm();

    const saved = await waitForDocument(
      "formTemplates",
      ({ fields }) => fields[0].key !== "notes",
    );
    expect(saved.fields).toMatchObject([
      { key: "pressure", label: "Bar" },
      { key: "notes", label: "Notes" },
    ]);
  });

  it("refuses a choice with no options", async () => {
    await openNewTemplate();
    await admin.addField("choice", "Condition");

    await admin.submitForm();

    expect(
      await phone.screen.findByText("Add at least one option."),
    ).toBeOnTheScreen();
  });

  it("saves a duplicate beside the original", async () => {
    const template = await openTemplate();
    await admin.pressButton("duplicate-template");
    await phone.screen.findByDisplayValue("Boiler service (copy)");
    await admin.submitForm();

    const copy = await waitForDocument(
      "formTemplates",
      ({ id }) => id !== template.id,
    );
    expect(copy).toMatchObject({
      name: "Boiler service (copy)",
      fields: template.fields,
    });
  });

  it("archives one after a confirmation", async () => {
    const template = await openTemplate();
    await admin.pressButton("toggle-archived");
    await admin.confirmDialog();

    expect(
      await waitForDocument("formTemplates", ({ archived }) => archived),
    ).toEqual({ ...template, archived: true });
  });
});

describe("NFC tags", () => {
  async function openNewTag() {
    await company.addTag();
    await admin.openSection("tags");
    await phone.screen.findByText("Roof hatch");
    await admin.pressButton("admin-tags-add");
    await admin.fillField("tag-label", "Gate");
  }

  it("registers a typed ID with a position set on the map", async () => {
    await openNewTag();
    await admin.fillField("tag-uid", "a1 b2 c3 d4");
    await admin.pressButton("locate-tag");
    fireEvent(await phone.screen.findByTestId("tag-map"), "press", {
      lat: 42.4,
      lng: -71.1,
    });
    await admin.submitForm();

    expect(
      await waitForDocument("nfcTags", ({ label }) => label === "Gate"),
    ).toMatchObject({ uid: "A1B2C3D4", lat: 42.4, lng: -71.1 });
  });

  it("names the tag that already has the ID", async () => {
    await openNewTag();
    await admin.fillField("tag-uid", "04:a2:24:6b:5c:11:80");

    await admin.submitForm();

    expect(
      await phone.screen.findByText(/already registered as “Roof hatch”/),
    ).toBeOnTheScreen();
  });
});
