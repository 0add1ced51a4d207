// Serves the real callables over HTTP for any project in the Firestore emulator.
// Unlike the Functions emulator it runs calls concurrently, as a deployment does.
import express from "express";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import getLocalBucket from "../../../dev/backend/bucketClient.mjs";
import createFakePushGateway from "../../../dev/fakes/createFakePushGateway.mjs";
import { LOOPBACK_HOST } from "../../../dev/ports.mjs";
import createFunctions from "../../../functions/src/createFunctions.js";

// The default app verifies ID tokens, which the Auth emulator issues for its one project.
const auth = getAuth(initializeApp());
const bucket = await getLocalBucket();
const functionsByProjectId = new Map();

function getFunctions(projectId) {
  if (!functionsByProjectId.has(projectId)) {
    functionsByProjectId.set(
      projectId,
      createFunctions({
        firestore: getFirestore(initializeApp({ projectId }, projectId)),
        auth,
        secrets: { mailer: [], signInCodeKey: [], pushGateway: [] },
        getNow: Date.now,
        pushGateway: createFakePushGateway(),
        getBucket: async () => bucket,
      }),
    );
  }
  return functionsByProjectId.get(projectId);
}

const server = express()
  .post("/:projectId/:region/:name", express.json(), (request, response) => {
    const { projectId, name } = request.params;
    return getFunctions(projectId)[name](request, response);
  })
  .listen(0, LOOPBACK_HOST, () => process.send(server.address().port));

process.on("disconnect", () => process.exit());
