import { serverTimestamp } from "firebase/firestore";

import {
  buildCompany,
  buildUser,
} from "../../support/builders/companyBuilders";
import { buildTag, buildTemplate } from "../../support/builders/taskBuilders";
import * as fixtures from "./fixtures";

const companyId = fixtures.COMPANY_ID;

const NOBODY = [];
const OWNER = ["owner"];
const DISPATCHERS = ["dispatcher", "admin"];
const OWNER_AND_DISPATCHERS = ["owner", ...DISPATCHERS];
const MEMBERS = ["owner", "colleague", ...DISPATCHERS];

/**
 * One row per collection: a valid document of `owner`, and who is allowed each
 * operation on it. `ownerField` is the filter of an employee's query, and
 * `changes` is an update that its writer may make.
 */
const ROWS = [
  {
    path: `companies/${companyId}`,
    data: buildCompany(),
    changes: { seatLimit: 500 },
    get: MEMBERS,
  },
  {
    path: "users/owner",
    data: buildUser({ companyId }),
    changes: { isRecording: true },
    get: OWNER_AND_DISPATCHERS,
    list: DISPATCHERS,
    update: OWNER,
  },
  {
    path: "tasks/task",
    data: fixtures.buildOwnTask(),
    ownerField: "assigneeId",
    changes: { status: "accepted", updatedAt: serverTimestamp() },
    read: OWNER_AND_DISPATCHERS,
    update: OWNER,
  },
  {
    path: "tasks/task/history/entry",
    data: fixtures.buildEntry(),
    ownerField: "userId",
    read: OWNER_AND_DISPATCHERS,
    create: OWNER,
  },
  {
    path: "formResponses/task_owner",
    data: fixtures.buildResponse(),
    ownerField: "userId",
    read: OWNER_AND_DISPATCHERS,
    create: OWNER,
    update: OWNER,
  },
  {
    path: "formTemplates/template",
    data: buildTemplate({ companyId }),
    read: MEMBERS,
  },
  { path: "nfcTags/tag", data: buildTag({ companyId }), read: MEMBERS },
  {
    path: "attachments/file",
    data: { companyId, employeeId: "owner" },
    ownerField: "employeeId",
    read: OWNER_AND_DISPATCHERS,
  },
  {
    path: "flags/flag",
    data: { companyId, userId: "owner" },
    ownerField: "userId",
    read: DISPATCHERS,
  },
  {
    path: "statusEntries/entry",
    data: fixtures.buildStatusEntry(),
    ownerField: "userId",
    read: OWNER_AND_DISPATCHERS,
    create: OWNER,
  },
  {
    path: "markedPoints/point",
    data: fixtures.buildMarkedPoint(),
    ownerField: "userId",
    read: OWNER_AND_DISPATCHERS,
    create: OWNER,
    update: OWNER,
  },
  {
    path: "tracks/track",
    data: fixtures.buildTrack(),
    ownerField: "userId",
    read: OWNER_AND_DISPATCHERS,
    create: OWNER,
    update: OWNER,
  },
  {
    path: "tracks/track/points/0",
    data: fixtures.buildChunk(),
    ownerField: "userId",
    read: OWNER_AND_DISPATCHERS,
    create: OWNER,
  },
  {
    path: "tracks/track/stops/0",
    data: fixtures.buildStop(),
    ownerField: "userId",
    read: OWNER_AND_DISPATCHERS,
    create: OWNER,
  },
  {
    path: "threads/owner",
    data: { companyId, employeeId: "owner", taskId: null },
    ownerField: "employeeId",
    read: OWNER_AND_DISPATCHERS,
  },
  {
    path: "threads/owner/messages/message",
    data: fixtures.buildMessage(),
    ownerField: "employeeId",
    read: OWNER_AND_DISPATCHERS,
    create: OWNER,
  },
  {
    path: "threads/owner/readReceipts/owner",
    data: fixtures.buildReceipt(),
    ownerField: "employeeId",
    read: OWNER_AND_DISPATCHERS,
    create: OWNER,
    update: OWNER,
  },
  {
    path: "notifications/event_owner",
    data: { companyId, userId: "owner" },
    ownerField: "userId",
    read: OWNER,
  },
  ...["signInCodes", "pushTokens", "operations"].map((name) => ({
    path: `${name}/owner`,
    data: { companyId, userId: "owner" },
    ownerField: "userId",
  })),
];

export default ROWS.map(({ read = NOBODY, ...row }) => ({
  changes: { receivedAt: serverTimestamp() },
  get: read,
  list: read,
  create: NOBODY,
  update: NOBODY,
  ...row,
}));
