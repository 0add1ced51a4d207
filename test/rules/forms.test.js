import { buildEntry, buildOwnTask, buildResponse } from "./support/fixtures";
import setUpRules from "./support/setUpRules";
import {
  buildStatusWrites,
  ENTRY_PATH,
  RESPONSE_PATH,
  TASK_PATH,
} from "./support/taskWrites";

const rules = setUpRules("forms");

describe("form condition", () => {
  beforeEach(() =>
    rules.storeDocuments({
      [TASK_PATH]: buildOwnTask({
        status: "in_progress",
        formTemplateId: "template",
      }),
    }),
  );

  test.each([
    ["denied", "no response", {}],
    ["denied", "a draft", { [RESPONSE_PATH]: buildResponse() }],
    [
      "denied",
      "a previous assignee's response",
      {
        "formResponses/task_colleague": buildResponse({
          userId: "colleague",
          submitted: true,
        }),
      },
    ],
    [
      "allowed",
      "a submitted response",
      { [RESPONSE_PATH]: buildResponse({ submitted: true }) },
    ],
  ])("done is %s with %s", async (expectedOutcome, _title, documents) => {
    await rules.storeDocuments(documents);

    expect(
      await rules.commit("owner", buildStatusWrites("in_progress", "done")),
    ).toBe(expectedOutcome);
  });

  test("allows a submission with its history entry", async () => {
    expect(
      await rules.commit("owner", [
        { type: "set", path: ENTRY_PATH, data: buildEntry({ event: "form" }) },
        {
          type: "merge",
          path: RESPONSE_PATH,
          data: buildResponse({ submitted: true }),
        },
      ]),
    ).toBe("allowed");
  });

  test("denies a change after submission", async () => {
    await rules.storeDocuments({
      [RESPONSE_PATH]: buildResponse({ submitted: true }),
    });

    expect(
      await rules.set("owner", RESPONSE_PATH, buildResponse({ revision: 2 })),
    ).toBe("denied");
  });

  test("denies an older revision", async () => {
    await rules.storeDocuments({
      [RESPONSE_PATH]: buildResponse({ revision: 3 }),
    });

    expect(
      await rules.set("owner", RESPONSE_PATH, buildResponse({ revision: 2 })),
    ).toBe("denied");
  });

  test("denies a response under a colleague's id", async () => {
    expect(
      await rules.set("owner", "formResponses/task_colleague", buildResponse()),
    ).toBe("denied");
  });

  test.each([
    { values: "none" },
    { fields: {} },
    { submitted: true, submittedAt: null },
    { revision: 1.5 },
  ])("denies a response with %j", async (overrides) => {
    expect(
      await rules.set("owner", RESPONSE_PATH, buildResponse(overrides)),
    ).toBe("denied");
  });
});
