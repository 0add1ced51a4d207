import { getCompanyQuery, getUserQuery } from "~/network/queries/users";

function isAnswered(queryStatus) {
  return queryStatus === "confirmed" || queryStatus === "denied";
}

/**
 * Calls `listener` with `{ access, user, company }` whenever access or role
 * changes. `access` is `granted`, `refused` or `unknown`; only the server's
 * answer refuses, so an offline start never does.
 */
export default function watchMembership(
  userId,
  { view, liveQueries },
  listener,
) {
  const unsubscribers = [liveQueries.watchQuery(getUserQuery(userId))];
  let watchedCompanyId = null;
  let lastSummary = null;

  function getMembership() {
    const user = view.getDocument(`users/${userId}`);
    if (!user?.active || !user.companyId) {
      return {
        access: isAnswered(liveQueries.getStatus(getUserQuery(userId)))
          ? "refused"
          : "unknown",
      };
    }
    const companyQuery = getCompanyQuery(user.companyId);
    if (watchedCompanyId !== user.companyId) {
      watchedCompanyId = user.companyId;
      unsubscribers.push(liveQueries.watchQuery(companyQuery));
    }
    const company = view.getDocument(`companies/${user.companyId}`);
    if (!company?.active) {
      return {
        access: isAnswered(liveQueries.getStatus(companyQuery))
          ? "refused"
          : "unknown",
      };
    }
    return { access: "granted", user, company };
  }

  function emitIfChanged() {
    const membership = getMembership();
    const summary = `${membership.access}/${membership.user?.role}`;
    if (summary !== lastSummary) {
      lastSummary = summary;
      listener(membership);
    }
  }

  unsubscribers.push(
    view.subscribe(emitIfChanged),
    liveQueries.statuses.subscribe(emitIfChanged),
  );
  emitIfChanged();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
