import { isAssignable } from "@crewline/functions/domain/tasks/assignees";

import { matchesSearch, normalizeText } from "~/lib/format";

/**
 * Looks `text` (an e-mail address or a name) up among assignable `users`. Returns
 * `{ user, candidates }`: `user` is set only when exactly one has that address
 * or that whole name, in any case, accents and word order.
 */
export default function findAssignee(text, users) {
  const email = /[^\s<:]+@[^\s>]+/.exec(text)?.[0].toLowerCase();
  const name = text.replace(/[,.]/g, " ");

  const candidates = users
    .filter(isAssignable)
    .filter((user) =>
      email ? user.email === email : matchesSearch(user.name, name),
    );
  const exactMatches = candidates.filter(
    (user) => email || getNameKey(user.name) === getNameKey(text),
  );
  return {
    user: exactMatches.length === 1 ? exactMatches[0] : null,
    candidates,
  };
}

function getNameKey(name) {
  return normalizeText(name)
    .split(/[\s,.]+/)
    .filter(Boolean)
    .sort()
    .join(" ");
}
