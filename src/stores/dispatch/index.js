import { canDispatch } from "@crewline/functions/domain/roles";
import { MAX_REVIEW_COUNT } from "@crewline/functions/domain/tasks/reviews";
import { createStore } from "zustand/vanilla";

import { toReview } from "~/lib/dispatch/attentionItems";
import splitIntoBatches from "~/lib/splitIntoBatches";
import {
  getFormTemplatesQuery,
  getNfcTagsQuery,
} from "~/network/queries/catalog";
import { getUnreviewedFlagsQuery } from "~/network/queries/flags";
import { getDayQueries } from "~/network/queries/tasks";
import { getCompanyUsersQuery } from "~/network/queries/users";

import createTaskActions from "./createTaskActions";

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
  const { adapters, queue, stores, getUser, addCleanup } = scope;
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
    ...createTaskActions(scope),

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
      for (const { flag } of items.filter((item) => item.flag)) {
        await get().reviewFlag(flag);
      }
      const allReviews = items.filter((item) => !item.flag).map(toReview);
      for (const reviews of splitIntoBatches(allReviews, MAX_REVIEW_COUNT)) {
        await queue.enqueueWrite("reviewAttentionItems", { reviews });
      }
    },
  }));
}
