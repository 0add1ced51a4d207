import { randomUUID } from "node:crypto";

import { buildTemplateField } from "../support/builders/taskBuilders";
import { callQueuedFunction } from "../support/callFunction";
import createLocalFunctions from "../support/createLocalFunctions";
import { seedCompany } from "../support/seedCompany";

let company;
beforeEach(async () => {
  company = await seedCompany();
});

describe("updateCompany", () => {
  const updateCompany = (changes) =>
    callQueuedFunction(company.admin, "updateCompany", { changes });
  const readCompany = () => company.readDocument(`companies/${company.id}`);

  it("stores the statuses in order with their kinds", async () => {
    await updateCompany({
      statuses: [
        { name: " Driving ", kind: "travel" },
        { name: "Mtg. on site", kind: "work" },
      ],
    });

    expect(await readCompany()).toMatchObject({
      statuses: ["Driving", "Mtg. on site"],
      statusKinds: { Driving: "travel", "Mtg. on site": "work" },
    });
  });

  it("keeps the kind of a removed status", async () => {
    await updateCompany({ statuses: [{ name: "Working", kind: "work" }] });

    expect((await readCompany()).statusKinds.Lunch).toBe("break");
  });

  it("stores dispatchPhone in international format", async () => {
    await updateCompany({ dispatchPhone: "617-555-0199" });

    expect((await readCompany()).dispatchPhone).toBe("+1 617 555 0199");
  });

  it.each([
    [
      "duplicateStatus",
      {
        statuses: [
          { name: "Lunch", kind: "break" },
          { name: "lunch ", kind: "work" },
        ],
      },
    ],
    ["invalidInput", { statuses: [] }],
    ["invalidInput", { statuses: [{ name: "__proto__", kind: "work" }] }],
    ["invalidInput", { seatLimit: 1000 }],
    ["invalidInput", { active: true }],
    ["invalidPhone", { dispatchPhone: "ask Dana" }],
  ])("answers %s for %j", async (reason, changes) => {
    await expect(updateCompany(changes)).rejects.toMatchObject({ reason });
  });
});

describe("saveFormTemplate", () => {
  const saveTemplate = (overrides) =>
    callQueuedFunction(company.admin, "saveFormTemplate", {
      templateId: randomUUID(),
      name: "Boiler service",
      fields: [buildTemplateField()],
      archived: false,
      ...overrides,
    });

  it("creates a template with trimmed text and no blank options", async () => {
    const field = { key: "state", type: "choice", required: true };

    await saveTemplate({
      name: " Boiler service ",
      fields: [{ ...field, label: " State ", options: [" Good", "", "Worn "] }],
    });

    expect(await company.listDocuments("formTemplates")).toMatchObject([
      {
        name: "Boiler service",
        fields: [{ ...field, label: "State", options: ["Good", "Worn"] }],
      },
    ]);
  });

  it("archives an existing template", async () => {
    const { id } = await company.addTemplate();

    await saveTemplate({ templateId: id, archived: true });

    expect(await company.listDocuments("formTemplates")).toMatchObject([
      { id, archived: true },
    ]);
  });

  it("refuses a choice with no options", async () => {
    await expect(
      saveTemplate({
        fields: [buildTemplateField({ type: "choice", options: [] })],
      }),
    ).rejects.toMatchObject({ reason: "noOptions" });
  });

  it("refuses 11 required attachments", async () => {
    const fields = Array.from({ length: 11 }, (_, index) =>
      buildTemplateField({
        key: `photo${index}`,
        type: "photo",
        required: true,
      }),
    );

    await expect(saveTemplate({ fields })).rejects.toMatchObject({
      reason: "tooManyRequiredAttachments",
    });
  });
});

describe("saveNfcTag", () => {
  const buildInput = (overrides) => ({
    operationId: randomUUID(),
    tagId: randomUUID(),
    uid: "04:a2:24:6b:5c:11:80",
    label: "Plant room",
    lat: null,
    lng: null,
    archived: false,
    ...overrides,
  });
  const saveTag = (overrides) =>
    callQueuedFunction(company.admin, "saveNfcTag", buildInput(overrides));

  it("stores the normalized UID", async () => {
    await saveTag({ lat: 42.36, lng: -71.1 });

    expect(await company.listDocuments("nfcTags")).toMatchObject([
      { uid: "04A2246B5C1180", label: "Plant room", lat: 42.36, lng: -71.1 },
    ]);
  });

  it("lets a tag keep its own UID", async () => {
    const { id } = await company.addTag();

    await saveTag({ tagId: id });

    expect(await company.listDocuments("nfcTags")).toMatchObject([
      { id, label: "Plant room" },
    ]);
  });

  it.each([
    ["duplicateTag", false],
    ["duplicateArchivedTag", true],
  ])(
    "answers %s for the UID of a tag with archived %s",
    async (reason, archived) => {
      await company.addTag({ archived });

      await expect(saveTag()).rejects.toMatchObject({
        details: { reason, values: { label: "Roof hatch" } },
      });
    },
  );

  it("accepts a UID that another company has", async () => {
    await (await seedCompany()).addTag();

    await expect(saveTag()).resolves.toEqual({ isRepeat: false });
  });

  it("gives a UID to one of two concurrent calls", async () => {
    const outcomes = await createLocalFunctions().callConcurrently([
      [company.admin, "saveNfcTag", buildInput()],
      [company.admin, "saveNfcTag", buildInput()],
    ]);

    expect(outcomes).toEqual(["duplicateTag", "success"]);
  });

  it.each([
    ["invalidUid", { uid: "roof hatch" }],
    ["randomUid", { uid: "08A1B2C3" }],
    ["invalidInput", { lat: 42.36 }],
  ])("answers %s for %j", async (reason, overrides) => {
    await expect(saveTag(overrides)).rejects.toMatchObject({ reason });
  });
});
