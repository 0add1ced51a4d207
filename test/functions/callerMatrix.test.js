import { randomUUID } from "node:crypto";

import { buildTemplateField } from "../support/builders/taskBuilders";
import createLocalFunctions from "../support/createLocalFunctions";
import { seedCompany } from "../support/seedCompany";

const { functionsByName, callLocalFunction: callFunction } =
  createLocalFunctions();

function callQueuedFunction(user, name, input) {
  return callFunction(user, name, { ...input, operationId: randomUUID() });
}

const CALLABLES_BY_ACCESS = {
  anyone: ["requestSignInCode", "verifySignInCode"],
  member: [
    "submitLateWork",
    "searchAddresses",
    "createUploadUrl",
    "confirmUpload",
    "cancelUpload",
    "createDownloadUrl",
    "removeAttachment",
    "registerPushToken",
    "unregisterPushToken",
  ],
  dispatcher: [
    "createTasks",
    "updateTask",
    "cancelTask",
    "deleteTask",
    "waiveScan",
    "reviewFlag",
    "reviewAttentionItems",
    "geocodeAddresses",
    "flagMessageUrgent",
  ],
  admin: [
    "inviteUser",
    "resendInvitation",
    "setUserRole",
    "setUserActive",
    "updateUser",
    "updateCompany",
    "saveFormTemplate",
    "saveNfcTag",
  ],
};

const NON_MEMBER_REFUSALS = {
  signedOut: "signedOut",
  noMembership: "accountNotEnabled",
  deactivatedAdmin: "accountNotEnabled",
  suspendedAdmin: "accountNotEnabled",
};
const REFUSALS_BY_ACCESS = {
  anyone: {},
  member: NON_MEMBER_REFUSALS,
  dispatcher: {
    ...NON_MEMBER_REFUSALS,
    owner: "notAllowed",
    colleague: "notAllowed",
  },
  admin: {
    ...NON_MEMBER_REFUSALS,
    owner: "notAllowed",
    colleague: "notAllowed",
    dispatcher: "notAllowed",
  },
};

let company;
let callers;

beforeAll(async () => {
  company = await seedCompany();
  callers = {
    signedOut: null,
    noMembership: { id: randomUUID() },
    deactivatedAdmin: await company.addUser({ role: "admin", active: false }),
    suspendedAdmin: (await seedCompany({ active: false })).admin,
    owner: company.employee,
    colleague: company.colleague,
    dispatcher: company.dispatcher,
    admin: company.admin,
    otherAdmin: (await seedCompany()).admin,
  };
});

