import assertAttachmentCount from "@crewline/functions/domain/attachments/assertAttachmentCount";
import DomainError from "@crewline/functions/domain/DomainError";
import {
  getFormResponseId,
  listFormAttachments,
} from "@crewline/functions/domain/forms/answers";
import { isMediaField } from "@crewline/functions/domain/forms/fieldTypes";
import validateFormValues from "@crewline/functions/domain/forms/validateFormValues";
import { createStore } from "zustand/vanilla";

import createSerialRunner from "~/lib/async/createSerialRunner";
import createId from "~/lib/createId";
import { DAY_MS } from "~/lib/time";
import { getRecentFormResponsesQuery } from "~/network/queries/forms";
import { findStagedUri } from "~/sync/uploads/attachmentFiles";

import buildSubmission from "./buildSubmission";
import createDraftStorage from "./createDraftStorage";

const OFFLINE_RESPONSE_AGE_MS = 14 * DAY_MS;

const listDraftAttachments = (draft) =>
  draft ? listFormAttachments(draft.fields, draft.values) : [];

function getMediaAnswers({ fields }, draft) {
  return Object.fromEntries(
    fields
      .filter(isMediaField)
      .map(({ key }) => [
        key,
        draft?.values[key]?.length ? draft.values[key] : null,
      ]),
  );
}

/**
 * Form drafts, which stay on the phone until they are submitted. A `form` is
 * `{ taskId, taskTitle, templateId, templateName, fields }`, and its draft adds
 * `values`. A draft holds a number as the text that was typed.
 */
export default function createFormsStore(scope) {
  const { adapters, queue, storage, stores, view, getUser } = scope;
  // Overlapping pickers must not both take the last attachment slot.
  const runSerially = createSerialRunner();
  const getAttachmentActions = () => stores.attachments.getState();

  return createStore((set, get) => {
    const getDraft = (taskId) => get().draftsByTaskId[taskId];
    const draftStorage = createDraftStorage({
      storage,
      getDraft,
      onResult: (taskId, hasFailed) =>
        set({
          saveFailuresByTaskId: {
            ...get().saveFailuresByTaskId,
            [taskId]: hasFailed,
          },
        }),
    });

    function setDraft(taskId, draft) {
      set({ draftsByTaskId: { ...get().draftsByTaskId, [taskId]: draft } });
      return draftStorage.saveDraft(taskId);
    }

    function setAnswer(form, key, value) {
      const draft = getDraft(form.taskId) ?? { ...form, values: {} };
      return setDraft(form.taskId, {
        ...draft,
        values: { ...draft.values, [key]: value },
      });
    }

    function dropAttachment(taskId, { id }) {
      const draft = getDraft(taskId);
      const field = draft?.fields.find((candidate) =>
        listFormAttachments([candidate], draft.values).some(
          (file) => file.id === id,
        ),
      );
      if (!field) return undefined;
      return setAnswer(
        draft,
        field.key,
        draft.values[field.key].filter((file) => file.id !== id),
      );
    }

    /** An upload discarded on the Sync screen leaves the queue while its file is still staged. */
    function dropDiscardedAttachments() {
      for (const [taskId, draft] of Object.entries(get().draftsByTaskId)) {
        listDraftAttachments(draft)
          .filter(
            (attachment) =>
              !queue.getItem(attachment.id) &&
              findStagedUri(adapters.files, attachment),
          )
          .forEach((attachment) => dropAttachment(taskId, attachment));
      }
    }

    return {
      draftsByTaskId: {},
      saveFailuresByTaskId: {},
      setAnswer,
      saveDraft: draftStorage.saveDraft,

      async loadState() {
        set({ draftsByTaskId: await draftStorage.readDrafts() });
        scope.addCleanup(
          queue.state.subscribe(
            ({ itemCount }, previous) =>
              itemCount < previous.itemCount && dropDiscardedAttachments(),
          ),
        );
      },

      /** Done needs the submitted response, also offline. */
      startSubscriptions() {
        const { companyId, id, role } = getUser();
        if (role !== "employee") return;
        const sinceMs = adapters.clock.getNow() - OFFLINE_RESPONSE_AGE_MS;
        scope.addCleanup(
          scope.liveQueries.watchQuery(
            getRecentFormResponsesQuery(companyId, id, sinceMs),
          ),
        );
      },

      /** Stages a picked or recorded file, queues its upload, and adds it to the answer `key`. */
      attachFile: ({ form, key }, file) =>
        runSerially(async () => {
          const { taskId } = form;
          const { stageFile, queueUpload, discardStagedFile } =
            getAttachmentActions();
          assertAttachmentCount(
            listDraftAttachments(getDraft(taskId)).length + 1,
          );
          const stagedFile = await stageFile(file);
          const attachment = await queueUpload(
            { type: "form", taskId },
            stagedFile,
          ).catch((error) => {
            discardStagedFile(stagedFile);
            throw error;
          });
          await setAnswer(form, key, [
            ...(getDraft(taskId)?.values[key] ?? []),
            attachment,
          ]);
        }),

      async detachFile(taskId, attachment) {
        await dropAttachment(taskId, attachment);
        await getAttachmentActions().removeAttachment(attachment);
      },

      async deleteDraft(taskId) {
        const attachments = listDraftAttachments(getDraft(taskId));
        await setDraft(taskId, undefined);
        for (const attachment of attachments) {
          await getAttachmentActions().removeAttachment(attachment);
        }
      },

      /** Queues the response and its history entry. In `answers`, numbers are parsed. */
      submitForm: (form, answers) =>
        runSerially(async () => {
          const user = getUser();
          if (
            view.getDocument(
              `formResponses/${getFormResponseId(form.taskId, user.id)}`,
            )?.submitted
          )
            return;
          // A file that was still being staged when Submit was pressed is only in the draft.
          const values = {
            ...answers,
            ...getMediaAnswers(form, getDraft(form.taskId)),
          };
          const invalidKeys = Object.keys(
            validateFormValues(form.fields, values),
          );
          if (invalidKeys.length > 0) {
            throw new DomainError(
              "formIncomplete",
              `values of ${invalidKeys.join(", ")} are invalid`,
            );
          }
          const submission = buildSubmission({
            form,
            values,
            user,
            fix: stores.position.getState().getBestFix(),
            at: adapters.clock.getNow(),
          });
          await queue.enqueueWrite("submitForm", {
            ...submission,
            historyId: createId(),
          });
          await setDraft(form.taskId, undefined);
        }),
    };
  });
}
