import assertAttachmentCount from "@crewline/functions/domain/attachments/assertAttachmentCount";
import { getThreadId } from "@crewline/functions/domain/chat/threads";

import createSerialRunner from "~/lib/async/createSerialRunner";
import createId from "~/lib/createId";
import createScopedLogger from "~/lib/createScopedLogger";
import { SECTIONS } from "~/storage/storageKeys";

const logger = createScopedLogger("chat");

/**
 * `files` are staged by the attachments store, and uploaded only once the message is sent.
 * The first change adds `messageId`, so every attempt to send a draft names the same message.
 */
export const EMPTY_DRAFT = { text: "", isUrgent: false, files: [] };

const isDraft = ({ text, files }) =>
  typeof text === "string" && Array.isArray(files);

export default function createDraftActions(
  { queue, storage, stores },
  { set, get },
) {
  const runWriteSerially = createSerialRunner();
  // Overlapping pickers must not both take the last attachment slot.
  const runStagingSerially = createSerialRunner();

  const getDraft = (address) =>
    get().draftsByThreadId[getThreadId(address)] ?? EMPTY_DRAFT;

  function setDraft(address, draft) {
    set({
      draftsByThreadId: {
        ...get().draftsByThreadId,
        [getThreadId(address)]: draft,
      },
    });
  }

  /** With full storage the draft stays in memory, and Send reports the failure. */
  function saveDraft(address) {
    return runWriteSerially(() => {
      const draft = getDraft(address);
      const threadId = getThreadId(address);
      return draft.text || draft.files.length > 0
        ? storage.writeValue(SECTIONS.chatDrafts, threadId, draft)
        : storage.removeValue(SECTIONS.chatDrafts, threadId);
    }).catch((error) => logger.logWarning(error.message));
  }

  function updateDraft(address, changes) {
    setDraft(address, {
      messageId: createId(),
      ...getDraft(address),
      ...changes,
    });
    return saveDraft(address);
  }

  return {
    updateDraft,
    saveDraft,

    async loadState() {
      const drafts = await storage.readSection(SECTIONS.chatDrafts, isDraft);
      set({ draftsByThreadId: Object.fromEntries(drafts) });
    },

    attachFile: ({ address }, file) =>
      runStagingSerially(async () => {
        assertAttachmentCount(getDraft(address).files.length + 1);
        const stagedFile = await stores.attachments.getState().stageFile(file);
        await updateDraft(address, {
          files: [...getDraft(address).files, stagedFile],
        });
      }),

    async detachFile(address, stagedFile) {
      await updateDraft(address, {
        files: getDraft(address).files.filter(({ id }) => id !== stagedFile.id),
      });
      const { discardStagedFile, removeAttachment } =
        stores.attachments.getState();
      // A Send that failed midway has queued the upload.
      if (queue.getItem(stagedFile.id)) {
        await removeAttachment(stagedFile);
      } else {
        discardStagedFile(stagedFile);
      }
    },

    /** Empties the composer at once, so a second press sends nothing. The stored draft stays until `saveDraft`. */
    takeDraft(address) {
      const draft = getDraft(address);
      setDraft(address, EMPTY_DRAFT);
      return draft;
    },

    /** Undoes `takeDraft`, and keeps what was typed since. */
    restoreDraft(address, draft) {
      const { text, files } = getDraft(address);
      setDraft(address, {
        ...draft,
        text: draft.text + text,
        files: [...draft.files, ...files],
      });
    },
  };
}
