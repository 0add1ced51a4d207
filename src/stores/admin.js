import normalizePhone from "@crewline/functions/domain/accounts/normalizePhone";
import assertUniqueTagUid from "@crewline/functions/domain/company/assertUniqueTagUid";
import normalizeTemplate from "@crewline/functions/domain/company/normalizeTemplate";
import parseTagUid from "@crewline/functions/domain/company/parseTagUid";
import { toStatusFields } from "@crewline/functions/domain/company/statuses";
import { createStore } from "zustand/vanilla";

import createId from "~/lib/createId";
import pickChanges from "~/lib/pickChanges";
import { getNfcTagsQuery } from "~/network/queries/catalog";
import { SECTIONS } from "~/storage/storageKeys";

const CHECKLIST_KEY = "adminChecklistHidden";
// Covers a cold start and the SMTP exchange.
const CALL_OPTIONS = { timeoutMs: 60_000 };

export default function createAdminStore({
  getCompany,
  network,
  queue,
  storage,
  view,
}) {
  const callFunction = (name, input) =>
    network.callFunction(name, input, CALL_OPTIONS);
  const parsePhone = (text) => normalizePhone(text, getCompany().countryCode);
  const enqueueWrite = (type, payload) =>
    queue.enqueueWrite(type, { ...payload, companyId: getCompany().id });

  return createStore((set) => ({
    isChecklistHidden: false,

    async loadState() {
      set({
        isChecklistHidden: Boolean(
          await storage.readValue(SECTIONS.prompts, CHECKLIST_KEY),
        ),
      });
    },

    async hideChecklist() {
      await storage.writeValue(SECTIONS.prompts, CHECKLIST_KEY, true);
      set({ isChecklistHidden: true });
    },

    inviteUser: (invitation) =>
      callFunction("inviteUser", {
        ...invitation,
        phone: parsePhone(invitation.phone),
      }),
    resendInvitation: (userId) => callFunction("resendInvitation", { userId }),
    setUserRole: (userId, role) =>
      callFunction("setUserRole", { userId, role }),
    setUserActive: (userId, active) =>
      callFunction("setUserActive", { userId, active }),

    async updateUser(user, { name, phone }) {
      const changes = pickChanges(user, {
        name: name.trim(),
        phone: parsePhone(phone),
      });
      if (Object.keys(changes).length > 0) {
        await enqueueWrite("updateUser", {
          userId: user.id,
          userName: user.name,
          changes,
        });
      }
    },

    async updateCompany({ name, dispatchPhone }) {
      const changes = pickChanges(getCompany(), {
        name: name.trim(),
        dispatchPhone: parsePhone(dispatchPhone),
      });
      if (Object.keys(changes).length > 0) {
        await enqueueWrite("updateCompany", { changes, fields: changes });
      }
    },

    async saveStatuses(statuses) {
      const fields = toStatusFields(statuses, getCompany().statusKinds);
      await enqueueWrite("updateCompany", { changes: { statuses }, fields });
    },

    async saveTemplate({ id = createId(), archived = false, ...template }) {
      await enqueueWrite("saveFormTemplate", {
        templateId: id,
        ...normalizeTemplate(template),
        archived,
      });
    },

    async saveTag({ id = createId(), uid, label, lat, lng, archived = false }) {
      const tag = {
        tagId: id,
        uid: parseTagUid(uid),
        label: label.trim(),
        lat,
        lng,
        archived,
      };
      assertUniqueTagUid(
        view.selectDocuments(getNfcTagsQuery(getCompany().id)),
        tag,
      );
      await enqueueWrite("saveNfcTag", tag);
    },
  }));
}
