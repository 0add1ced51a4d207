import { PEOPLE } from "./people.mjs";
import { listStatusEntries } from "./statusEntries.mjs";
import { MINUTE_MS } from "./timeline.mjs";

const PASSWORD = "crewline-demo";

export function listLogins({ companyId, emailDomain, toId }) {
  return Object.entries(PEOPLE).map(([key, { role, name }]) => ({
    id: toId(key),
    companyId,
    role,
    name,
    email: `${key}@${emailDomain}`,
    password: PASSWORD,
  }));
}

export default function buildUsers(context) {
  return Object.entries(PEOPLE).map(([key, { name, role, phone }]) => ({
    path: `users/${context.toId(key)}`,
    data: {
      name,
      email: `${key}@${context.emailDomain}`,
      phone,
      role,
      active: true,
      invitationState: "accepted",
      ...buildPresence(context, key),
    },
  }));
}

function buildPresence(context, key) {
  const { seenMinutesAgo } = PEOPLE[key];
  const {
    status = null,
    at = null,
    lat = null,
    lng = null,
    accuracyM = null,
  } = listStatusEntries(context, key).at(-1) ?? {};
  const lastSeenAt =
    seenMinutesAgo === undefined
      ? at
      : context.timeline.nowMs - seenMinutesAgo * MINUTE_MS;
  return {
    currentStatus: status,
    statusAt: at,
    lastLat: lat,
    lastLng: lng,
    lastAccuracyM: accuracyM,
    lastPositionAt: lastSeenAt,
    lastSeenAt,
    isRecording: false,
  };
}
