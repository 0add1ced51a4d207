import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import emulatorEnvironment from "../runner/emulatorEnvironment.mjs";
import buildCompany from "./company.mjs";
import buildForms from "./forms.mjs";
import buildHistory from "./history.mjs";
import buildMarkedPoints from "./markedPoints.mjs";
import buildMessages from "./messages.mjs";
import { SCHEDULE } from "./schedule.mjs";
import buildStatusEntries from "./statusEntries.mjs";
import buildTags from "./tags.mjs";
import buildTasks, { planTasks } from "./tasks.mjs";
import createTimeline from "./timeline.mjs";
import buildTracks from "./tracks.mjs";
import buildUsers, { listLogins } from "./users.mjs";

// Each returns `[{ path, data }]`. The functions' triggers add the flags and the threads.
const BUILDERS = [
  buildCompany,
  buildUsers,
  buildTags,
  buildForms,
  buildTasks,
  buildMessages,
  buildHistory,
  buildStatusEntries,
  buildMarkedPoints,
  buildTracks,
];

/** Creates Northside Heating in the emulators and resolves to its logins. */
export default async function seedDemoCompany({
  emailDomain = "northside.example",
} = {}) {
  const companyId = randomUUID();
  const context = {
    companyId,
    emailDomain,
    timeline: createTimeline(Date.now()),
    toId: (key) => `${key}-${companyId}`,
  };
  const tasks = planTasks(SCHEDULE, context);
  const documents = BUILDERS.flatMap((buildDocuments) =>
    buildDocuments({ ...context, tasks }),
  );
  const logins = listLogins(context);

  Object.assign(process.env, emulatorEnvironment);
  const app = initializeApp(
    { projectId: emulatorEnvironment.GCLOUD_PROJECT },
    companyId,
  );
  try {
    await createAccounts(getAuth(app), logins);
    await writeDocuments(getFirestore(app), documents, companyId);
  } finally {
    await deleteApp(app);
  }
  return logins;
}

function createAccounts(auth, logins) {
  return Promise.all(
    logins.map(({ id, email, password }) =>
      auth.createUser({ uid: id, email, password }),
    ),
  );
}

function writeDocuments(firestore, documents, companyId) {
  const batch = firestore.batch();
  for (const { path, data } of documents) {
    batch.create(
      firestore.doc(path),
      path.startsWith("companies/") ? data : { ...data, companyId },
    );
  }
  return batch.commit();
}
