import { createStore } from "zustand/vanilla";

import { DAY_MS } from "~/lib/time";
import { SECTIONS } from "~/storage/storageKeys";

const DISMISSED_RETENTION_MS = DAY_MS;

function isNotice(notice) {
  return typeof notice.id === "string" && typeof notice.type === "string";
}

/**
 * Messages that the user must see once, even after a restart. A dismissed notice
 * is remembered for a day, so adding its id again shows nothing.
 */
export default function createNotices({ storage, clock }) {
  const state = createStore(() => ({}));

  async function saveNotice(notice) {
    state.setState({ [notice.id]: notice });
    // The notice is on screen either way; full storage must not block the queue.
    await storage
      .writeValue(SECTIONS.notices, notice.id, notice)
      .catch(() => {});
  }

  return {
    state,

    async loadNotices() {
      const notices = [
        ...(await storage.readSection(SECTIONS.notices, isNotice)).values(),
      ];
      const isExpired = ({ dismissedAt }) =>
        dismissedAt && clock.getNow() - dismissedAt > DISMISSED_RETENTION_MS;
      state.setState(
        Object.fromEntries(
          notices
            .filter((notice) => !isExpired(notice))
            .map((notice) => [notice.id, notice]),
        ),
      );
      await storage.removeValues(
        SECTIONS.notices,
        notices.filter(isExpired).map(({ id }) => id),
      );
    },

    /** `type` selects the sentence, and `values` are its parameters. */
    async addNotice({ id, type, values = {} }) {
      if (!state.getState()[id]) {
        await saveNotice({ id, type, values, dismissedAt: null });
      }
    },

    dismissNotice: (id) =>
      saveNotice({ ...state.getState()[id], dismissedAt: clock.getNow() }),
  };
}
