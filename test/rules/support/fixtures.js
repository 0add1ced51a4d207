import buildHistoryEntry from "@crewline/functions/domain/tasks/buildHistoryEntry";
import { serverTimestamp } from "firebase/firestore";

import {
  buildCompany,
  buildUser,
} from "../../support/builders/companyBuilders";
import {
  buildFormResponse,
  buildTask,
} from "../../support/builders/taskBuilders";

export const COMPANY_ID = "north";
export const AT = 1_800_000_000_000;
export const POSITION = { lat: 42.3671, lng: -71.1058 };

/** Every kind of caller. Each name is also the user id, and `owner` owns the fixtures. */
export const CALLERS = [
  "signedOut",
  "noMembership",
  "deactivated",
  "suspended",
  "owner",
  "colleague",
  "dispatcher",
  "admin",
  "otherAdmin",
];

export const MEMBERSHIP_DOCUMENTS = {
  "companies/north": buildCompany(),
  "companies/south": buildCompany(),
  "companies/unpaid": buildCompany({ active: false }),
  "users/owner": buildUser({ companyId: COMPANY_ID }),
  "users/colleague": buildUser({ companyId: COMPANY_ID }),
  "users/dispatcher": buildUser({ companyId: COMPANY_ID, role: "dispatcher" }),
  "users/admin": buildUser({ companyId: COMPANY_ID, role: "admin" }),
  "users/deactivated": buildUser({
    companyId: COMPANY_ID,
    role: "admin",
    active: false,
  }),
  "users/suspended": buildUser({ companyId: "unpaid", role: "admin" }),
  "users/otherAdmin": buildUser({ companyId: "south", role: "admin" }),
};

function buildOwned(fields) {
  return {
    companyId: COMPANY_ID,
    userId: "owner",
    receivedAt: serverTimestamp(),
    ...fields,
  };
}

export function buildOwnTask(overrides) {
  return buildTask({
    companyId: COMPANY_ID,
    assigneeId: "owner",
    ...overrides,
  });
}

export function buildEntry(overrides) {
  return buildOwned({
    ...buildHistoryEntry({
      companyId: COMPANY_ID,
      taskId: "task",
      userId: "owner",
      userName: "Maya Reyes",
      event: "note",
      at: AT,
    }),
    ...overrides,
  });
}

export function buildResponse(overrides) {
  return buildOwned(buildFormResponse({ taskId: "task", ...overrides }));
}

export function buildStatusEntry(overrides) {
  return buildOwned({
    status: "Lunch",
    kind: "break",
    ...POSITION,
    accuracyM: 8,
    at: AT,
    ...overrides,
  });
}

export function buildMarkedPoint(overrides) {
  return buildOwned({
    ...POSITION,
    label: "Gate",
    note: "",
    createdAt: AT,
    deletedAt: null,
    revision: 1,
    ...overrides,
  });
}

export function buildTrack(overrides) {
  return buildOwned({
    startedAt: AT,
    endedAt: null,
    distanceM: 0,
    durationS: 0,
    stopCount: 0,
    state: "recording",
    revision: 1,
    ...overrides,
  });
}

export function buildPoints(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({
    at: AT + index,
    ...POSITION,
    accuracyM: 8,
    speedMps: null,
    isAfterGap: false,
  }));
}

export function buildChunk(overrides) {
  return buildOwned({
    trackId: "track",
    index: 0,
    points: buildPoints(2),
    ...overrides,
  });
}

export function buildStop(overrides) {
  return buildOwned({
    trackId: "track",
    index: 0,
    ...POSITION,
    from: AT,
    to: AT + 1,
    ...overrides,
  });
}

export function buildMessage(overrides) {
  return {
    companyId: COMPANY_ID,
    threadId: "owner",
    employeeId: "owner",
    taskId: null,
    senderId: "owner",
    senderName: "Maya Reyes",
    text: "On my way",
    urgent: false,
    attachments: [],
    sentAt: AT,
    receivedAt: serverTimestamp(),
    ...overrides,
  };
}

export function buildReceipt(overrides) {
  return buildOwned({ employeeId: "owner", readUpTo: AT, ...overrides });
}
