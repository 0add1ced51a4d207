import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import createFunctions from "../../functions/src/createFunctions.js";
import createSmtpMailer from "../../functions/src/mail/createSmtpMailer.js";
import { postPush } from "../backend/pushInboxClient.mjs";
import createFakePushGateway from "../fakes/createFakePushGateway.mjs";
import gazetteerFile from "../gazetteer/gazetteerFile.mjs";
import { LOOPBACK_HOST, PORTS } from "../ports.mjs";
import detachTriggers from "./detachTriggers.js";

// Stops Google's libraries from probing for a metadata server.
process.env.METADATA_SERVER_DETECTION = "none";

initializeApp();

const functionsByName = detachTriggers(
  createFunctions({
    firestore: getFirestore(),
    auth: getAuth(),
    secrets: { mailer: [], signInCodeKey: [], pushGateway: [] },
    getSignInCodeKey: () => "dev-sign-in-code-key",
    getNow: Date.now,
    minCodeResponseMs: 0,
    getBucket: async () => {
      const { default: getLocalBucket } =
        await import("../backend/bucketClient.mjs");
      return getLocalBucket();
    },
    gazetteerFile,
    pushGateway: createFakePushGateway({ onSend: postPush }),
    mailer: createSmtpMailer(() => ({
      sender: "Crewline <no-reply@crewline.test>",
      transport: { host: LOOPBACK_HOST, port: PORTS.smtp },
    })),
  }),
);

// The emulator loads this file with require(), which returns this export.
export { functionsByName as "module.exports" };
