import { canDispatch } from "@crewline/functions/domain/roles";
import { createStore } from "zustand/vanilla";

import { DAY_MS } from "~/lib/time";
import {
  getFormTemplatesQuery,
  getNfcTagsQuery,
} from "~/network/queries/catalog";
import { getUnreviewedFlagsQuery } from "~/network/queries/flags";
import { getDayQueries } from "~/network/queries/tasks";
import { getCompanyUsersQuery } from "~/network/queries/users";
import { SECTIONS } from "~/storage/storageKeys";

import createTaskActions from "./createTaskActions";

const REVIEWS_KEY = "reviewedAttentionItems";
const REVIEW_RETENTION_MS = 30 * DAY_MS;

function isSameMember(left, right) {
  return (
    left.id === right.id &&
    left.name === right.name &&
    left.email === right.email &&
    left.role === right.role &&
    left.active === right.active
  );
}

/** Returns `members` itself unless someone joined, left or changed name, e-mail, role or access. */
function updateMembers(members, users) {
  const isUnchanged =
    members.length === users.length &&
    users.every((user, index) => isSameMember(user, members[index]));
  return isUnchanged
    ? members
    : users.map(({ id, name, email, role, active }) => ({
        id,
        name,
        email,
        role,
        active,
      }));
}

export default function createDispatchStore(scope) {
  const { adapters, queue, storage, stores, getUser, addCleanup } = scope;
  const { watchQuery } = scope.liveQueries;

  function watchTodaysTasks(companyId) {
    const watchDay = (day) => getDayQueries({ companyId }, day).map(watchQuery);
    let unwatchers = watchDay(stores.tasks.getState().todayKey);
    const unwatchDay = () => unwatchers.forEach((unwatch) => unwatch());
    addCleanup(unwatchDay);
    addCleanup(
      stores.tasks.subscribe(({ todayKey }, previous) => {
        if (todayKey !== previous.todayKey) {
          unwatchDay();
          unwatchers = watchDay(todayKey);
        }
      }),
    );
  }

  return createStore((set, get) => ({
    users: [],
    // `users` without their status and position, so lists built on it ignore those updates.
    members: [],
    // Late tasks and missing positions have no document to mark, so their reviews stay on this phone.
    reviewedAtById: {},
    ...createTaskActions(scope),

    async loadState() {
      const reviews = await storage.readValue(SECTIONS.prompts, REVIEWS_KEY);
      const oldestMs = adapters.clock.getNow() - REVIEW_RETENTION_MS;
      set({
        reviewedAtById: Object.fromEntries(
          Object.entries(reviews ?? {}).filter(([, at]) => at > oldestMs),
        ),
      });
    },

    startSubscriptions() {
      if (!canDispatch(getUser())) {
        return;
      }
      const { companyId } = getUser();
      addCleanup(
        scope.subscribeToDocuments(getCompanyUsersQuery(companyId), (users) =>
          set({ users, members: updateMembers(get().members, users) }),
        ),
      );
      addCleanup(watchQuery(getFormTemplatesQuery(companyId)));
      addCleanup(watchQuery(getNfcTagsQuery(companyId)));
      addCleanup(watchQuery(getUnreviewedFlagsQuery(companyId)));
      watchTodaysTasks(companyId);
    },

    async reviewFlag(flag) {
      await queue.enqueueWrite("reviewFlag", {
        flagId: flag.id,
        taskTitle: flag.taskTitle,
        reviewedBy: getUser().id,
        reviewedAt: adapters.clock.getNow(),
      });
    },

    async reviewAttentionItems(items) {
      const reviewedAtById = { ...get().reviewedAtById };
      for (const { id, flag } of items) {
        if (flag) {
          await get().reviewFlag(flag);
        } else {
          reviewedAtById[id] = adapters.clock.getNow();
        }
      }
      await storage.writeValue(SECTIONS.prompts, REVIEWS_KEY, reviewedAtById);
      set({ reviewedAtById });
    },
  }));
}