it("lists every callable", () => {
  const callableNames = Object.entries(functionsByName)
    .filter(([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger)
    .map(([name]) => name);

  expect(Object.values(CALLABLES_BY_ACCESS).flat().sort()).toEqual(
    callableNames.sort(),
  );
});

// Authorization precedes validation, so for an empty input `invalidInput` means that the caller was admitted.
describe.each(Object.entries(CALLABLES_BY_ACCESS))(
  "access for %s",
  (access, names) => {
    it.each(names)("%s admits only those callers", async (name) => {
      const reasons = {};
      const expectedReasons = {};
      for (const [callerName, caller] of Object.entries(callers)) {
        reasons[callerName] = await callFunction(caller, name, {}).catch(
          (error) => error.details.reason,
        );
        expectedReasons[callerName] =
          REFUSALS_BY_ACCESS[access][callerName] ?? "invalidInput";
      }

      expect(reasons).toEqual(expectedReasons);
    });
  },
);

describe("valid input that names the owner's documents", () => {
  let ids;

  beforeAll(async () => {
    const { id: userId } = company.employee;
    const template = await company.addTemplate();
    const task = await company.addTask({ formTemplateId: template.id });
    const message = await company.addDocument(`threads/${userId}/messages`, {
      threadId: userId,
      employeeId: userId,
      taskId: null,
      senderId: userId,
      senderName: "Maya Reyes",
      text: "On my way",
      urgent: false,
      attachments: [],
      sentAt: Date.now(),
      receivedAt: new Date(),
    });
    const attachment = await company.addDocument("attachments", {
      employeeId: userId,
      uploaderId: userId,
      ownerType: "form",
      uploadState: "done",
    });
    ids = {
      userId,
      taskId: task.id,
      templateId: template.id,
      messageId: message.id,
      attachmentId: attachment.id,
      tagId: (await company.addTag()).id,
      flagId: (await company.addDocument("flags", { reviewedAt: null })).id,
    };
  });

  const buildTaskInput = ({ taskId }) => ({ taskId, updatedAt: Date.now() });
  const buildAttachmentInput = ({ attachmentId }) => ({ attachmentId });

  // Each row is the callable, how it is called, and its input.
  const OWNER_CALLS = [
    [
      "submitLateWork",
      callQueuedFunction,
      ({ taskId }) => ({ taskId, historyEntries: [] }),
    ],
    [
      "createUploadUrl",
      callFunction,
      ({ taskId }) => ({
        attachmentId: `${taskId}-photo`,
        owner: { type: "form", taskId },
        kind: "photo",
        fileName: "photo.jpg",
        contentType: "image/jpeg",
        sizeBytes: 1,
      }),
    ],
    ["confirmUpload", callFunction, buildAttachmentInput],
    ["createDownloadUrl", callFunction, buildAttachmentInput],
    ["removeAttachment", callFunction, buildAttachmentInput],
  ];
  const COMPANY_CALLS = [
    [
      "updateTask",
      callQueuedFunction,
      (ids) => ({ ...buildTaskInput(ids), changes: { title: "Changed" } }),
    ],
    ["cancelTask", callQueuedFunction, buildTaskInput],
    ["deleteTask", callQueuedFunction, buildTaskInput],
    ["waiveScan", callQueuedFunction, buildTaskInput],
    ["reviewFlag", callQueuedFunction, ({ flagId }) => ({ flagId })],
    [
      "reviewAttentionItems",
      callQueuedFunction,
      ({ taskId }) => ({
        reviews: [{ collection: "tasks", id: taskId, itemId: "late" }],
      }),
    ],
    [
      "flagMessageUrgent",
      callQueuedFunction,
      ({ userId, messageId }) => ({ threadId: userId, messageId }),
    ],
    ["resendInvitation", callFunction, ({ userId }) => ({ userId })],
    ["setUserRole", callFunction, ({ userId }) => ({ userId, role: "admin" })],
    [
      "setUserActive",
      callFunction,
      ({ userId }) => ({ userId, active: false }),
    ],
    [
      "updateUser",
      callQueuedFunction,
      ({ userId }) => ({ userId, changes: { name: "Changed" } }),
    ],
    [
      "saveFormTemplate",
      callQueuedFunction,
      ({ templateId }) => ({
        templateId,
        name: "Changed",
        fields: [buildTemplateField()],
        archived: true,
      }),
    ],
    [
      "saveNfcTag",
      callQueuedFunction,
      ({ tagId }) => ({
        tagId,
        uid: "A1B2C3D4",
        label: "Changed",
        lat: null,
        lng: null,
        archived: true,
      }),
    ],
  ];

  it.each(COMPANY_CALLS)(
    "%s answers notFound to another company's admin",
    async (name, sendCall, buildInput) => {
      await expect(
        sendCall(callers.otherAdmin, name, buildInput(ids)),
      ).rejects.toMatchObject({ details: { reason: "notFound" } });
    },
  );

  describe.each(["colleague", "otherAdmin"])("called by %s", (callerName) => {
    it.each(OWNER_CALLS)(
      "%s is refused",
      async (name, sendCall, buildInput) => {
        await expect(
          sendCall(callers[callerName], name, buildInput(ids)),
        ).rejects.toMatchObject({
          details: { reason: expect.stringMatching(/^(notFound|notAllowed)$/) },
        });
      },
    );
  });
});
